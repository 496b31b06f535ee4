import { range } from 'es-toolkit';
import { createMigratedDatabase } from '@/dev/fakes/create-migrated-database';
import { buildBoilerModel } from '@/tests/support/build-boiler-model';
import { buildCatalogueChanges } from '@/tests/support/build-catalogue-changes';
import { setUpLoopbackServer } from '@/tests/support/set-up-loopback-server';
import { createApiClient } from '@/utils/api/api-client';
import { applySeedCatalogue } from '@/utils/catalogue/apply-seed-catalogue';
import { getCatalogueStatus, findBoilerModel, listFdRules } from '@/utils/catalogue/catalogue-repository';
import { getSeedCatalogue } from '@/utils/catalogue/seed-catalogue';
import { syncCatalogue } from '@/utils/catalogue/sync-catalogue';
import { searchBoilers } from '@/utils/search/search-boilers';

const EARLIER = '2025-01-01T00:00:00.000Z';
const LATER = '2026-01-01T00:00:00.000Z';
const [FD_RULE] = getSeedCatalogue().fdRules;
const DOCUMENT = {
  id: 'manual',
  boilerModelId: 'a',
  title: 'Installation manual',
  kind: 'installation',
  remotePath: '/documents/manual/file',
  sizeBytes: 1000,
  version: 1,
  contentHash: 'a'.repeat(64),
  updatedAt: EARLIER,
};

const startServer = setUpLoopbackServer();
let database;

beforeEach(async () => {
  database = await createMigratedDatabase();
});

/** A reply is a page's fields, or a function that writes the response. Any other `since` gets 500. */
async function syncWithServer(replyBySince) {
  const baseUrl = await startServer((request, response) => {
    const reply = replyBySince[request.url.replace('/catalogue?since=', '')];
    if (reply === undefined) response.writeHead(500).end();
    else if (typeof reply === 'function') reply(response);
    else response.end(JSON.stringify(buildCatalogueChanges(reply)));
  });
  return syncCatalogue(database, createApiClient(baseUrl, fetch), () => Date.parse('2026-06-15T09:00:00Z'));
}

function buildModels(...ids) {
  return ids.map((id) => buildBoilerModel({ id, model: id }));
}

async function listSearchableIds() {
  const { boilerModels } = await searchBoilers(database, { query: '', manufacturer: null });
  return boilerModels.map((boilerModel) => boilerModel.id);
}

function listDocuments() {
  return database.selectFrom('documents').selectAll().execute();
}

describe('a complete sync', () => {
  test('stores the models of every page', async () => {
    await syncWithServer({
      0: { catalogueVersion: 5, hasMore: true, boilerModels: buildModels('a') },
      5: { catalogueVersion: 9, boilerModels: buildModels('b') },
    });

    expect(await listSearchableIds()).toEqual(['a', 'b']);
  });

  test('counts changed and deleted rows of every kind', async () => {
    const result = await syncWithServer({
      0: { boilerModels: buildModels('a'), documents: [DOCUMENT], fdRules: [FD_RULE], deletedBoilerModelIds: ['b'] },
    });

    expect(result).toEqual({ kind: 'SYNCED', changedRowCount: 4 });
  });

  test('updates the status after a page that needs several statements', async () => {
    await syncWithServer({ 0: { boilerModels: buildModels(...range(1200).map(String)) } });

    expect(await getCatalogueStatus(database)).toEqual({ modelCount: 1200, syncedAt: '2026-06-15T09:00:00.000Z' });
  });

  test.each([
    ['replaces a model with a later one', EARLIER, LATER, 'Received'],
    ['keeps a model when the received one is earlier', LATER, EARLIER, 'Stored'],
  ])('%s', async (_title, storedAt, receivedAt, expectedName) => {
    await syncWithServer({
      0: { boilerModels: [buildBoilerModel({ id: 'a', model: 'Stored', updatedAt: storedAt })] },
    });

    await syncWithServer({
      1: {
        catalogueVersion: 2,
        boilerModels: [buildBoilerModel({ id: 'a', model: 'Received', updatedAt: receivedAt })],
      },
    });

    expect((await findBoilerModel(database, 'a')).model).toBe(expectedName);
  });

  test('replaces a document with its next version', async () => {
    await syncWithServer({ 0: { documents: [DOCUMENT] } });

    await syncWithServer({ 1: { catalogueVersion: 2, documents: [{ ...DOCUMENT, version: 2, updatedAt: LATER }] } });

    expect(await listDocuments()).toMatchObject([{ id: 'manual', version: 2 }]);
  });
});

describe('a deletion', () => {
  beforeEach(async () => {
    await syncWithServer({ 0: { boilerModels: buildModels('a', 'b'), documents: [DOCUMENT] } });
    await syncWithServer({ 1: { catalogueVersion: 2, deletedBoilerModelIds: ['a'], deletedDocumentIds: ['manual'] } });
  });

  test('hides the model from search', async () => {
    expect(await listSearchableIds()).toEqual(['b']);
  });

  test('keeps the model for the rows that refer to its id', async () => {
    expect(await findBoilerModel(database, 'a')).toMatchObject({ id: 'a' });
  });

  test('removes the document', async () => {
    expect(await listDocuments()).toEqual([]);
  });

  test('is undone when the server sends the model again', async () => {
    await syncWithServer({ 2: { catalogueVersion: 3, boilerModels: buildModels('a') } });

    expect(await listSearchableIds()).toEqual(['a', 'b']);
  });
});

