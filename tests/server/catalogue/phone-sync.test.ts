import { range } from 'es-toolkit';
import { createMigratedDatabase } from '@/dev/fakes/create-migrated-database';
import { changeCatalogue } from '@/server/catalogue/change-catalogue';
import { saveSourceModels } from '@/server/catalogue/source-repository';
import { buildTestApp } from '@/tests/server/support/test-app';
import { NOW_MS, setUpTestCatalogue } from '@/tests/server/support/test-catalogue';
import { buildBoilerModel } from '@/tests/support/build-boiler-model';
import { createApiClient } from '@/utils/api/api-client';
import { syncCatalogue } from '@/utils/catalogue/sync-catalogue';

const catalogue = setUpTestCatalogue();

/** Returns a function that syncs one phone over HTTP and resolves with the ids of its models. */
async function connectPhone() {
  const app = await buildTestApp({ DATABASE_URL: catalogue.url });
  const apiClient = createApiClient(await app.listen({ host: '127.0.0.1', port: 0 }), fetch);
  const phoneDatabase = await createMigratedDatabase();
  return async () => {
    expect(await syncCatalogue(phoneDatabase, apiClient, () => NOW_MS)).toMatchObject({ kind: 'SYNCED' });
    const rows = await phoneDatabase.selectFrom('visibleBoilerModels').select('id').orderBy('id').execute();
    return rows.map((row) => row.id);
  };
}

test('copies a catalogue of several pages', async () => {
  await catalogue.importPcdb(range(2100).map((index) => ({ productIndex: String(index) })));
  const syncPhone = await connectPhone();

  expect(await syncPhone()).toHaveLength(2100);
});

test('misses no row when it syncs during an import that a second import would overtake', async () => {
  await catalogue.importSeed([{ id: 'a-seed' }]);
  const syncPhone = await connectPhone();

  let secondImport;
  await changeCatalogue(catalogue.database, { nowMs: NOW_MS }, async (transaction) => {
    await saveSourceModels(transaction, [buildBoilerModel({ id: 'b-first' })]);
    secondImport = catalogue.importCsv('id,make,model\nc-second,Baxi,C', { nowMs: NOW_MS + 60_000 });
    expect(await syncPhone()).toEqual(['a-seed']);
  });
  await secondImport;

  expect(await syncPhone()).toEqual(['a-seed', 'b-first', 'c-second']);
});

test('drops a model that the operator deleted', async () => {
  await catalogue.importSeed([{ id: 'a' }, { id: 'b' }]);
  const syncPhone = await connectPhone();
  await syncPhone();

  await catalogue.importCsv('id,delete\na,yes');

  expect(await syncPhone()).toEqual(['b']);
});

test('drops the models that a rebuilt database lacks', async () => {
  await catalogue.importSeed([{ id: 'a' }, { id: 'b' }]);
  const syncPhone = await connectPhone();
  await syncPhone();

  await catalogue.clearTables();
  await catalogue.importSeed([{ id: 'b' }], NOW_MS + 60_000);

  expect(await syncPhone()).toEqual(['b']);
});
