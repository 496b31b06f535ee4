import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import { WORCESTER_FD_RULE } from '@/utils/manufacture-date/worcester-fd-rule';
import type { SkippedRow } from './read-spreadsheet';

/** What a file says about a model. The importer sets `source` and `updatedAt`. */
export type BoilerModelFacts = Omit<BoilerModel, 'source' | 'updatedAt'>;

export type ParsedRow =
  | { kind: 'MODEL'; boilerModel: BoilerModelFacts }
  | { kind: 'DELETION'; id: string }
  | { kind: 'SKIPPED'; reason: string };

export interface CatalogueFile {
  kind: 'PARSED';
  /** No id occurs twice in `rows` and `deletions` together. */
  rows: { lineNumber: number; boilerModel: BoilerModelFacts }[];
  deletions: { lineNumber: number; id: string }[];
  /** In line order. */
  skippedRows: SkippedRow[];
  /** CSV headings that match no column. */
  ignoredHeadings: string[];
}

/** The FD rule follows from the normalised make, for seed and imported rows alike. */
export function getFdRuleId(manufacturer: string): string | null {
  return manufacturer === WORCESTER_FD_RULE.manufacturer ? WORCESTER_FD_RULE.id : null;
}

/** Groups a file's rows by kind. Of several rows with one id, the first is kept. */
export function collectRows(lines: { lineNumber: number; row: ParsedRow }[]): CatalogueFile {
  const file: CatalogueFile = { kind: 'PARSED', rows: [], deletions: [], skippedRows: [], ignoredHeadings: [] };
  const lineNumberById = new Map<string, number>();
  for (const { lineNumber, row } of lines) {
    if (row.kind === 'SKIPPED') {
      file.skippedRows.push({ lineNumber, reason: row.reason });
      continue;
    }
    const id = row.kind === 'MODEL' ? row.boilerModel.id : row.id;
    const firstLineNumber = lineNumberById.get(id);
    if (firstLineNumber !== undefined) {
      file.skippedRows.push({ lineNumber, reason: `id "${id}" is already used on line ${firstLineNumber}` });
      continue;
    }
    lineNumberById.set(id, lineNumber);
    if (row.kind === 'MODEL') file.rows.push({ lineNumber, boilerModel: row.boilerModel });
    else file.deletions.push({ lineNumber, id });
  }
  return file;
}

/** False only when both bounds of a range are known and reversed. */
export function isOrdered(lowerBound: number | null, upperBound: number | null): boolean {
  return lowerBound === null || upperBound === null || lowerBound <= upperBound;
}
