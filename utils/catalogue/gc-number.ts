import { uniq } from 'es-toolkit';
import { getSoleValue } from '@/utils/get-sole-value';

export interface GcNumberMatch {
  /** As NN-NNN-NN. */
  gcNumber: string;
  startIndex: number;
  endIndex: number;
}

const SEPARATOR = String.raw`[ \u00a0./\-\u2010-\u2015\u2212]{0,3}`;
const GC_NUMBER_PATTERN = new RegExp(String.raw`(?<!\d)(4[147])${SEPARATOR}(\d{3})${SEPARATOR}(\d{2})(?!\d)`, 'g');

/** How many characters on each side of a match are examined. The bound keeps the search linear. */
const CONTEXT_LENGTH = 48;
const GC_LABEL = /(?<![a-z])G[. ]{0,2}C(?![a-mo-z])|council/i;
const OTHER_LABEL_AT_END = new RegExp(
  String.raw`(?<![a-z])(?:art(?:icle)?|part|p/n|product|order|item|batch|ser(?:ial)?|s/?n|tel|(?:tele)?phone|fax|` +
    String.raw`helpline|ce|pin|cert(?:ificate)?|date)\W*(?:no|nr|number|code|ref)?\W*$`,
  'i',
);
const GAS_NAME_AT_END = /(?:NG|LPG|gas|propane)$/i;

/** Returns everything in `text` that has the form of a GC number, whatever surrounds it. */
export function matchGcNumberFormat(text: string): GcNumberMatch[] {
  return Array.from(text.matchAll(GC_NUMBER_PATTERN), (match) => ({
    gcNumber: match.slice(1).join('-'),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}

/** Returns each distinct GC number in `text` as NN-NNN-NN, in order of appearance. */
export function findGcNumbers(text: string): string[] {
  const matches = matchGcNumberFormat(text).filter((match) => !isOtherNumber(text, match));
  return uniq(matches.map((match) => match.gcNumber));
}

/** Returns the GC number in a typed field as NN-NNN-NN, or null unless `text` holds exactly one. */
export function parseGcNumber(text: string): string | null {
  return getSoleValue(findGcNumbers(text));
}

/** Whether the rest of its line shows that a match is an article, CE, phone or serial number, or part of one. */
function isOtherNumber(text: string, { startIndex, endIndex }: GcNumberMatch): boolean {
  const printedNumber = text.slice(startIndex, endIndex);
  const precedingText = text.slice(Math.max(0, startIndex - CONTEXT_LENGTH), startIndex);
  // Neighbouring GC numbers are masked, so that a list of them is not taken for one long number.
  const prefix = precedingText.slice(precedingText.lastIndexOf('\n') + 1).replace(GC_NUMBER_PATTERN, '#');
  const suffix = text.slice(endIndex, endIndex + CONTEXT_LENGTH).replace(GC_NUMBER_PATTERN, '#');

  if (OTHER_LABEL_AT_END.test(prefix)) return true;
  if (GC_LABEL.test(prefix)) return false;
  if (prefix.endsWith('+')) return true;

  const hasSeparators = /\D/.test(printedNumber);
  if (!hasSeparators && /[a-z]$/i.test(prefix) && !GAS_NAME_AT_END.test(prefix)) return true;
  const separatorsToOtherDigits = [/\b\d+\)?([ ./-])$/.exec(prefix)?.[1], /^([ ./-])\d+\b/.exec(suffix)?.[1]];
  return separatorsToOtherDigits.some(
    (separator) => separator !== undefined && (!hasSeparators || printedNumber.includes(separator)),
  );
}
