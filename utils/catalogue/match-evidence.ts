import { compact, range, uniq } from 'es-toolkit';
import type { BadgeReading } from '@/utils/badge/badge-fields';
import { parseSerialNumber } from '@/utils/manufacture-date/serial-number';
import { findGcNumbers, parseGcNumber } from './gc-number';
import { normalizeManufacturer } from './manufacturers';
import { BOILER_TYPES_BY_WORD } from './model-name-words';
import { findProductCodes } from './product-code';
import { tokenize } from './tokenize';

/** Text past these lengths, which no badge reaches, is ignored. */
const MAX_FIELD_LENGTH = 100;
const MAX_RAW_TEXT_LENGTH = 5000;

/** What a reading says about its boiler, in the forms that the catalogue is compared with. */
export interface MatchEvidence {
  manufacturer: string | null;
  nameTokens: string[];
  gcNumbers: string[];
  /** The GC numbers that differ from one that was read by one wrong or missing digit. */
  nearGcNumbers: string[];
  productCodes: string[];
  /** The year in the serial number. */
  buildYear: number | null;
}

function listNearGcNumbers(text: string): string[] {
  const digits = text.replace(/\D/g, '');
  if (digits.length !== 6 && digits.length !== 7) return [];
  const replacedDigitCount = digits.length - 6;
  const variants = range(7).flatMap((index) =>
    range(10).map((digit) => digits.slice(0, index) + digit + digits.slice(index + replacedDigitCount)),
  );
  return compact(variants.map(parseGcNumber));
}

/** Returns the first line that names a range, from that word on. */
function findNameTokens(rawText: string, rangeNames: string[]): string[] {
  const distinctiveNames = rangeNames.filter((name) => /^[a-z]{4}/.test(name) && !BOILER_TYPES_BY_WORD.has(name));
  for (const line of rawText.split('\n')) {
    const tokens = tokenize(line.slice(0, MAX_FIELD_LENGTH));
    const startIndex = tokens.findIndex((token, index) => {
      const text = token + (tokens[index + 1] ?? '');
      return distinctiveNames.some((name) => text.startsWith(name));
    });
    if (startIndex !== -1) return tokens.slice(startIndex);
  }
  return [];
}

function readField(value: string | null): string {
  return (value ?? '').trim().slice(0, MAX_FIELD_LENGTH);
}

/** `rawText` fills in for an empty field. `rangeNames` are the catalogue's, and show which line holds the name. */
export function collectMatchEvidence(reading: BadgeReading, rangeNames: string[]): MatchEvidence {
  const manufacturer = readField(reading.manufacturer);
  const model = readField(reading.model);
  const gcText = readField(reading.gcNumber);
  const serial = readField(reading.serial);
  const fieldGcNumbers = findGcNumbers(gcText);

  // A GC number that the text lacks is the engineer's correction, which the misread text must not contradict.
  const recognizedText = reading.rawText.slice(0, MAX_RAW_TEXT_LENGTH);
  const textGcNumbers = findGcNumbers(recognizedText);
  const rawText = fieldGcNumbers.every((gcNumber) => textGcNumbers.includes(gcNumber)) ? recognizedText : '';

  const gcNumbers = gcText ? fieldGcNumbers : textGcNumbers;
  const serialParts = parseSerialNumber(serial);
  const hasSerialProductCode = serialParts !== null && 'productCode' in serialParts;
  return {
    manufacturer: manufacturer ? normalizeManufacturer(manufacturer) : null,
    nameTokens: model ? tokenize(model) : findNameTokens(rawText, rangeNames),
    gcNumbers,
    nearGcNumbers: uniq((gcNumbers.length > 0 ? gcNumbers.slice(0, 4) : [gcText]).flatMap(listNearGcNumbers)),
    productCodes: [...findProductCodes(serial), ...(hasSerialProductCode ? [] : findProductCodes(rawText))],
    buildYear: serialParts && 'year' in serialParts ? serialParts.year : null,
  };
}