describe('the bundled seed', () => {
  const seedCatalogue = {
    revision: 'first',
    boilerModels: [buildBoilerModel({ id: 'a', model: 'Bundled', updatedAt: LATER })],
    fdRules: [{ ...FD_RULE, updatedAt: LATER }],
  };

  beforeEach(() => applySeedCatalogue(database, seedCatalogue));

  test('never blocks a server model with an earlier updatedAt', async () => {
    await syncWithServer({ 0: { boilerModels: [buildBoilerModel({ id: 'a', model: 'Edited', updatedAt: EARLIER })] } });

    expect((await findBoilerModel(database, 'a')).model).toBe('Edited');
  });

  test('never blocks a server FD rule with an earlier updatedAt', async () => {
    await syncWithServer({ 0: { fdRules: [{ ...FD_RULE, factoryCodeTable: [], updatedAt: EARLIER }] } });

    expect(await listFdRules(database)).toMatchObject([{ factoryCodeTable: [] }]);
  });

  test('of a later app version does not restore a model that the server deleted', async () => {
    await syncWithServer({ 0: { deletedBoilerModelIds: ['a'] } });

    await applySeedCatalogue(database, { ...seedCatalogue, revision: 'second' });

    expect(await listSearchableIds()).toEqual([]);
  });
});

describe('a failed sync', () => {
  const firstPage = { catalogueVersion: 5, hasMore: true, boilerModels: buildModels('a') };
  const deletionJson = JSON.stringify(buildCatalogueChanges({ catalogueVersion: 2, deletedBoilerModelIds: ['a'] }));

  test.each([
    ['status 403', (response) => response.writeHead(403).end(deletionJson), 'HTTP_ERROR'],
    ['status 500', (response) => response.writeHead(500).end(), 'HTTP_ERROR'],
    ['an HTML login page', (response) => response.end('<html>Sign in</html>'), 'INVALID_RESPONSE'],
    [
      'a truncated reply',
      (response) => response.write(deletionJson.slice(0, -1), () => response.destroy()),
      'UNREACHABLE',
    ],
    ['an invalid row', { catalogueVersion: 2, deletedBoilerModelIds: ['a'], boilerModels: [{}] }, 'INVALID_RESPONSE'],
  ])('leaves the catalogue whole after %s', async (_description, reply, expectedKind) => {
    await syncWithServer({ 0: { boilerModels: buildModels('a', 'b') } });

    expect((await syncWithServer({ 1: reply })).kind).toBe(expectedKind);
    expect(await listSearchableIds()).toEqual(['a', 'b']);
  });

  test('resumes after the last stored page', async () => {
    await syncWithServer({ 0: firstPage });

    await syncWithServer({ 5: { catalogueVersion: 9, boilerModels: buildModels('b') } });

    expect(await listSearchableIds()).toEqual(['a', 'b']);
  });

  test('does not set syncedAt', async () => {
    await syncWithServer({ 0: firstPage });

    expect(await getCatalogueStatus(database)).toEqual({ modelCount: 1, syncedAt: null });
  });

  test('stores no row of a page that SQLite rejects part of', async () => {
    await database.schema.dropTable('documents').execute();

    await expect(syncWithServer({ 0: { ...firstPage, documents: [DOCUMENT] } })).rejects.toThrow('no such table');
    expect(await listSearchableIds()).toEqual([]);
  });

  test('stops at a page that has more but does not advance', async () => {
    expect(await syncWithServer({ 0: firstPage, 5: firstPage })).toEqual({ kind: 'INVALID_RESPONSE' });
  });

  test('stops when the versions go round in a cycle', async () => {
    const result = await syncWithServer({ 0: firstPage, 5: { catalogueVersion: 9, hasMore: true }, 9: firstPage });

    expect(result).toEqual({ kind: 'INVALID_RESPONSE' });
  });
});

describe('a server restored to an earlier version', () => {
  const restoredModel = buildBoilerModel({ id: 'a', model: 'a restored', updatedAt: EARLIER });
  const firstPage = { catalogueVersion: 5, hasMore: true, isReset: true, boilerModels: [restoredModel] };
  const lastPage = { catalogueVersion: 9, boilerModels: buildModels('c') };

  beforeEach(() =>
    syncWithServer({
      0: { catalogueVersion: 100, boilerModels: buildModels('a', 'b'), documents: [DOCUMENT], fdRules: [FD_RULE] },
    }),
  );

  test('leaves the phone with only its rows', async () => {
    await syncWithServer({ 100: firstPage, 5: lastPage });

    expect([await listSearchableIds(), await listDocuments(), await listFdRules(database)]).toEqual([
      ['a', 'c'],
      [],
      [],
    ]);
  });

  test('replaces a model that has a later updatedAt on the phone', async () => {
    await syncWithServer({ 100: firstPage, 5: lastPage });

    expect(await findBoilerModel(database, 'a')).toEqual(restoredModel);
  });

  test("lowers the phone's version", async () => {
    await syncWithServer({ 100: firstPage, 5: lastPage });

    expect(await syncWithServer({ 9: { catalogueVersion: 9 } })).toEqual({ kind: 'SYNCED', changedRowCount: 0 });
  });

  test('replaces the catalogue when its version is the higher one', async () => {
    await syncWithServer({ 100: { ...lastPage, catalogueVersion: 200, isReset: true } });

    expect(await listSearchableIds()).toEqual(['c']);
  });

  test('changes nothing until its last page arrives', async () => {
    await syncWithServer({ 100: firstPage });

    expect(await listSearchableIds()).toEqual(['a', 'b']);
  });
});
