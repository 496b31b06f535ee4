import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { retry } from 'es-toolkit';
import sharp from 'sharp';
import { createMigratedDatabase } from '@/dev/fakes/create-migrated-database';
import { startDatabaseProxy } from '@/tests/support/database-proxy';
import { startServerProcess } from '@/tests/support/server-process';
import { createTemporaryDatabase } from '@/tests/support/temporary-postgres';
import { createApiClient } from '@/utils/api/api-client';
import { getCatalogueStatus } from '@/utils/catalogue/catalogue-repository';
import { getSeedCatalogue } from '@/utils/catalogue/seed-catalogue';
import { syncCatalogue } from '@/utils/catalogue/sync-catalogue';
import { createTestDirectory } from './support/test-directory';

let database;
let proxy;
let server;

beforeEach(async () => {
  database = await createTemporaryDatabase();
  proxy = await startDatabaseProxy(database.url);
});
afterEach(async () => {
  await server?.stopServer();
  proxy?.close();
  await database?.dropDatabase();
});

async function startApi(entryPoint) {
  const environment = { DATABASE_URL: proxy.url, DOCUMENTS_DIRECTORY: await createTestDirectory() };
  server = await startServerProcess(environment, entryPoint);
  return createApiClient(server.baseUrl, fetch);
}

async function syncEmptyPhone(apiClient) {
  const phoneDatabase = await createMigratedDatabase();
  await syncCatalogue(phoneDatabase, apiClient, Date.now);
  return phoneDatabase;
}

describe('server/main.ts', () => {
  test('serves the seed catalogue from an empty database', async () => {
    const apiClient = await startApi('server/main.ts');

    const { modelCount } = await getCatalogueStatus(await syncEmptyPhone(apiClient));

    expect(modelCount).toBe(getSeedCatalogue().boilerModels.length);
  });

  test('reads a photo while the database is stopped', async () => {
    const apiClient = await startApi('server/main.ts');
    const photo = sharp({ create: { width: 320, height: 240, channels: 3, background: 'white' } }).jpeg();
    proxy.dropConnections();

    expect(await apiClient.readBadge(new Blob([await photo.toBuffer()]))).toMatchObject({ kind: 'OK' });
  });

  test('on SIGTERM, answers the request in progress and exits with code 0', async () => {
    await startApi('server/main.ts');
    const socket = connect(Number(new URL(server.baseUrl).port), '127.0.0.1');
    const headers = 'Host: test\r\nContent-Type: application/json\r\nContent-Length: 2\r\nExpect: 100-continue';
    socket.write(`POST /scan/badge HTTP/1.1\r\n${headers}\r\n\r\n`);
    await once(socket, 'readable');

    const exitCode = server.stopServer();
    await retry(async () => expect(server.outputLines.join()).toContain('shutting down'), { delay: 20, retries: 250 });
    socket.write('{}');

    expect([await text(socket), await exitCode]).toEqual([expect.stringContaining('MISSING_IMAGE'), 0]);
  });

  test('exits with one line when the database is unreachable', async () => {
    proxy.dropConnections();

    await expect(startApi('server/main.ts')).rejects.toThrow(/exited: Cannot open the database at DATABASE_URL: .*$/);
  });
});

describe('dev/server.ts', () => {
  test.each([
    ['reachable', 'resumeForwarding'],
    ['unreachable', 'dropConnections'],
  ])('serves the sample manual to a browser when PostgreSQL is %s', async (_state, setProxyMode) => {
    proxy[setProxyMode]();
    const apiClient = await startApi('dev/server.ts');
    const phoneDatabase = await syncEmptyPhone(apiClient);
    const { remotePath } = await phoneDatabase.selectFrom('documents').selectAll().executeTakeFirstOrThrow();

    const { headers } = await fetch(apiClient.getDocumentUrl(remotePath), { method: 'HEAD' });

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/pdf',
      'access-control-allow-origin': '*',
    });
  });
});
