import { buildBoilerModel } from '@/tests/support/build-boiler-model';
import { createCatalogueDatabase } from '@/tests/support/create-catalogue-database';
import {
  findBoilerModel,
  hideBoilerModels,
  listManufacturers,
  upsertBoilerModels,
} from '@/utils/catalogue/catalogue-repository';
import { searchBoilers } from '@/utils/search/search-boilers';

test('findBoilerModel returns null for an unknown id', async () => {
  expect(await findBoilerModel(await createCatalogueDatabase([]), 'unknown')).toBeNull();
});

test('findBoilerModel returns a name with quotes and accents unchanged', async () => {
  const database = await createCatalogueDatabase([{ id: 'a', model: `Thélia 'Twin' 1/2" \\ 28²` }]);

  expect((await findBoilerModel(database, 'a')).model).toBe(`Thélia 'Twin' 1/2" \\ 28²`);
});

test('listManufacturers returns the common makes, then the rest in alphabetical order', async () => {
  const manufacturers = ['Sime', 'Baxi', 'elco', 'Worcester Bosch', 'Baxi', 'Alde'];
  const database = await createCatalogueDatabase(
    manufacturers.map((manufacturer, index) => ({ id: String(index), manufacturer })),
  );

  expect(await listManufacturers(database)).toEqual(['Worcester Bosch', 'Baxi', 'Alde', 'elco', 'Sime']);
});

test('listManufacturers omits a make whose models are all hidden', async () => {
  const database = await createCatalogueDatabase([{ id: 'a', manufacturer: 'Alde' }]);

  await hideBoilerModels(database, ['a']);

  expect(await listManufacturers(database)).toEqual([]);
});

test('upsertBoilerModels removes a product code that the model no longer has', async () => {
  const database = await createCatalogueDatabase([{ id: 'a', barcodeCodes: ['7700000001'] }]);

  await upsertBoilerModels(database, [buildBoilerModel({ id: 'a', barcodeCodes: [] })]);

  expect((await searchBoilers(database, { query: '7700000001', manufacturer: null })).totalCount).toBe(0);
});
