import { compact, groupBy } from 'es-toolkit';
import type { CatalogueImportSummary } from '@/server/catalogue/import-catalogue-file';

/** [3, 4, 5, 9] gives "3-5, 9". */
function formatRanges(sortedNumbers: number[]): string {
  const ranges: { first: number; last: number }[] = [];
  for (const number of sortedNumbers) {
    const range = ranges.at(-1);
    if (range?.last === number - 1) range.last = number;
    else ranges.push({ first: number, last: number });
  }
  return ranges.map(({ first, last }) => (first === last ? first : `${first}-${last}`)).join(', ');
}

function formatList(label: string, items: string[]): string | null {
  return items.length > 0 ? `${label}: ${items.join(', ')}` : null;
}

/** The totals come last, where they stay on screen after a long list of skipped rows. */
export function formatCatalogueSummary(summary: CatalogueImportSummary): string {
  const { addedCount, changedCount, deletedCount, unchangedCount, skippedRows } = summary;
  const skippedLines = Object.entries(groupBy(skippedRows, (row) => row.reason)).map(([reason, rows]) => {
    const lineNumbers = formatRanges(rows.map((row) => row.lineNumber));
    return rows.length === 1
      ? `Skipped line ${lineNumbers}: ${reason}`
      : `Skipped ${rows.length} rows: ${reason}. Lines ${lineNumbers}`;
  });
  return compact([
    ...skippedLines,
    formatList('Ignored unknown columns', summary.ignoredHeadings),
    formatList('Removed PCDB models that are now duplicates or withdrawn', summary.removedPcdbIds),
    formatList('Restored PCDB models that are no longer duplicates', summary.restoredPcdbIds),
    `${addedCount} added, ${changedCount} changed, ${deletedCount} deleted, ${unchangedCount} unchanged, ${skippedRows.length} skipped.`,
  ]).join('\n');
}
