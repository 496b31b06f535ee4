import { upsertBoilerModels } from '@/utils/catalogue/catalogue-repository';
import { buildBoilerModel } from './build-boiler-model';
import { createMigratedDatabase } from './create-migrated-database';

/** A phone database with one model for each of `overrides`. A model's id defaults to its name, its GC number to null. */
export async function createCatalogueDatabase(overrides) {
  const database = await createMigratedDatabase();
  const boilerModels = overrides.map((fields) => buildBoilerModel({ id: fields.model, gcNumber: null, ...fields }));
  await upsertBoilerModels(database, boilerModels);
  return database;
}
