import { text } from 'node:stream/consumers';
import { buildCatalogueChanges } from '@/tests/support/build-catalogue-changes';
import { setUpLoopbackServer } from '@/tests/support/set-up-loopback-server';
import { createApiClient } from '@/utils/api/api-client';

const READING = { manufacturer: 'Baxi', model: null, gcNumber: '47-075-24', serial: null, fdCode: null, rawText: '' };
const JPEG = new Blob(['jpeg bytes'], { type: 'image/jpeg' });

const startServer = setUpLoopbackServer();

async function createClient(handleRequest) {
  return createApiClient(await startServer(handleRequest), fetch);
}

afterEach(() => jest.useRealTimers());

describe('getCatalogueChanges', () => {
  test('returns the page for the requested version', async () => {
    const pageByUrl = { '/catalogue?since=1799000000000': buildCatalogueChanges({ catalogueVersion: 1799000000007 }) };
    const client = await createClient((request, response) => response.end(JSON.stringify(pageByUrl[request.url])));

    expect(await client.getCatalogueChanges(1799000000000)).toMatchObject({
      kind: 'OK',
      data: { catalogueVersion: 1799000000007 },
    });
  });

  test.each([404, 429, 500, 503])('returns HTTP_ERROR for status %d', async (status) => {
    const client = await createClient((_request, response) => response.writeHead(status).end());

    expect(await client.getCatalogueChanges(0)).toEqual({ kind: 'HTTP_ERROR', status });
  });

  test.each([
    ['an HTML login page', '<!doctype html><title>Sign in to Wi-Fi</title>'],
    ['truncated JSON', '{"catalogueVersion":1,"hasMore":false,"boilerMo'],
    ['JSON of another shape', '{"status":"ok"}'],
    ['an empty body', ''],
  ])('returns INVALID_RESPONSE for %s', async (_description, body) => {
    const client = await createClient((_request, response) => response.end(body));

    expect(await client.getCatalogueChanges(0)).toEqual({ kind: 'INVALID_RESPONSE' });
  });

  test('returns UNREACHABLE when the connection closes during the body', async () => {
    const client = await createClient((_request, response) => response.write('{"catalo', () => response.destroy()));

    expect(await client.getCatalogueChanges(0)).toEqual({ kind: 'UNREACHABLE' });
  });

  test('returns TIMEOUT when the body is unfinished after 15 s', async () => {
    const baseUrl = await startServer((_request, response) => response.write('{"catalo'));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    const client = createApiClient(baseUrl, async (url, init) => {
      const response = await fetch(url, init);
      setImmediate(() => jest.advanceTimersByTime(15_000));
      return response;
    });

    expect(await client.getCatalogueChanges(0)).toEqual({ kind: 'TIMEOUT' });
  });
});

describe('readBadge', () => {
  test('uploads the photo as the multipart part "image"', async () => {
    let requestBody;
    const client = await createClient(async (request, response) => {
      requestBody = await text(request);
      response.end(JSON.stringify(READING));
    });

    await client.readBadge(JPEG);

    expect(requestBody).toMatch(/name="image".*image\/jpeg.*jpeg bytes/s);
  });

  test('returns the reading', async () => {
    const client = await createClient((_request, response) => response.end(JSON.stringify(READING)));

    expect(await client.readBadge(JPEG)).toEqual({ kind: 'OK', data: READING });
  });

  test('returns TIMEOUT when the server has not answered after 10 s', async () => {
    const client = await createClient(() => jest.advanceTimersByTime(10_000));
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

    expect(await client.readBadge(JPEG)).toEqual({ kind: 'TIMEOUT' });
  });

  test('returns CANCELLED when cancelSignal aborts the request', async () => {
    const controller = new AbortController();
    const client = await createClient(() => controller.abort());

    expect(await client.readBadge(JPEG, controller.signal)).toEqual({ kind: 'CANCELLED' });
  });
});

test('returns TIMEOUT when the body never settles, as on Android after a lost connection', async () => {
  jest.useFakeTimers();
  const client = createApiClient('', async () => ({ ok: true, text: () => new Promise(() => {}) }));

  const resultPromise = client.getCatalogueChanges(0);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await resultPromise).toEqual({ kind: 'TIMEOUT' });
});
