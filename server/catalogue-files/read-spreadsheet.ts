import { CsvError, type Options, parse } from 'csv-parse/sync';
import { findKey, isEqual, zipObject } from 'es-toolkit';
import { collapseWhitespace, getSpellingKey } from './normalize-text';

/** The whole file is unusable. */
export interface FileRefusal {
  kind: 'REFUSED';
  reason: string;
}

export interface SkippedRow {
  lineNumber: number;
  reason: string;
}

interface SpreadsheetFormat<Column extends string> {
  /** Other headings of each column. Case, spacing and punctuation are ignored. */
  aliasesByColumn: Record<Column, string[]>;
  /** The header is the first row that has all of these. */
  requiredColumns: NoInfer<Column>[];
}

interface Spreadsheet<Column extends string> {
  kind: 'READ';
  /**
   * `lineNumber` is the row number that a spreadsheet shows: a line break inside a cell does not count.
   * Cells are trimmed, and those of an absent column are empty.
   */
  records: { lineNumber: number; cells: Record<Column, string> }[];
  skippedRows: SkippedRow[];
  /** Headings that match no column. Report them: one may be a misspelling. */
  ignoredHeadings: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 20;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** Reads a CSV file as spreadsheets save it: with any common delimiter, title rows above the header, and empty rows. */
export function readSpreadsheet<Column extends string>(
  bytes: Uint8Array,
  format: SpreadsheetFormat<Column>,
): Spreadsheet<Column> | FileRefusal {
  for (const delimiter of DELIMITERS) {
    const firstRows = parseRows(bytes, { delimiter, to: MAX_HEADER_LINE_NUMBER, skip_records_with_error: true });
    const headerIndex = firstRows.findIndex((row) => isHeader(row, format));
    if (headerIndex === -1) continue;
    try {
      return readRecords(parseRows(bytes, { delimiter }), headerIndex, format);
    } catch (error) {
      if (!(error instanceof CsvError) || error.code !== 'CSV_QUOTE_NOT_CLOSED') throw error;
      return refuseUnclosedQuote(Number(error.records) + 1);
    }
  }
  const columnList = format.requiredColumns.map((column) => `"${column}"`).join(', ');
  return {
    kind: 'REFUSED',
    reason: `expected a CSV file with a header row that has ${columnList} in its first ${MAX_HEADER_LINE_NUMBER} lines`,
  };
}

function refuseUnclosedQuote(lineNumber: number): FileRefusal {
  return { kind: 'REFUSED', reason: `line ${lineNumber} opens a quote that is never closed` };
}

function parseRows(bytes: Uint8Array, options: Options): string[][] {
  return parse(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength), {
    bom: true,
    ltrim: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ...options,
  });
}

function isHeader<Column extends string>(row: string[], format: SpreadsheetFormat<Column>): boolean {
  const columns = row.map((heading) => findColumn(heading, format));
  return format.requiredColumns.every((column) => columns.includes(column));
}

function findColumn<Column extends string>(heading: string, format: SpreadsheetFormat<Column>): Column | undefined {
  const headingKey = getSpellingKey(heading);
  return findKey(format.aliasesByColumn, (aliases, column) =>
    [column, ...aliases].some((alias) => getSpellingKey(alias) === headingKey),
  );
}

function readRecords<Column extends string>(
  rows: string[][],
  headerIndex: number,
  format: SpreadsheetFormat<Column>,
): Spreadsheet<Column> | FileRefusal {
  // The parser ends an unclosed quote at the next quote in the file, and takes the rows between as one cell.
  const strayQuoteIndex = rows.findIndex((row) => row.some((cell) => /^"[^"]*[\r\n]/.test(cell)));
  if (strayQuoteIndex !== -1) return refuseUnclosedQuote(strayQuoteIndex + 1);

  const [headings = [], ...dataRows] = rows.slice(headerIndex).map((row) => row.map(collapseWhitespace));
  const headerColumns = headings.map((heading) => findColumn(heading, format));
  const repeatedColumn = headerColumns.find((column, index) => column && headerColumns.indexOf(column) !== index);
  if (repeatedColumn) return { kind: 'REFUSED', reason: `the header has two columns for "${repeatedColumn}"` };

  const columns = Object.keys(format.aliasesByColumn) as Column[];
  const columnIndexes = columns.map((column) => headerColumns.indexOf(column));
  const ignoredHeadings = headings.filter((heading, index) => heading !== '' && !headerColumns[index]);
  const spreadsheet: Spreadsheet<Column> = { kind: 'READ', records: [], skippedRows: [], ignoredHeadings };
  for (const [index, row] of dataRows.entries()) {
    if (row.every((cell) => cell === '') || isEqual(row, headings)) continue;
    const lineNumber = headerIndex + index + 2;
    const reason = findRowError(row, headings.length);
    if (reason) {
      spreadsheet.skippedRows.push({ lineNumber, reason });
    } else {
      const cells = columnIndexes.map((columnIndex) => row[columnIndex] ?? '');
      spreadsheet.records.push({ lineNumber, cells: zipObject(columns, cells) });
    }
  }
  return spreadsheet;
}

function findRowError(row: string[], headingCount: number): string | null {
  if (row.length > headingCount) {
    return `${row.length} cells under ${headingCount} headings: quote a value that contains the delimiter`;
  }
  if (row.some((cell) => cell.includes(REPLACEMENT_CHARACTER))) return 'invalid UTF-8: save the file as "CSV UTF-8"';
  return null;
}
