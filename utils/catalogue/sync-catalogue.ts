import { sumBy } from 'es-toolkit';
import type { ApiClient, ApiFailure } from '@/utils/api/api-client';
import type { CatalogueChanges } from '@/utils/api/catalogue-changes';
import type { AppDatabase } from '@/utils/database/app-database';
import { relinkAddedPdfs } from '@/utils/documents/added-pdfs';
import {
  clearCatalogue,
  deleteCatalogueDocuments,
  getCatalogueState,
  hideBoilerModels,
  updateCatalogueState,
  upsertBoilerModels,
  upsertDocuments,
  upsertFdRules,
} from './catalogue-repository';

export type SyncResult = { kind: 'SYNCED'; changedRowCount: number } | ApiFailure;

type CatalogueClient = Pick<ApiClient, 'getCatalogueChanges'>;

function countChangedRows(page: CatalogueChanges): number {
  const { boilerModels, documents, fdRules, deletedBoilerModelIds, deletedDocumentIds } = page;
  return sumBy([boilerModels, documents, fdRules, deletedBoilerModelIds, deletedDocumentIds], (rows) => rows.length);
}

async function applyPage(transaction: AppDatabase, page: CatalogueChanges, nowMs: number): Promise<void> {
  await hideBoilerModels(transaction, page.deletedBoilerModelIds);
  await deleteCatalogueDocuments(transaction, page.deletedDocumentIds);
  await upsertBoilerModels(transaction, page.boilerModels);
  await upsertDocuments(transaction, page.documents);
  await upsertFdRules(transaction, page.fdRules);
  await updateCatalogueState(transaction, { catalogueVersion: page.catalogueVersion });
  if (page.hasMore) return;
  await relinkAddedPdfs(transaction);
  await updateCatalogueState(transaction, { syncedAt: new Date(nowMs).toISOString() });
}

/**
 * A restored or rebuilt server sends its whole catalogue, and cannot name the rows that it has lost. Nothing is stored
 * until the last page arrives, so an interruption leaves the old catalogue and its version, and the next sync retries.
 */
async function replaceCatalogue(
  database: AppDatabase,
  apiClient: CatalogueClient,
  getNowMs: () => number,
  firstPage: CatalogueChanges,
): Promise<SyncResult> {
  const pages = [firstPage];
  let lastPage = firstPage;
  while (lastPage.hasMore) {
    const response = await apiClient.getCatalogueChanges(lastPage.catalogueVersion);
    if (response.kind !== 'OK') return response;
    if (!isNextPage(response.data, lastPage.catalogueVersion)) return { kind: 'INVALID_RESPONSE' };
    lastPage = response.data;
    pages.push(lastPage);
  }

  await database.transaction().execute(async (transaction) => {
    await clearCatalogue(transaction);
    for (const page of pages) await applyPage(transaction, page, getNowMs());
  });
  return { kind: 'SYNCED', changedRowCount: sumBy(pages, countChangedRows) };
}

/** Only a last page may repeat `sinceVersion`: any other would be requested for ever. */
function isNextPage({ catalogueVersion, hasMore, isReset }: CatalogueChanges, sinceVersion: number): boolean {
  if (isReset) return false;
  return hasMore ? catalogueVersion > sinceVersion : catalogueVersion >= sinceVersion;
}

/** Stores each page with its version in one transaction, so the sync after a failure resumes at the next page. */
export async function syncCatalogue(
  database: AppDatabase,
  apiClient: CatalogueClient,
  getNowMs: () => number,
): Promise<SyncResult> {
  let sinceVersion = (await getCatalogueState(database)).catalogueVersion;
  let changedRowCount = 0;
  while (true) {
    const response = await apiClient.getCatalogueChanges(sinceVersion);
    if (response.kind !== 'OK') return response;
    const page = response.data;
    if (page.isReset) return replaceCatalogue(database, apiClient, getNowMs, page);
    if (!isNextPage(page, sinceVersion)) return { kind: 'INVALID_RESPONSE' };

    await database.transaction().execute((transaction) => applyPage(transaction, page, getNowMs()));
    changedRowCount += countChangedRows(page);
    if (!page.hasMore) return { kind: 'SYNCED', changedRowCount };
    sinceVersion = page.catalogueVersion;
  }
}
