import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { booleanCellSchema, gcNumberCellSchema, textCellSchema } from '@/server/catalogue-files/cell-schemas';
import { readSpreadsheet, type FileRefusal } from '@/server/catalogue-files/read-spreadsheet';
import { documentKindSchema } from '@/utils/documents/catalogue-document';
import { cleanTitle } from './detect-title-and-kind';
import type { ModelIndex } from './model-index';
import { NO_OVERRIDE, normalizeFilePath, type DocumentOverride, type ModelLink } from './source-document';

const ALIASES_BY_COLUMN = {
  file: ['file name', 'path', 'PDF'],
  modelId: ['id'],
  gcNumber: ['GC', 'GC no', 'Gas Council number'],
  title: [],
  kind: ['type'],
  unlink: ['delete', 'remove'],
  // For the operator's own use. It is not imported.
  notes: ['note', 'comment', 'comments', 'remarks'],
};

const emptyCellSchema = z.literal('').transform(() => null);
const rowSchema = z.object({
  file: z.string().transform(normalizeFilePath),
  modelId: z.string(),
  gcNumber: gcNumberCellSchema,
  title: z.union([emptyCellSchema, textCellSchema.transform((cell) => cleanTitle(cell) || null)]),
  kind: z.union(
    [emptyCellSchema, z.string().toLowerCase().pipe(documentKindSchema)],
    `must be one of ${documentKindSchema.options.join(', ')}`,
  ),
  unlink: booleanCellSchema,
});
type Row = z.infer<typeof rowSchema>;

function getLinks({ modelId, gcNumber }: Row, modelIndex: ModelIndex): ModelLink[] {
  if (modelId) return [{ boilerModelId: modelId }];
  const manufacturer = gcNumber && modelIndex.findByGcNumber(gcNumber)[0]?.manufacturer;
  return manufacturer ? [{ manufacturer, gcNumber }] : [];
}

function findRowError(row: Row, knownFilePaths: Set<string>, modelIndex: ModelIndex): string | null {
  const { file, modelId, gcNumber } = row;
  if (!knownFilePaths.has(file)) return `file "${file}" is neither in the directory nor imported`;
  const modelCount = modelIndex.findByLinks(getLinks(row, modelIndex)).length;
  if (modelId) return modelCount === 0 ? `no model has id "${modelId}"` : null;
  if (!gcNumber) return null;
  if (modelCount === 0) return `no model has GC number ${gcNumber}`;
  const hasSeveralMakes = modelIndex.findByGcNumber(gcNumber).length > modelCount;
  return hasSeveralMakes ? `several makes have GC number ${gcNumber}: give a modelId` : null;
}

function addRow(override: DocumentOverride, row: Row, links: ModelLink[]): DocumentOverride {
  const titledOverride = { ...override, title: row.title ?? override.title, kind: row.kind ?? override.kind };
  if (links.length === 0) return row.unlink ? { ...titledOverride, links: override.links ?? [] } : titledOverride;
  return row.unlink
    ? { ...titledOverride, removedLinks: [...override.removedLinks, ...links] }
    : { ...titledOverride, links: [...(override.links ?? []), ...links] };
}

/** One bad row or unknown column refuses the file: skipping it could publish the link that it was meant to correct. */
export function parseLinksCsv(
  bytes: Uint8Array,
  knownFilePaths: Set<string>,
  modelIndex: ModelIndex,
): { kind: 'PARSED'; overrideByFilePath: Map<string, DocumentOverride> } | FileRefusal {
  const spreadsheet = readSpreadsheet(bytes, { aliasesByColumn: ALIASES_BY_COLUMN, requiredColumns: ['file'] });
  if (spreadsheet.kind === 'REFUSED') return spreadsheet;

  const overrideByFilePath = new Map<string, DocumentOverride>();
  const invalidRows = [...spreadsheet.skippedRows];
  for (const { lineNumber, cells } of spreadsheet.records) {
    const { data: row, error } = rowSchema.safeParse(cells);
    const reason = error
      ? error.issues.map((issue) => `${String(issue.path[0])} ${issue.message}`).join(', ')
      : findRowError(row, knownFilePaths, modelIndex);
    if (reason) invalidRows.push({ lineNumber, reason });
    if (row) {
      const override = overrideByFilePath.get(row.file) ?? NO_OVERRIDE;
      overrideByFilePath.set(row.file, addRow(override, row, getLinks(row, modelIndex)));
    }
  }

  const columnList = Object.keys(ALIASES_BY_COLUMN).join(', ');
  const errors = [
    ...spreadsheet.ignoredHeadings.map((heading) => `unknown column "${heading}": expected ${columnList}`),
    ...sortBy(invalidRows, ['lineNumber']).map(({ lineNumber, reason }) => `line ${lineNumber}: ${reason}`),
  ];
  return errors.length > 0 ? { kind: 'REFUSED', reason: errors.join('\n') } : { kind: 'PARSED', overrideByFilePath };
}
