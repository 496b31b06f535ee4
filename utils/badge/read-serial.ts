import { compact, minBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { getSoleValue } from '@/utils/get-sole-value';
import { normalizeSerialNumber } from '@/utils/manufacture-date/serial-number';
import { repairDigits } from '@/utils/ocr/ocr-text';
import { parseBarcodePayload } from '@/utils/scan/parse-barcode-payload';
import { findValueCells, type BadgeCell } from './badge-cells';
import { findKnownFormatSerial, isDamagedKnownFormat } from './serial-formats';

const MIN_DIGIT_COUNT = 5;
/** More digits than any article, phone or EAN number has. */
const MIN_UNLABELLED_DIGIT_COUNT = 15;
const MAX_SERIAL_LENGTH = 40;
const MAX_PAYLOAD_COUNT = 10;
const MAX_PAYLOAD_LENGTH = 500;
/** The fraction of a barcode's characters that OCR may have misread or lost in the printed copy. */
const MAX_MISREAD_FRACTION = 0.4;

/** Prefers a barcode, which has error detection, but only one that is shown to hold the serial: others hold a URL. */
export function readSerial(cells: BadgeCell[], barcodePayloads: string[], manufacturer: string | null): string | null {
  const payloads = barcodePayloads.slice(0, MAX_PAYLOAD_COUNT).map((text) => text.slice(0, MAX_PAYLOAD_LENGTH).trim());
  const codes = payloads.flatMap(splitPayload);
  const [knownFormatCode] = compact(codes.map(findKnownFormatSerial));
  if (knownFormatCode) return knownFormatCode;

  const printedSerial = readPrintedSerial(cells);
  const [declaredCode] = compact(payloads.map(findDeclaredSerial));
  if (printedSerial === null) return declaredCode ?? findCaptionedCode(cells, codes);

  const code = declaredCode ?? findSimilarCode(codes, printedSerial);
  if (code === null) return isDamagedKnownFormat(printedSerial, manufacturer) ? null : printedSerial;
  // The printed form keeps the grouping that the engineer sees on the badge.
  return normalizeSerialNumber(code) === normalizeSerialNumber(printedSerial) ? printedSerial : code;
}

function readPrintedSerial(cells: BadgeCell[]): string | null {
  const labelledValues = findValueCells(cells, 'serial').map((cell) => cell.value);
  const unlabelledSerials = compact(findUnclaimedCells(cells).map((cell) => parseSerial(cell.value)));
  const [serial = null] = compact([
    ...labelledValues.map(findKnownFormatSerial),
    ...cells.map((cell) => findKnownFormatSerial(cell.text)),
    ...labelledValues.map(parseSerial),
    getSoleValue(
      unlabelledSerials.filter((text) => countDigits(text) >= MIN_UNLABELLED_DIGIT_COUNT && /\d{6}/.test(text)),
    ),
  ]);
  return serial;
}

function findUnclaimedCells(cells: BadgeCell[]): BadgeCell[] {
  const claimedCells = new Set([...findValueCells(cells, 'otherNumber'), ...findValueCells(cells, 'gcNumber')]);
  return cells.filter((cell) => cell.labelKind === null && !claimedCells.has(cell));
}

/** Takes the groups up to the first word, such as the next label. Only the first group may be all letters. */
function parseSerial(value: string): string | null {
  const groups = /^(?:[a-z]{1,4}\.? )?(?:[a-z/-]*\d[a-z\d/-]*(?: |\.(?=\d{3})|$|(?=[.,;|)])))+/i.exec(value)?.[0] ?? '';
  const serial = groups.replace('. ', ' ').trim();
  return isPlausibleSerial(serial) ? serial.replace(/(?<=\d)[OoIl](?=\d)/g, repairDigits).toUpperCase() : null;
}

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

function isPlausibleSerial(text: string): boolean {
  return text.length <= MAX_SERIAL_LENGTH && countDigits(text) >= MIN_DIGIT_COUNT && !/Hz|bar|kW/.test(text);
}

/** A payload may be the serial itself, or a URL or list that has it as one field. */
function splitPayload(payload: string): string[] {
  const fields = /^[a-z\d /-]+$/i.test(payload) ? [payload] : payload.split(/[^a-z\d -]/i);
  return fields.map((field) => field.trim()).filter(isPlausibleSerial);
}

/** Returns a field that the payload itself marks as the serial, as a GS1 string and a URL's `sn` parameter do. */
function findDeclaredSerial(payload: string): string | null {
  const { serial } = parseBarcodePayload(payload);
  return serial === payload ? null : serial;
}

function findSimilarCode(codes: string[], printedText: string): string | null {
  const getMisreadFraction = (code: string): number =>
    distance(normalizeSerialNumber(code), normalizeSerialNumber(printedText)) / normalizeSerialNumber(code).length;
  const code = minBy(codes, getMisreadFraction);
  return code !== undefined && getMisreadFraction(code) <= MAX_MISREAD_FRACTION ? code : null;
}

/** A code that is also printed without a label is the serial, unless it is as long as a GC, article or EAN number. */
function findCaptionedCode(cells: BadgeCell[], codes: string[]): string | null {
  const serialCodes = codes.filter((code) => !/^(?:\d{7}|\d{10}|\d{13,14})$/.test(normalizeSerialNumber(code)));
  const captions = compact(findUnclaimedCells(cells).map((cell) => parseSerial(cell.value)));
  return getSoleValue(compact(captions.map((caption) => findSimilarCode(serialCodes, caption))));
}
