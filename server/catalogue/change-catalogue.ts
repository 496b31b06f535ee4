import { sql } from 'kysely';
import type { ServerDatabase } from '@/server/database/server-database';
import { resolveDocuments } from '@/server/documents/resolve-documents';
import { listCatalogueRows } from './catalogue-row';
import { diffCatalogue, type RowChange } from './diff-catalogue';
import { listPublishedRows, savePublishedRows } from './published-row-repository';
import { resolveModels, type ResolvedModels } from './resolve-models';
import { readSources } from './source-repository';

export interface ChangeOptions {
  nowMs: number;
  isDryRun?: boolean;
}

export interface ChangeResult extends ResolvedModels {
  changes: RowChange[];
}

async function publishSources(database: ServerDatabase, nowMs: number): Promise<ChangeResult> {
  const sources = await readSources(database);
  const { models, duplicateIds } = resolveModels(sources.models, sources.deletedModelIds);
  const documents = resolveDocuments(sources.documents, models);
  const expectedRows = listCatalogueRows(sources.fdRules, models, documents);
  const changes = diffCatalogue(await listPublishedRows(database), expectedRows, nowMs);
  const changedRows = changes.map((change) => change.row);
  await savePublishedRows(database, changedRows);
  return { models, duplicateIds, changes };
}

/** The only way to change the catalogue: runs `writeSources` and publishes its effect, in one transaction. */
export async function changeCatalogue(
  database: ServerDatabase,
  { nowMs, isDryRun }: ChangeOptions,
  writeSources: (transaction: ServerDatabase) => Promise<void>,
): Promise<ChangeResult> {
  return database.transaction().execute(async (transaction) => {
    // Writers take turns and readers are not blocked. Versions therefore become visible in increasing order, so a
    // phone that syncs during an import cannot pass a version that commits later.
    await sql`LOCK TABLE published_rows IN EXCLUSIVE MODE`.execute(transaction);
    await sql`SAVEPOINT before_change`.execute(transaction);
    await writeSources(transaction);
    const result = await publishSources(transaction, nowMs);
    if (isDryRun) await sql`ROLLBACK TO SAVEPOINT before_change`.execute(transaction);
    return result;
  });
}
