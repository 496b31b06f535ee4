import { isDeepStrictEqual } from 'node:util';
import { maxBy } from 'es-toolkit';
import type { CatalogueRow, PublishedRow } from './catalogue-row';

export interface RowChange {
  type: 'ADDED' | 'CHANGED' | 'DELETED';
  row: PublishedRow;
}

function getRowKey({ kind, id }: CatalogueRow): string {
  return `${kind} ${id}`;
}

function getChangeType(row: CatalogueRow, publishedRow: PublishedRow | undefined): RowChange['type'] {
  if (!row.content) return 'DELETED';
  return publishedRow?.content ? 'CHANGED' : 'ADDED';
}

/** Returns the rows to write so that `publishedRows` become `expectedRows`. */
export function diffCatalogue(publishedRows: PublishedRow[], expectedRows: CatalogueRow[], nowMs: number): RowChange[] {
  const publishedRowByKey = new Map(publishedRows.map((row) => [getRowKey(row), row]));
  const expectedKeys = new Set(expectedRows.map(getRowKey));
  const deletedRows = publishedRows
    .filter((row) => !expectedKeys.has(getRowKey(row)))
    .map(({ kind, id }) => ({ kind, id, content: null }));

  // Versions follow the clock, so a database that is rebuilt or restored from a backup never reissues a version
  // that a phone has already passed.
  const lastVersion = maxBy(publishedRows, (row) => row.version)?.version ?? 0;
  const firstVersion = Math.max(lastVersion + 1, nowMs);

  const changes: RowChange[] = [];
  for (const row of [...expectedRows, ...deletedRows]) {
    const publishedRow = publishedRowByKey.get(getRowKey(row));
    if (isDeepStrictEqual(row.content, publishedRow?.content)) continue;
    // A phone ignores a row older than its own, so updatedAt must rise even after the clock was set back.
    const updatedAt = new Date(Math.max(nowMs, (publishedRow?.updatedAt.getTime() ?? 0) + 1));
    const version = firstVersion + changes.length;
    changes.push({ type: getChangeType(row, publishedRow), row: { ...row, version, updatedAt } });
  }
  return changes;
}
