import { createCatalogueDatabase } from '@/tests/support/create-catalogue-database';
import { hideBoilerModels } from '@/utils/catalogue/catalogue-repository';
import { listRecentBoilers, recordRecentBoiler } from '@/utils/catalogue/recent-boilers-repository';

const IDS = ['a', 'b', 'c', 'd', 'e', 'f', 'g', 'h', 'i'];
let database;

beforeEach(async () => {
  database = await createCatalogueDatabase(IDS.map((id) => ({ id })));
});

async function recordBoilers(ids) {
  for (const id of ids) await recordRecentBoiler(database, id);
}

async function listRecentIds() {
  return (await listRecentBoilers(database)).map((boilerModel) => boilerModel.id);
}

test('lists the last eight boilers, the latest first', async () => {
  await recordBoilers(IDS);

  expect(await listRecentIds()).toEqual(['i', 'h', 'g', 'f', 'e', 'd', 'c', 'b']);
});

test('moves a boiler that is opened again to the front', async () => {
  await recordBoilers(['a', 'b', 'a']);

  expect(await listRecentIds()).toEqual(['a', 'b']);
});

test('omits a hidden model', async () => {
  await recordBoilers(['a', 'b']);

  await hideBoilerModels(database, ['b']);

  expect(await listRecentIds()).toEqual(['a']);
});
