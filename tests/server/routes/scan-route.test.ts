import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import sharp from 'sharp';
import { parseConfiguration } from '@/server/configuration';
import { createHttpServer } from '@/server/http/create-http-server';
import { createBadgeReader } from '@/server/ocr/badge-reader';
import { registerOpenApiRoute } from '@/server/routes/openapi-route';
import { registerScanRoute } from '@/server/routes/scan-route';

const readSample = (name) => readFileSync(`dev/samples/${name}.jpg`);
const createBlankImage = (width, height) => sharp({ create: { width, height, channels: 3, background: 'white' } });
const WORCESTER_PHOTO = readSample('badge-worcester');
const WORCESTER_SERIAL = '5980-655-004255-7733600005';

let badgeReader;
let app;
let scanUrl;
let logLines;

async function startApp(reader, uploadLimits) {
  await app?.close();
  logLines = [];
  app = createHttpServer(parseConfiguration({ DATABASE_URL: 'postgres://' }), { write: (line) => logLines.push(line) });
  app.addHook('preClose', async () => app.server.closeAllConnections());
  await registerOpenApiRoute(app);
  registerScanRoute(app, reader, uploadLimits);
  scanUrl = `${await app.listen({ host: '127.0.0.1', port: 0 })}/scan/badge`;
}

async function postFile(file, partName = 'image') {
  const body = new FormData();
  body.append(partName, new Blob([file]));
  const response = await fetch(scanUrl, { method: 'POST', body });
  return { status: response.status, ...(await response.json()) };
}

/** Sends the start of a chunked upload, and leaves it open. */
function startUpload(byteCount) {
  const upload = request(scanUrl, { method: 'POST', headers: { 'content-type': 'multipart/form-data; boundary=b' } });
  upload.on('error', () => {});
  upload.write('--b\r\nContent-Disposition: form-data; name="image"; filename="badge.jpg"\r\n\r\n');
  upload.write(Buffer.alloc(byteCount));
  return upload;
}

const getStatusCode = async (upload) => (await once(upload, 'response'))[0].statusCode;

beforeAll(() => {
  badgeReader = createBadgeReader({ workerCount: 1, threadsPerWorker: 1, timeoutMs: 60_000 });
  return badgeReader.waitUntilReady();
});
beforeEach(() => startApp(badgeReader));
afterAll(() => Promise.all([app.close(), badgeReader.close()]));

describe('a photo', () => {
  test.each([
    ['badge-worcester', 'Worcester Bosch', 'Greenstar 30i ErP', '47-406-62', WORCESTER_SERIAL, '655'],
    ['badge-vaillant', 'Vaillant', 'ecoTEC plus 831', '47-044-41', '21135100100585593100019724N0', null],
    ['badge-baxi-two-gases', 'Baxi', '624 Combi', '47-077-28', 'SGG193596649BS', null],
    ['badge-unknown-make', 'Thermwick', 'Ember 28 Combi', '47-999-01', '2045A28163', null],
    ['barcode-worcester', null, null, null, WORCESTER_SERIAL, '655'],
  ])('%s gives its fields', async (name, manufacturer, model, gcNumber, serial, fdCode) => {
    expect(await postFile(readSample(name))).toMatchObject({ manufacturer, model, gcNumber, serial, fdCode });
  });

  test.each([35, 90, 180, 270])('is read when turned by %i degrees', async (degrees) => {
    const photo = await sharp(WORCESTER_PHOTO).rotate(degrees).toBuffer();

    expect((await postFile(photo)).gcNumber).toBe('47-406-62');
  });

  test('is read in dim light', async () => {
    const photo = await sharp(WORCESTER_PHOTO).linear(0.12, 10).toBuffer();

    expect((await postFile(photo)).gcNumber).toBe('47-406-62');
  });

  test.each([
    [800, 600],
    [1, 1],
    [5000, 2],
  ])('that is blank and %i by %i gives an empty reading', async (width, height) => {
    expect(await postFile(await createBlankImage(width, height).png().toBuffer())).toMatchObject({
      status: 200,
      rawText: '',
    });
  });

  test('leaves none of its text in the log', async () => {
    await postFile(WORCESTER_PHOTO);

    expect(logLines.join('')).not.toMatch(/Greenstar|7733600005/);
  });
});

