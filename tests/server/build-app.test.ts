import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { buildTestApp } from './support/test-app';
import { setUpTestCatalogue } from './support/test-catalogue';

const catalogue = setUpTestCatalogue();

/** Writes `requestText` to the listening app, and resolves with all that it sends before it closes the connection. */
async function sendRawRequest(app, requestText) {
  await app.listen({ host: '127.0.0.1', port: 0 });
  const socket = connect(app.server.address().port, '127.0.0.1');
  socket.write(requestText);
  return text(socket);
}

describe('rate limits', () => {
  const requestCatalogueFrom = (app, forwardedFor) =>
    app.inject({ url: '/catalogue', headers: { 'x-forwarded-for': forwardedFor } });

  test('answers 429 RATE_LIMITED with Retry-After above the limit', async () => {
    const app = await buildTestApp({ DATABASE_URL: catalogue.url, RATE_LIMIT_PER_MINUTE: '1' });
    await app.inject('/catalogue');

    const response = await app.inject('/catalogue');

    expect([response.statusCode, response.json().code]).toEqual([429, 'RATE_LIMITED']);
    expect(response.headers).toHaveProperty('retry-after');
  });

  test('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const app = await buildTestApp({ DATABASE_URL: catalogue.url, RATE_LIMIT_PER_MINUTE: '1' });
    await requestCatalogueFrom(app, '192.0.2.1');

    expect((await requestCatalogueFrom(app, '192.0.2.2')).statusCode).toBe(429);
  });

  test.each([
    ['another client', '192.0.2.2', 200],
    ['the same client with a forged first address', '192.0.2.2, 192.0.2.1', 429],
  ])('behind a trusted proxy, answers %s (%s) with %i', async (_client, forwardedFor, expectedStatus) => {
    const environment = { RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: 'loopback' };
    const app = await buildTestApp({ DATABASE_URL: catalogue.url, ...environment });
    await requestCatalogueFrom(app, '192.0.2.1');

    expect((await requestCatalogueFrom(app, forwardedFor)).statusCode).toBe(expectedStatus);
  });

  test('applies the scan limit to scans', async () => {
    const app = await buildTestApp({ DATABASE_URL: catalogue.url, SCAN_RATE_LIMIT_PER_MINUTE: '1' });
    await app.inject({ method: 'POST', url: '/scan/badge' });

    expect((await app.inject({ method: 'POST', url: '/scan/badge' })).statusCode).toBe(429);
  });

  test('does not count a scan against the catalogue', async () => {
    const app = await buildTestApp({ DATABASE_URL: catalogue.url, RATE_LIMIT_PER_MINUTE: '1' });
    await app.inject({ method: 'POST', url: '/scan/badge' });

    expect((await app.inject('/catalogue')).statusCode).toBe(200);
  });
});

describe('errors', () => {
  test('answers NOT_FOUND for an unknown path', async () => {
    const app = await buildTestApp({ DATABASE_URL: catalogue.url });

    expect((await app.inject('/unknown')).json()).toEqual({
      code: 'NOT_FOUND',
      message: 'Nothing exists at this path.',
    });
  });

  test('reveals nothing of an unexpected error', async () => {
    await catalogue.importSeed([{ id: 'a' }]);
    await sql`UPDATE published_rows SET content = '{}'`.execute(catalogue.database);
    const app = await buildTestApp({ DATABASE_URL: catalogue.url });

    const response = await app.inject('/catalogue');

    expect(response.json()).toEqual({ code: 'INTERNAL_ERROR', message: 'The server failed to handle the request.' });
  });

  test('answers REQUEST_TIMEOUT and disconnects when a request stalls', async () => {
    const app = await buildTestApp({ DATABASE_URL: catalogue.url, REQUEST_TIMEOUT_MS: '100' });

    expect(await sendRawRequest(app, 'POST /scan/badge HTTP/1.1\r\n')).toContain('"code":"REQUEST_TIMEOUT"');
  });

  test('answers INVALID_REQUEST for bytes that are not HTTP', async () => {
    const app = await buildTestApp({ DATABASE_URL: catalogue.url });

    expect(await sendRawRequest(app, 'not HTTP\r\n\r\n')).toContain('"code":"INVALID_REQUEST"');
  });
});

test('logs a request without its query string or client address', async () => {
  const logLines = [];
  const app = await buildTestApp({ DATABASE_URL: catalogue.url }, logLines);

  await app.inject('/catalogue?serial=1234567890');

  expect(JSON.parse(logLines[0]).req).toEqual({ method: 'GET', path: '/catalogue' });
});

test('describes every route in /openapi.json', async () => {
  const app = await buildTestApp({ DATABASE_URL: catalogue.url });

  const { paths } = (await app.inject('/openapi.json')).json();

  expect(Object.keys(paths)).toEqual(['/health', '/catalogue', '/documents/{id}/file', '/scan/badge']);
});
