import { range } from 'es-toolkit';
import type { BadgeReading } from '@/utils/badge/badge-fields';
import { findRangeManufacturer } from '@/utils/badge/boiler-ranges';
import { parseGasSetting } from '@/utils/badge/read-gas-setting';
import type { GasType } from '@/utils/catalogue/boiler-model';
import { findGcNumbers, matchGcNumberFormat } from '@/utils/catalogue/gc-number';
import { normalizeManufacturer } from '@/utils/catalogue/manufacturers';
import { WORD_BY_ABBREVIATION } from '@/utils/catalogue/model-name-words';
import { findProductCodes, getSerialProductCode } from '@/utils/catalogue/product-code';
import { VAILLANT_TYPE_CODE } from '@/utils/catalogue/type-codes';
import { parseSerialNumber } from '@/utils/manufacture-date/serial-number';
import { repairDigits } from '@/utils/ocr/ocr-text';

/** Text past these lengths, which no badge reaches, is ignored. */
const MAX_FIELD_LENGTH = 100;
const MAX_RAW_TEXT_LENGTH = 5000;

/** The end of a line, column or barcode field; a URL's slash; the label of a GC or serial number; a long number. */
const NAME_BOUNDARY = /[\n\t;|,:"=&?]| {2}|\/(?!\d\b)|\b(?:G\.?C|serial|s\/?n)\b|\d{5,}|4[147]\W\d{3}\W\d\d/i;

/** As in `L0GIC`. No name has a zero between two letters. */
const MISREAD_LETTER_O = /(?<=[a-z])0(?=[a-z])/gi;

/** What a reading says about its boiler, in the forms that the catalogue is compared with. */
export interface MatchEvidence {
  manufacturer: string | null;
  name: string | null;
  gcNumbers: string[];
  /** False when gcNumbers come from rawText. */
  hasGcField: boolean;
  /** The GC numbers that one wrong or missing digit turns into the one that was read. */
  nearGcNumbers: string[];
  productCodes: string[];
  gasType: GasType | null;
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
  return matchGcNumberFormat(variants.join(',')).map((match) => match.gcNumber);
}

/** Returns the first part of the text that names a known range and a size. */
function findName(rawText: string): string | null {
  const parts = rawText.split(NAME_BOUNDARY);
  return readField(parts.find((part) => /\d/.test(part) && findRangeManufacturer(part) !== null) ?? null);
}

function readField(value: string | null): string | null {
  return value?.trim().slice(0, MAX_FIELD_LENGTH) || null;
}

/** A GC number that the text lacks is the engineer's correction, which the misread text must not contradict. */
function readUncorrectedText({ rawText, gcNumber }: BadgeReading): string {
  const text = rawText.slice(0, MAX_RAW_TEXT_LENGTH);
  const [fieldGcNumber = ''] = findGcNumbers(readField(gcNumber) ?? '');
  return repairDigits(text).replace(/\D/g, '').includes(fieldGcNumber.replaceAll('-', '')) ? text : '';
}

/** `rawText` only fills in for what the fields leave out. */
export function collectMatchEvidence(reading: BadgeReading): MatchEvidence {
  const manufacturer = readField(reading.manufacturer);
  const model = readField(reading.model);
  const gcField = readField(reading.gcNumber);
  const serial = readField(reading.serial) ?? '';
  const rawText = readUncorrectedText(reading);

  const gcNumbers = findGcNumbers(gcField ?? rawText);
  const serialParts = parseSerialNumber(serial);
  const hasSerialProductCode = getSerialProductCode(serial) !== null;
  const isOnlyTypeCode = model?.search(VAILLANT_TYPE_CODE) === 0 && findRangeManufacturer(model) === null;
  const name = model === null || isOnlyTypeCode ? findName(rawText) : model;
  return {
    manufacturer:
      manufacturer && normalizeManufacturer(WORD_BY_ABBREVIATION.get(manufacturer.toLowerCase()) ?? manufacturer),
    name: name && name.replace(MISREAD_LETTER_O, 'O'),
    gcNumbers,
    hasGcField: gcField !== null,
    nearGcNumbers: listNearGcNumbers(gcNumbers[0] ?? gcField ?? ''),
    productCodes: [...findProductCodes(serial), ...(hasSerialProductCode ? [] : findProductCodes(rawText))],
    gasType: parseGasSetting(reading.rawText.slice(0, MAX_RAW_TEXT_LENGTH)),
    buildYear: serialParts && 'year' in serialParts ? serialParts.year : null,
  };
}