describe('a bad upload', () => {
  test.each([
    ['text', Buffer.from('not a photo'), 415, 'NOT_AN_IMAGE'],
    ['an empty file', Buffer.alloc(0), 415, 'NOT_AN_IMAGE'],
    ['an SVG file', Buffer.from('<svg width="9" height="9"></svg>'), 415, 'NOT_AN_IMAGE'],
    ['half a JPEG', WORCESTER_PHOTO.subarray(0, 50_000), 422, 'TRUNCATED_IMAGE'],
    ['16 MB', Buffer.alloc(16 * 1024 * 1024), 413, 'FILE_TOO_LARGE'],
  ])('of %s is refused with its cause', async (_description, file, status, code) => {
    expect(await postFile(file)).toMatchObject({ status, code });
  });

  test('of 64 megapixels gets TOO_MANY_PIXELS', async () => {
    const photo = await createBlankImage(8000, 8000).jpeg({ optimiseCoding: false }).toBuffer();

    expect(await postFile(photo)).toMatchObject({ status: 413, code: 'TOO_MANY_PIXELS' });
  });

  test('with another part name gets MISSING_IMAGE', async () => {
    expect(await postFile(WORCESTER_PHOTO, 'photo')).toMatchObject({ status: 400, code: 'MISSING_IMAGE' });
  });

  test('that is JSON gets MISSING_IMAGE', async () => {
    expect((await app.inject({ method: 'POST', url: '/scan/badge', body: {} })).json().code).toBe('MISSING_IMAGE');
  });

  test('without its closing boundary gets 400', async () => {
    expect(await getStatusCode(startUpload(100).end())).toBe(400);
  });

  test('of undeclared length gets 413 as soon as it passes 15 MB', async () => {
    expect(await getStatusCode(startUpload(16 * 1024 * 1024))).toBe(413);
  });

  test('that stalls gets 408', async () => {
    await startApp(badgeReader, { maxBufferedBytes: 1e6, timeoutMs: 50 });

    expect(await getStatusCode(startUpload(100))).toBe(408);
  });
});

describe('under load', () => {
  const SMALL_LIMITS = { maxBufferedBytes: 150_000, timeoutMs: 60_000 };

  test('answers 503 before the upload ends when no worker can read it', async () => {
    await startApp(createBadgeReader({ workerCount: 0 }));

    expect(await getStatusCode(startUpload(100))).toBe(503);
  });

  test('answers 503 when open uploads together exceed the memory limit', async () => {
    await startApp(badgeReader, SMALL_LIMITS);

    expect(await Promise.any([startUpload(100_000), startUpload(100_000)].map(getStatusCode))).toBe(503);
  });

  test('frees the memory of an upload whose client has gone', async () => {
    await startApp(badgeReader, SMALL_LIMITS);
    const upload = startUpload(100_000);
    const [{ socket }, response] = await once(app.server, 'request');
    await waitUntil(() => socket.bytesRead > 100_000);
    upload.destroy();
    await once(response, 'close');

    expect((await postFile(WORCESTER_PHOTO)).status).toBe(200);
  });

  test('cancels the read of a photo whose client has gone', async () => {
    const results = [];
    const readAfterDisconnection = async (image, signal) => {
      upload.destroy();
      results.push(await badgeReader.readBadge(WORCESTER_PHOTO, signal));
      return results[0];
    };
    await startApp({ ...badgeReader, readBadge: readAfterDisconnection });
    const upload = startUpload(100).end('\r\n--b--');
    await waitUntil(() => results.length > 0);

    expect(results).toEqual([{ kind: 'CANCELLED' }]);
  });
});

test('the OpenAPI document describes the image part', async () => {
  const { requestBody } = (await app.inject('/openapi.json')).json().paths['/scan/badge'].post;

  expect(requestBody.content['multipart/form-data'].schema.required).toEqual(['image']);
});

async function waitUntil(isDone) {
  while (!isDone()) await delay(5);
}
