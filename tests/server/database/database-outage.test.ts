import { range, retry } from 'es-toolkit';
import { buildTestApp } from '@/tests/server/support/test-app';
import { setUpTestCatalogue } from '@/tests/server/support/test-catalogue';
import { startDatabaseProxy } from '@/tests/support/database-proxy';

/** More than the connection pool holds. */
const CONCURRENT_REQUEST_COUNT = 15;

const catalogue = setUpTestCatalogue();
let proxy;
let app;

beforeEach(async () => {
  proxy = await startDatabaseProxy(catalogue.url);
  app = await buildTestApp({ DATABASE_URL: proxy.url });
  await requestConcurrently();
});
afterEach(() => proxy.close());

function requestConcurrently() {
  return Promise.all(range(CONCURRENT_REQUEST_COUNT).map(() => app.inject('/catalogue')));
}

describe.each(['dropConnections', 'hangConnections'])('after %s', (startOutage) => {
  test('answers each /catalogue request with 503 DATABASE_UNAVAILABLE', async () => {
    proxy[startOutage]();

    const responses = await requestConcurrently();

    const outcomes = responses.map((response) => `${response.statusCode} ${response.json().code}`);
    expect(new Set(outcomes)).toEqual(new Set(['503 DATABASE_UNAVAILABLE']));
  });

  test('recovers when the database returns', async () => {
    proxy[startOutage]();
    await requestConcurrently();

    proxy.resumeForwarding();

    // Connections that were opened during a hang hold the pool until they time out.
    await retry(async () => expect((await app.inject('/catalogue')).statusCode).toBe(200), 3);
  });
});

test('reports a stopped database in /health with status 200', async () => {
  proxy.dropConnections();

  const response = await app.inject('/health');

  expect([response.statusCode, response.json().database]).toEqual([200, 'down']);
});
