import type { BadgeReading } from '@/utils/badge/badge-fields';
import { parseGcNumber } from '@/utils/catalogue/gc-number';
import { parseGs1Elements } from '@/utils/catalogue/gs1';
import { COMMON_MANUFACTURERS, normalizeManufacturer } from '@/utils/catalogue/manufacturers';
import { joinAdjacentWords, tokenizeText } from '@/utils/catalogue/tokenize';
import { parseSerialNumber } from '@/utils/manufacture-date/serial-number';

const URL_HOST = /^https?:\/\/([^/?#]*)/i;
const WORD = /[A-Za-z\d][A-Za-z\d-]*/g;
/** `?sn=AB123456`, `/serial/AB123456`, `Serial No: AB123456` */
const LABELLED_SERIAL = /\b(?:s\/?n|serial(?:[ _-]?(?:number|no|nr))?)[\s.:=/"]{1,4}([A-Z\d-]{6,40})(?![A-Z\d-])/i;
const PLAIN_SERIAL = /^(?=.*\d{5})[A-Z\d][A-Z\d -]{7,39}$/;
/** A maker's 10-digit product number or a GTIN names a model, not a unit. */
const PRODUCT_NUMBER = /^(\d{10}|\d{12,14})$/;

function decodePercentEscapes(url: string): string {
  return url.replace(/%([\da-f]{2})/gi, (_escape, hex: string) => String.fromCharCode(parseInt(hex, 16)));
}

/** Seven digits inside a longer code, such as `AB4731192CD` or `12-47-311-92`, are not a GC number. */
function findGcNumber(text: string): string | null {
  const isLongerCode = (word: string): boolean => word.replace(/^gc(no)?|-/gi, '').length > 7;
  return parseGcNumber(text.replace(WORD, (word) => (isLongerCode(word) ? ';' : word)));
}

function findSerial(text: string): string | null {
  const labelledSerial = LABELLED_SERIAL.exec(text)?.[1];
  const serial = labelledSerial ?? text.match(WORD)?.find((word) => parseSerialNumber(word) !== null);
  if (serial) return serial;
  const isProductNumber = PRODUCT_NUMBER.test(text.replace(/[ -]/g, ''));
  return PLAIN_SERIAL.test(text) && !isProductNumber && findGcNumber(text) === null ? text : null;
}

function findManufacturer(text: string): string | null {
  const tokens = tokenizeText(text);
  const words = tokens.flatMap((token, index) => [token, ...joinAdjacentWords(tokens[index - 1], token)]);
  return words.map(normalizeManufacturer).find((name) => COMMON_MANUFACTURERS.includes(name)) ?? null;
}

/** Returns the fields that a barcode or QR code shows. Product codes stay in rawText, where matchBoiler finds them. */
export function parseBarcodePayload(payload: string): BadgeReading {
  const trimmedPayload = payload.trim();
  const host = URL_HOST.exec(trimmedPayload)?.[1];
  const text = host === undefined ? trimmedPayload : decodePercentEscapes(trimmedPayload);
  const gs1 = parseGs1Elements(text);
  const serial = gs1 ? gs1.serial : findSerial(text);
  const isWorcester = parseSerialNumber(serial ?? '')?.layout === 'WORCESTER';
  return {
    // Only a URL's host names a make: its path can hold a word such as "main".
    manufacturer: isWorcester ? 'Worcester Bosch' : findManufacturer(host ?? text),
    model: null,
    gcNumber: findGcNumber(gs1 ? (gs1.productNumber ?? '') : text.replace(serial ?? '', ';')),
    serial,
    fdCode: null,
    rawText: payload,
  };
}
