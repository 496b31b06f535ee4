import { omit } from 'es-toolkit';
import type { ServerDatabase } from '@/server/database/server-database';
import type { CatalogueChanges } from '@/utils/api/catalogue-changes';
import { getSeedCatalogue } from '@/utils/catalogue/seed-catalogue';
import { changeCatalogue } from './change-catalogue';
import { listSourceModelIds, replaceSourceModels, saveSourceFdRules } from './source-repository';

export async function importSeed(
  database: ServerDatabase,
  seed: Pick<CatalogueChanges, 'boilerModels' | 'fdRules'>,
  nowMs: number,
): Promise<void> {
  const models = seed.boilerModels.map((model) => omit(model, ['updatedAt']));
  const fdRules = seed.fdRules.map((fdRule) => omit(fdRule, ['updatedAt']));
  await changeCatalogue(database, { nowMs }, async (transaction) => {
    await replaceSourceModels(transaction, 'seed', models);
    await saveSourceFdRules(transaction, fdRules);
  });
}

/** For an import that runs before the first server start. Only a server start updates a seed that is already there. */
export async function seedEmptyDatabase(database: ServerDatabase, nowMs: number): Promise<void> {
  const modelIds = await listSourceModelIds(database);
  if (modelIds.length === 0) await importSeed(database, getSeedCatalogue(), nowMs);
}
