import { compact, uniq } from 'es-toolkit';
import { normalizeSerialNumber, parseSerialNumber } from '@/utils/manufacture-date/serial-number';
import { parseGs1Elements } from './gs1';

const GTIN_LENGTH = 14;
/** A shorter word on a badge is a rating, a size or a year. */
const MIN_PRODUCT_CODE_LENGTH = 5;

/** A word between spaces or URL delimiters: `7733600373`, `7-733-600-373`, `3.033117`. */
const WORD = /[A-Za-z\d][A-Za-z\d._-]*/g;
/** Digits in groups: `7 733 600 373`, `5140 860 002553 7733600373`. */
const SPACED_NUMBER = /\d+(?: \d+)*/g;

/** EAN-8, UPC-A, EAN-13 and GTIN-14 are one number with more or fewer leading zeros, and iOS drops an EAN-13's. */
export function normalizeProductCode(code: string): string {
  const characters = normalizeSerialNumber(code);
  return /^(\d{8}|\d{12,13})$/.test(characters) ? characters.padStart(GTIN_LENGTH, '0') : characters;
}

export function getSerialProductCode(serial: string): string | null {
  const parts = parseSerialNumber(serial);
  return parts && 'productCode' in parts ? parts.productCode : null;
}

/** True when `serial` holds a product number, and a model's known `productCodes` lack it. */
export function isOtherProductSerial(serial: string, productCodes: string[]): boolean {
  const code = getSerialProductCode(serial);
  return code !== null && productCodes.length > 0 && !productCodes.map(normalizeProductCode).includes(code);
}

/**
 * Returns every part of `text` that could be a product code, normalised; only a look-up tells which is one.
 * A code is a whole word or number, or a field of a serial number or GS1 string, and never an arbitrary substring.
 */
export function findProductCodes(text: string): string[] {
  const gs1 = parseGs1Elements(text);
  const parts = gs1
    ? compact([gs1.gtin, gs1.productNumber, gs1.serial])
    : [text, ...(text.match(WORD) ?? []), ...(text.match(SPACED_NUMBER) ?? [])];
  const codes = parts.map((part) => normalizeProductCode(getSerialProductCode(part) ?? part));
  return uniq(codes.filter((code) => code.length >= MIN_PRODUCT_CODE_LENGTH));
}
