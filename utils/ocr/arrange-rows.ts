import { meanBy, sortBy } from 'es-toolkit';
import { normalizeOcrText } from './ocr-text';
import { straightenLines, type TextBox } from './straighten-lines';
import type { TextLine } from './text-line';

// Several times what a badge holds. Text beyond these limits is ignored, which bounds the parser's work.
const MAX_LINE_COUNT = 400;
const MAX_LINE_LENGTH = 300;

// In text heights.
const MAX_ROW_OFFSET = 0.5;
const MAX_WORD_GAP = 0.5;

/** Returns the text in reading order: rows from the top, each from the left, with the words of a phrase in one box. */
export function arrangeRows(lines: TextLine[]): TextBox[][] {
  const normalizedLines = lines
    .slice(0, MAX_LINE_COUNT)
    .map((line) => ({ ...line, text: normalizeOcrText(line.text.slice(0, MAX_LINE_LENGTH)) }))
    .filter((line) => line.text !== '');

  const rows: TextBox[][] = [];
  for (const box of sortBy(straightenLines(normalizedLines), ['centerY'])) {
    const lastRow = rows.at(-1);
    if (lastRow && isInRow(box, lastRow)) lastRow.push(box);
    else rows.push([box]);
  }
  return rows.map(joinWords);
}

function isInRow(box: TextBox, row: TextBox[]): boolean {
  const offset = box.centerY - meanBy(row, ({ centerY }) => centerY);
  const height = meanBy([...row, box], (other) => other.height);
  const isStacked = row.some((other) => Math.min(other.right, box.right) - Math.max(other.left, box.left) > 2 * height);
  return offset < MAX_ROW_OFFSET * height && !isStacked;
}

function joinWords(row: TextBox[]): TextBox[] {
  const phrases: TextBox[] = [];
  for (const box of sortBy(row, ['left'])) {
    const phrase = phrases.at(-1);
    if (phrase && box.left - phrase.right < MAX_WORD_GAP * Math.min(box.height, phrase.height)) {
      phrase.text += ` ${box.text}`;
      phrase.right = Math.max(phrase.right, box.right);
    } else {
      phrases.push({ ...box });
    }
  }
  return phrases;
}
