import type { AppDatabase } from '@/utils/database/app-database';
import {
  clearCatalogue,
  getCatalogueState,
  updateCatalogueState,
  upsertBoilerModels,
  upsertFdRules,
} from './catalogue-repository';
import type { SeedCatalogue } from './seed-catalogue';

const EPOCH = new Date(0).toISOString();

/** Any row from the server then replaces the bundled one, even if an operator wrote it before this app was built. */
function resetUpdatedAt<Row>(row: Row): Row {
  return { ...row, updatedAt: EPOCH };
}

/** Makes the bundled catalogue the phone's, unless this revision is already stored or a sync has stored a page. */
export function applySeedCatalogue(database: AppDatabase, seedCatalogue: SeedCatalogue): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { catalogueVersion, seedRevision } = await getCatalogueState(transaction);
    if (catalogueVersion > 0 || seedRevision === seedCatalogue.revision) return;

    if (seedRevision !== null) await clearCatalogue(transaction);
    await upsertBoilerModels(transaction, seedCatalogue.boilerModels.map(resetUpdatedAt));
    await upsertFdRules(transaction, seedCatalogue.fdRules.map(resetUpdatedAt));
    await updateCatalogueState(transaction, { seedRevision: seedCatalogue.revision });
  });
}
