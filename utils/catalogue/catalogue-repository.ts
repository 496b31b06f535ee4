import { chunk, sortBy } from 'es-toolkit';
import { ROWS_PER_STATEMENT, type AppDatabase } from '@/utils/database/app-database';
import type { BoilerModelRow, CatalogueState } from '@/utils/database/tables/catalogue-tables';
import type { CatalogueDocument } from '@/utils/documents/catalogue-document';
import type { FdRule } from '@/utils/manufacture-date/fd-rule';
import type { BoilerModel } from './boiler-model';
import { BOILER_MODEL_COLUMNS, parseBoilerModelRow } from './boiler-model-row';
import { getManufacturerRank } from './manufacturers';
import { buildSearchColumns } from './search-columns';

interface TimestampedRow {
  id: string;
  updatedAt: string;
}

/** Finds hidden models too, so that a job or scan keeps its boiler. */
export async function findBoilerModel(database: AppDatabase, id: string): Promise<BoilerModel | null> {
  const row = await database
    .selectFrom('boilerModels')
    .select(BOILER_MODEL_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirst();
  return row ? parseBoilerModelRow(row) : null;
}

/** The common makes come first, then the rest in alphabetical order. */
export async function listManufacturers(database: AppDatabase): Promise<string[]> {
  const rows = await database.selectFrom('visibleBoilerModels').select('manufacturer').distinct().execute();
  return sortBy(rows, [(row) => getManufacturerRank(row.manufacturer), (row) => row.manufacturer.toLowerCase()]).map(
    (row) => row.manufacturer,
  );
}

export async function listFdRules(database: AppDatabase): Promise<FdRule[]> {
  const rows = await database.selectFrom('fdRules').select('ruleJson').orderBy('id').execute();
  return rows.map((row) => JSON.parse(row.ruleJson) as FdRule);
}

export function getCatalogueState(database: AppDatabase): Promise<CatalogueState> {
  return database.selectFrom('catalogueState').selectAll().executeTakeFirstOrThrow();
}

export async function updateCatalogueState(database: AppDatabase, changes: Partial<CatalogueState>): Promise<void> {
  await database.updateTable('catalogueState').set(changes).execute();
}

function omitOutdatedRows<Row extends TimestampedRow>(rows: Row[], storedRows: TimestampedRow[]): Row[] {
  const storedTimeById = new Map(storedRows.map((row) => [row.id, Date.parse(row.updatedAt)]));
  return rows.filter((row) => Date.parse(row.updatedAt) >= (storedTimeById.get(row.id) ?? -Infinity));
}

function getIds(rows: TimestampedRow[]): string[] {
  return rows.map((row) => row.id);
}

/** A stored model with a later updatedAt is kept, unless it is hidden. */
export async function upsertBoilerModels(database: AppDatabase, boilerModels: BoilerModel[]): Promise<void> {
  for (const batch of chunk(boilerModels, ROWS_PER_STATEMENT)) {
    const storedRows = await database
      .selectFrom('visibleBoilerModels')
      .select(['id', 'updatedAt'])
      .where('id', 'in', getIds(batch))
      .execute();
    const newerModels = omitOutdatedRows(batch, storedRows);
    if (newerModels.length === 0) continue;

    const rows = newerModels.map((boilerModel): BoilerModelRow => ({
      ...boilerModel,
      ...buildSearchColumns(boilerModel),
      barcodeCodes: JSON.stringify(boilerModel.barcodeCodes),
      isHidden: 0,
    }));
    // REPLACE alone would not fire the trigger that deletes the old row's search tokens.
    await database.deleteFrom('boilerModels').where('id', 'in', getIds(newerModels)).execute();
    await database.replaceInto('boilerModels').values(rows).execute();
  }
}

/** A stored rule with a later updatedAt is kept. */
export async function upsertFdRules(database: AppDatabase, fdRules: FdRule[]): Promise<void> {
  const storedRows = await database.selectFrom('fdRules').select(['id', 'updatedAt']).execute();
  for (const fdRule of omitOutdatedRows(fdRules, storedRows)) {
    const row = { id: fdRule.id, ruleJson: JSON.stringify(fdRule), updatedAt: fdRule.updatedAt };
    await database.replaceInto('fdRules').values(row).execute();
  }
}

/** A stored document with a later updatedAt is kept. */
export async function upsertDocuments(database: AppDatabase, documents: CatalogueDocument[]): Promise<void> {
  for (const batch of chunk(documents, ROWS_PER_STATEMENT)) {
    const storedRows = await database
      .selectFrom('documents')
      .select(['id', 'updatedAt'])
      .where('id', 'in', getIds(batch))
      .execute();
    const newerDocuments = omitOutdatedRows(batch, storedRows);
    if (newerDocuments.length > 0) await database.replaceInto('documents').values(newerDocuments).execute();
  }
}

export async function hideBoilerModels(database: AppDatabase, ids: string[]): Promise<void> {
  for (const batch of chunk(ids, ROWS_PER_STATEMENT)) {
    await database.updateTable('boilerModels').set({ isHidden: 1 }).where('id', 'in', batch).execute();
  }
}

export async function deleteCatalogueDocuments(database: AppDatabase, ids: string[]): Promise<void> {
  for (const batch of chunk(ids, ROWS_PER_STATEMENT)) {
    await database.deleteFrom('documents').where('id', 'in', batch).execute();
  }
}

/** Hides every model and deletes every document and rule. Call it in the transaction that stores their replacements. */
export async function clearCatalogue(database: AppDatabase): Promise<void> {
  await database.updateTable('boilerModels').set({ isHidden: 1 }).execute();
  await database.deleteFrom('documents').execute();
  await database.deleteFrom('fdRules').execute();
}

export interface CatalogueStatus {
  modelCount: number;
  /** When a sync last finished, or null before the first. */
  syncedAt: string | null;
}

export async function getCatalogueStatus(database: AppDatabase): Promise<CatalogueStatus> {
  const { syncedAt } = await getCatalogueState(database);
  const { modelCount } = await database
    .selectFrom('visibleBoilerModels')
    .select(({ fn }) => fn.countAll<number>().as('modelCount'))
    .executeTakeFirstOrThrow();
  return { modelCount, syncedAt };
}
