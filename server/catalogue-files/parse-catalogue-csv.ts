import { sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { normalizeManufacturer } from '@/utils/catalogue/manufacturers';
import {
  type BoilerModelFacts,
  type CatalogueFile,
  collectRows,
  getFdRuleId,
  isOrdered,
  type ParsedRow,
} from './catalogue-file';
import {
  barcodeCodesCellSchema,
  boilerTypeCellSchema,
  booleanCellSchema,
  fuelCellSchema,
  gcNumberCellSchema,
  idCellSchema,
  kwCellSchema,
  textCellSchema,
  yearCellSchema,
} from './cell-schemas';
import { type FileRefusal, readSpreadsheet } from './read-spreadsheet';

const ALIASES_BY_COLUMN = {
  id: ['model id'],
  manufacturer: ['make', 'brand'],
  model: ['model name'],
  gcNumber: ['GC', 'GC no', 'Gas Council number'],
  fuel: ['fuel type', 'gas type'],
  boilerType: ['type'],
  minKw: ['min output', 'min output kW'],
  maxKw: ['max output', 'max output kW'],
  expectedNetKw: ['net input', 'net input kW'],
  yearFrom: ['first year'],
  yearTo: ['last year'],
  barcodeCodes: ['barcode', 'barcodes', 'product number', 'product numbers'],
  // Credits the row's facts in the file. It is not imported.
  sources: ['source'],
  delete: ['deleted'],
};
const MAX_QUOTED_CELL_LENGTH = 60;

type Column = keyof typeof ALIASES_BY_COLUMN;
type Cells = Record<Column, string>;

const actionSchema = z.object({ id: idCellSchema, delete: booleanCellSchema });

const factsSchema = z
  .object({
    id: idCellSchema,
    manufacturer: textCellSchema.transform(normalizeManufacturer),
    model: textCellSchema,
    gcNumber: gcNumberCellSchema,
    fuel: fuelCellSchema,
    boilerType: boilerTypeCellSchema,
    minKw: kwCellSchema,
    maxKw: kwCellSchema,
    expectedNetKw: kwCellSchema,
    yearFrom: yearCellSchema,
    yearTo: yearCellSchema,
    barcodeCodes: barcodeCodesCellSchema,
  })
  .transform((facts): BoilerModelFacts => ({ ...facts, fdRuleId: getFdRuleId(facts.manufacturer) }))
  .refine((facts) => isOrdered(facts.minKw, facts.maxKw), { path: ['minKw'], error: 'must not exceed maxKw' })
  .refine((facts) => isOrdered(facts.yearFrom, facts.yearTo), { path: ['yearFrom'], error: 'must not exceed yearTo' });

/** Reads an operator's or a seed CSV file. docs/catalogue.md describes the format. */
export function parseCatalogueCsv(bytes: Uint8Array): CatalogueFile | FileRefusal {
  const spreadsheet = readSpreadsheet(bytes, { aliasesByColumn: ALIASES_BY_COLUMN, requiredColumns: ['id'] });
  if (spreadsheet.kind === 'REFUSED') return spreadsheet;

  const file = collectRows(spreadsheet.records.map(({ lineNumber, cells }) => ({ lineNumber, row: parseRow(cells) })));
  return {
    ...file,
    skippedRows: sortBy([...spreadsheet.skippedRows, ...file.skippedRows], ['lineNumber']),
    ignoredHeadings: spreadsheet.ignoredHeadings,
  };
}

function parseRow(cells: Cells): ParsedRow {
  const action = actionSchema.safeParse(cells);
  if (!action.success) return { kind: 'SKIPPED', reason: describeError(action.error, cells) };
  if (action.data.delete) return { kind: 'DELETION', id: action.data.id };

  const facts = factsSchema.safeParse(cells);
  if (!facts.success) return { kind: 'SKIPPED', reason: describeError(facts.error, cells) };
  return { kind: 'MODEL', boilerModel: facts.data };
}

function describeError(error: z.ZodError, cells: Cells): string {
  const descriptions = uniqBy(error.issues, (issue) => issue.path[0]).map((issue) => {
    const column = issue.path[0] as Column;
    const cell = cells[column].slice(0, MAX_QUOTED_CELL_LENGTH);
    return cell === '' ? `${column} ${issue.message}` : `${column} ${JSON.stringify(cell)} ${issue.message}`;
  });
  return descriptions.join('; ');
}
