import { type CatalogueFile, collectRows, type ParsedRow } from './catalogue-file';
import { parsePcdbRow } from './parse-pcdb-row';
import type { FileRefusal } from './read-spreadsheet';

const BOILER_TABLE_ID = '$105';
const END_OF_FILE_ID = '$999';
/** The SAP 2012 layout. Field indexes in other formats are unverified. */
const SUPPORTED_FORMAT = '210';

/** True when `bytes` has the revision line of the government's Product Characteristics Database. */
export function isPcdbFile(bytes: Uint8Array): boolean {
  return /^\$001,\d/m.test(decodePcdb(bytes));
}

/** Reads the gas and LPG boilers of a PCDB file, in which a line that starts with "$" opens a table. */
export function parsePcdb(bytes: Uint8Array): CatalogueFile | FileRefusal {
  const boilerLines: { lineNumber: number; row: ParsedRow }[] = [];
  let tableId: string | undefined;
  for (const [index, line] of decodePcdb(bytes).split(/\r?\n/).entries()) {
    if (line.startsWith('$')) {
      const [id, format = ''] = line.trim().split(',');
      if (id === BOILER_TABLE_ID && format !== SUPPORTED_FORMAT) {
        return {
          kind: 'REFUSED',
          reason: `the boiler table on line ${index + 1} has format "${format}"; only ${SUPPORTED_FORMAT} (SAP 2012) is supported`,
        };
      }
      tableId = id;
    } else if (tableId === BOILER_TABLE_ID && line.trim() !== '' && !line.startsWith('#')) {
      boilerLines.push({ lineNumber: index + 1, row: parsePcdbRow(line) });
    }
  }

  if (boilerLines.length === 0) return { kind: 'REFUSED', reason: `the file has no boiler table (${BOILER_TABLE_ID})` };
  if (tableId !== END_OF_FILE_ID) {
    return { kind: 'REFUSED', reason: `the file is truncated: its end marker (${END_OF_FILE_ID}) is missing` };
  }
  return collectRows(boilerLines);
}

function decodePcdb(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('latin1');
}
