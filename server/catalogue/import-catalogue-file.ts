import { countBy, partition, sortBy } from 'es-toolkit';
import type { CatalogueFile } from '@/server/catalogue-files/catalogue-file';
import { parseCatalogueCsv } from '@/server/catalogue-files/parse-catalogue-csv';
import { isPcdbFile, parsePcdb } from '@/server/catalogue-files/parse-pcdb';
import type { SkippedRow } from '@/server/catalogue-files/read-spreadsheet';
import type { ServerDatabase } from '@/server/database/server-database';
import { OperatorError } from '@/server/operator-error';
import { changeCatalogue, type ChangeOptions, type ChangeResult } from './change-catalogue';
import type { RowChange } from './diff-catalogue';
import {
  addModelDeletions,
  listSourceModelIds,
  removeModelDeletions,
  replaceSourceModels,
  saveSourceModels,
} from './source-repository';

export interface CatalogueImportSummary {
  /** The four counts and `skippedRows` together cover every row of the file. */
  addedCount: number;
  changedCount: number;
  deletedCount: number;
  unchangedCount: number;
  skippedRows: SkippedRow[];
  /** PCDB models outside the file that it removed from the catalogue, or brought back. */
  removedPcdbIds: string[];
  restoredPcdbIds: string[];
  ignoredHeadings: string[];
}

function summarizeImport(file: CatalogueFile, result: ChangeResult): CatalogueImportSummary {
  const publishedIds = new Set(result.models.map((model) => model.id));
  const [appliedRows, hiddenRows] = partition(file.rows, (row) => publishedIds.has(row.boilerModel.id));
  const skippedHiddenRows = hiddenRows.map(({ lineNumber, boilerModel }) => ({
    lineNumber,
    reason: result.duplicateIds.has(boilerModel.id) ? 'already listed' : 'deleted by an earlier CSV',
  }));

  const appliedIds = new Set([...appliedRows.map((row) => row.boilerModel.id), ...file.deletions.map(({ id }) => id)]);
  const modelChanges = result.changes.filter(({ row }) => row.kind === 'boilerModel');
  const [directChanges, indirectChanges] = partition(modelChanges, ({ row }) => appliedIds.has(row.id));
  const { ADDED = 0, CHANGED = 0, DELETED = 0 } = countBy(directChanges, (change) => change.type);
  const listIndirectIds = (type: RowChange['type']): string[] =>
    indirectChanges.filter((change) => change.type === type).map(({ row }) => row.id);

  return {
    addedCount: ADDED,
    changedCount: CHANGED,
    deletedCount: DELETED,
    unchangedCount: appliedIds.size - directChanges.length,
    skippedRows: sortBy([...file.skippedRows, ...skippedHiddenRows], ['lineNumber']),
    removedPcdbIds: listIndirectIds('DELETED'),
    restoredPcdbIds: listIndirectIds('ADDED'),
    ignoredHeadings: file.ignoredHeadings,
  };
}

async function importPcdb(
  database: ServerDatabase,
  file: CatalogueFile,
  options: ChangeOptions,
): Promise<CatalogueImportSummary> {
  if (file.rows.length === 0) throw new OperatorError('Nothing was imported: the PCDB file has no gas or LPG boiler');
  const models = file.rows.map((row) => ({ ...row.boilerModel, source: 'pcdb' as const }));
  const result = await changeCatalogue(database, options, (transaction) =>
    replaceSourceModels(transaction, 'pcdb', models),
  );
  return summarizeImport(file, result);
}

async function importOperatorCsv(
  database: ServerDatabase,
  file: CatalogueFile,
  options: ChangeOptions,
): Promise<CatalogueImportSummary> {
  const knownIds = new Set(await listSourceModelIds(database));
  const [deletions, unknownDeletions] = partition(file.deletions, ({ id }) => knownIds.has(id));
  const skippedDeletions = unknownDeletions.map(({ lineNumber, id }) => ({
    lineNumber,
    reason: `no model has id "${id}"`,
  }));

  const models = file.rows.map((row) => ({ ...row.boilerModel, source: 'operator' as const }));
  const savedIds = models.map(({ id }) => id);
  const deletedIds = deletions.map(({ id }) => id);
  const result = await changeCatalogue(database, options, async (transaction) => {
    await saveSourceModels(transaction, models);
    await removeModelDeletions(transaction, savedIds);
    await addModelDeletions(transaction, deletedIds);
  });
  return summarizeImport({ ...file, deletions, skippedRows: [...file.skippedRows, ...skippedDeletions] }, result);
}

/** PostgreSQL refuses a NUL or half of a surrogate pair in JSON, and no other control character belongs in a name. */
function skipUnprintableRows(file: CatalogueFile): CatalogueFile {
  const [unprintableRows, rows] = partition(file.rows, ({ boilerModel }) =>
    /[\p{Cc}\p{Cs}]/u.test(`${boilerModel.manufacturer} ${boilerModel.model}`),
  );
  const skippedRows = unprintableRows.map(({ lineNumber }) => ({
    lineNumber,
    reason: 'a name has a control character',
  }));
  return { ...file, rows, skippedRows: [...file.skippedRows, ...skippedRows] };
}

/** Imports a PCDB file, which replaces the previous one, or an operator's CSV, which adds to the previous ones. */
export async function importCatalogueFile(
  database: ServerDatabase,
  bytes: Uint8Array,
  options: ChangeOptions,
): Promise<CatalogueImportSummary> {
  const isPcdb = isPcdbFile(bytes);
  const parsedFile = isPcdb ? parsePcdb(bytes) : parseCatalogueCsv(bytes);
  if (parsedFile.kind === 'REFUSED') throw new OperatorError(`Nothing was imported: ${parsedFile.reason}`);
  const file = skipUnprintableRows(parsedFile);
  return isPcdb ? importPcdb(database, file, options) : importOperatorCsv(database, file, options);
}
