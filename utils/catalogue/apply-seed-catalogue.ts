import type { AppDatabase } from '@/utils/database/app-database';
import {
  clearCatalogue,
  getCatalogueState,
  updateCatalogueState,
  upsertBoilerModels,
  upsertFdRules,
} from './catalogue-repository';
import type { SeedCatalogue } from './seed-catalogue';

/** Makes the bundled catalogue the phone's, unless this revision is already stored or a sync has stored a page. */
export function applySeedCatalogue(database: AppDatabase, seedCatalogue: SeedCatalogue): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { catalogueVersion, seedRevision } = await getCatalogueState(transaction);
    if (catalogueVersion > 0 || seedRevision === seedCatalogue.revision) return;

    if (seedRevision !== null) await clearCatalogue(transaction);
    await upsertBoilerModels(transaction, seedCatalogue.boilerModels, { isBundled: 1 });
    await upsertFdRules(transaction, seedCatalogue.fdRules, { isBundled: 1 });
    await updateCatalogueState(transaction, { seedRevision: seedCatalogue.revision });
  });
}
