import { compact } from 'es-toolkit';
import { getFdCodeFromSerial } from '@/utils/manufacture-date/serial-number';
import { repairDigits } from '@/utils/ocr/ocr-text';
import { findValueCells, type BadgeCell } from './badge-cells';

/** Returns the printed FD code, or else the second group of a serial number with Worcester's 4-3-6-10 layout. */
export function readFdCode(cells: BadgeCell[], serial: string | null): string | null {
  const [printedCode] = compact(findValueCells(cells, 'fdCode').map((cell) => parseFdCode(cell.value)));
  return printedCode ?? getFdCodeFromSerial(serial);
}

function parseFdCode(value: string): string | null {
  const code = repairDigits(value.slice(0, 3));
  const isLongerNumberOrRating = /^(?:\d|[.,]\d| ?[VW]\b)/.test(value.slice(3));
  return /^\d{3}$/.test(code) && !isLongerNumberOrRating ? code : null;
}
