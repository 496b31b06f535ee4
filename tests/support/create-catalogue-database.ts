import { createMigratedDatabase } from '@/dev/fakes/create-migrated-database';
import { upsertBoilerModels } from '@/utils/catalogue/catalogue-repository';
import { buildBoilerModel } from './build-boiler-model';

/** A database with one model for each of `overrides`. By default its id is its name and gcNumber is null. */
export async function createCatalogueDatabase(overrides) {
  const database = await createMigratedDatabase();
  const boilerModels = overrides.map((fields) => buildBoilerModel({ id: fields.model, gcNumber: null, ...fields }));
  await upsertBoilerModels(database, boilerModels);
  return database;
}
