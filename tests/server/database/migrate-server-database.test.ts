import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { range } from 'es-toolkit';
import { executeSql } from '@/dev/postgres';
import { createCatalogueReader } from '@/server/catalogue/catalogue-reader';
import { changeCatalogue } from '@/server/catalogue/change-catalogue';
import { importSeed } from '@/server/catalogue/import-seed';
import { readCataloguePage } from '@/server/catalogue/read-catalogue-page';
import { runWithDatabase } from '@/server/database/run-with-database';
import { buildBoilerModel } from '@/tests/support/build-boiler-model';
import { createTemporaryDatabase } from '@/tests/support/temporary-postgres';
import { catalogueChangesSchema } from '@/utils/api/catalogue-changes';

const FIXTURE_PATH = path.join(__dirname, '..', '..', 'fixtures', 'server-database-1.0.sql');

let url;
let dropDatabase;

beforeEach(async () => {
  ({ url, dropDatabase } = await createTemporaryDatabase());
});
afterEach(() => dropDatabase?.());

function readPage(sinceVersion) {
  const reader = createCatalogueReader(url);
  return readCataloguePage(reader, sinceVersion).finally(reader.close);
}

/** Migrates, then derives the published rows from the source tables again. */
function republishCatalogue() {
  return runWithDatabase(url, (database) => changeCatalogue(database, { nowMs: 0 }, async () => {}));
}

test('migrates and seeds once when six servers start together', async () => {
  const seed = { boilerModels: [buildBoilerModel({ id: 'a', source: 'seed' })], fdRules: [] };

  await Promise.all(range(6).map(() => runWithDatabase(url, (database) => importSeed(database, seed, 1000))));

  expect(await readPage(0)).toMatchObject({ catalogueVersion: 1000, boilerModels: [{ id: 'a' }] });
});

test('refuses a database that a newer release has migrated', async () => {
  await republishCatalogue();
  await executeSql(url, "INSERT INTO kysely_migration VALUES ('999-newer', '2999-01-01T00:00:00.000Z')");

  await expect(republishCatalogue()).rejects.toThrow('999-newer');
});

describe('a database written by release 1.0', () => {
  beforeEach(async () => executeSql(url, await readFile(FIXTURE_PATH, 'utf8')));

  test('serves every row', async () => {
    await republishCatalogue();

    expect(catalogueChangesSchema.parse(await readPage(0))).toMatchObject({
      fdRules: [{ id: 'test-rule', digits: 3 }],
      boilerModels: [
        { id: 'seed-kept', source: 'seed', gcNumber: '47-999-01' },
        { id: 'pcdb-2', source: 'pcdb', maxKw: 24 },
        { id: 'seed-overwritten', source: 'operator', expectedNetKw: 30.5 },
      ],
      documents: [{ boilerModelId: 'seed-kept', title: 'Corrected title', kind: 'user', version: 2 }],
      deletedBoilerModelIds: ['seed-deleted'],
      deletedDocumentIds: [expect.any(String)],
    });
  });

  test('derives the same catalogue from its source tables', async () => {
    expect((await republishCatalogue()).changes).toEqual([]);
  });

  test('sends nothing to a phone that holds its last version', async () => {
    await republishCatalogue();

    expect((await readPage(1780272300001)).boilerModels).toEqual([]);
  });
});
