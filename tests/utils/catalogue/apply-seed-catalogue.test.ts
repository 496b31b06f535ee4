import { createMigratedDatabase } from '@/dev/fakes/create-migrated-database';
import { buildBoilerModel } from '@/tests/support/build-boiler-model';
import { applySeedCatalogue } from '@/utils/catalogue/apply-seed-catalogue';
import { getCatalogueStatus, findBoilerModel, listFdRules } from '@/utils/catalogue/catalogue-repository';
import { getSeedCatalogue } from '@/utils/catalogue/seed-catalogue';

let database;

beforeEach(async () => {
  database = await createMigratedDatabase();
});

function applySeed(revision, overrides) {
  return applySeedCatalogue(database, { revision, boilerModels: overrides.map(buildBoilerModel), fdRules: [] });
}

test('stores every bundled model with all its fields', async () => {
  const { boilerModels } = getSeedCatalogue();

  await applySeedCatalogue(database, getSeedCatalogue());

  expect(await Promise.all(boilerModels.map(({ id }) => findBoilerModel(database, id)))).toEqual(boilerModels);
});

test('stores the bundled FD rule', async () => {
  await applySeedCatalogue(database, getSeedCatalogue());

  expect(await listFdRules(database)).toMatchObject([{ manufacturer: 'Worcester Bosch', digits: 3 }]);
});

test('skips a revision that is already stored', async () => {
  await applySeed('first', [{ id: 'a', maxKw: 24 }]);

  await applySeed('first', [{ id: 'a', maxKw: 25 }]);

  expect((await findBoilerModel(database, 'a')).maxKw).toBe(24);
});

test("stores a new revision's corrections", async () => {
  await applySeed('first', [{ id: 'a', maxKw: 24 }]);

  await applySeed('second', [{ id: 'a', maxKw: 25 }]);

  expect((await findBoilerModel(database, 'a')).maxKw).toBe(25);
});

test('hides a model that a new revision lacks', async () => {
  await applySeed('first', [{ id: 'a' }, { id: 'b' }]);

  await applySeed('second', [{ id: 'a' }]);

  expect(await getCatalogueStatus(database)).toEqual({ modelCount: 1, syncedAt: null });
});
