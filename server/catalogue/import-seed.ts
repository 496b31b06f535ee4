import { omit } from 'es-toolkit';
import type { ServerDatabase } from '@/server/database/server-database';
import type { CatalogueChanges } from '@/utils/api/catalogue-changes';
import { changeCatalogue } from './change-catalogue';
import { replaceSourceModels, saveSourceFdRules } from './source-repository';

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
