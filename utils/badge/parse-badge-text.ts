import { arrangeRows } from '@/utils/ocr/arrange-rows';
import type { TextLine } from '@/utils/ocr/text-line';
import { splitIntoCells } from './badge-cells';
import type { BadgeReading } from './badge-fields';
import { readFdCode } from './read-fd-code';
import { readGcNumber } from './read-gc-number';
import { readManufacturer } from './read-manufacturer';
import { readModel } from './read-model';
import { readSerial } from './read-serial';

/**
 * Reads a data badge from its recognised lines, in any order and at any angle, and from the barcodes in the same photo.
 * A field that is absent or ambiguous is null. `rawText` has a line for each row, with two spaces between columns.
 */
export function parseBadgeText(lines: TextLine[], barcodePayloads: string[] = []): BadgeReading {
  const rows = arrangeRows(lines);
  const cells = splitIntoCells(rows);
  const manufacturer = readManufacturer(cells);
  const serial = readSerial(cells, barcodePayloads, manufacturer);
  const canHaveFdCode = manufacturer === null || manufacturer === 'Worcester Bosch';
  return {
    manufacturer,
    model: readModel(cells, manufacturer),
    gcNumber: readGcNumber(cells, manufacturer),
    serial,
    fdCode: canHaveFdCode ? readFdCode(cells, serial) : null,
    rawText: rows.map((row) => row.map((box) => box.text).join('  ')).join('\n'),
  };
}
