import { maxBy, meanBy } from 'es-toolkit';
import { arrangeRows } from '@/utils/ocr/arrange-rows';
import { repairDigits } from '@/utils/ocr/ocr-text';
import type { TextBox } from '@/utils/ocr/straighten-lines';
import type { TextLine } from '@/utils/ocr/text-line';
import { placeEndDecimalPoint } from './decimal-point';

const UNIT_PATTERN = /(m[3?'"]?|ft3?|cu\.?ft)$/i;
/** A register has seven or eight digits. Fewer with no point means that some were missed. */
const REGISTER_PATTERN = /^(\d{7,8}|\d{2,6}\.\d{2,3})$/;
/** The left edge of the register's window, read as a 1 before eight digits. */
const WINDOW_EDGE_PATTERN = /^1(?=0(\.?\d){7}$)/;
/** In text heights. A wider gap between two boxes hides a digit, or separates two numbers. */
const MAX_DIGIT_GAP = 1;

interface Candidate {
  reading: string;
  height: number;
}

/** Returns the digits and points of a box, or null when it holds other text. */
function parseDigits({ text }: TextBox): string | null {
  const digits = repairDigits(text.replaceAll(' ', '').replace(UNIT_PATTERN, '')).replaceAll(',', '.');
  return /^[\d.]+$/.test(digits) ? digits : null;
}

/** Each drum can be a box of its own, so neighbouring boxes of digits make one number. */
function listRowCandidates(row: TextBox[]): Candidate[] {
  const groups: TextBox[][] = [];
  for (const box of row.filter(parseDigits)) {
    const group = groups.at(-1);
    const gap = box.left - (group?.at(-1)?.right ?? -Infinity);
    if (group && gap <= MAX_DIGIT_GAP * box.height) group.push(box);
    else groups.push([box]);
  }
  return groups.map((boxes) => ({
    reading: boxes.map(parseDigits).join('').replace(WINDOW_EDGE_PATTERN, ''),
    height: meanBy(boxes, (box) => box.height),
  }));
}

/**
 * Returns the reading on a meter's register, with a decimal point only if one was seen, or null when none is found.
 * `startReading` is given for an end reading: a number that follows on from it is preferred to the tallest one.
 */
export function parseMeterText(lines: TextLine[], startReading: string | null): string | null {
  const candidates = arrangeRows(lines)
    .flatMap(listRowCandidates)
    .filter(({ reading }) => REGISTER_PATTERN.test(reading));
  const candidateAboveStart = candidates.find(
    ({ reading }) => startReading !== null && placeEndDecimalPoint(reading, startReading),
  );
  return (candidateAboveStart ?? maxBy(candidates, ({ height }) => height))?.reading ?? null;
}
