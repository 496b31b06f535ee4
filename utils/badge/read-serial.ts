import { compact, minBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { findValueCells, type BadgeCell } from './badge-cells';
import { compactText, repairDigits } from './ocr-text';
import { findKnownFormatSerial } from './serial-formats';

const MIN_DIGIT_COUNT = 5;
const MAX_SERIAL_LENGTH = 40;
const MAX_PAYLOAD_COUNT = 10;
const MAX_PAYLOAD_LENGTH = 500;
/** The share of a barcode's characters that OCR may have misread or lost in the printed copy. */
const MAX_MISREAD_SHARE = 0.4;

/** Prefers a barcode, which has error detection, but only one that the print or its own layout shows to be the serial. */
export function readSerial(cells: BadgeCell[], barcodePayloads: string[]): string | null {
  const codes = barcodePayloads.slice(0, MAX_PAYLOAD_COUNT).flatMap(splitPayload);
  const [knownFormatCode] = compact(codes.map(findKnownFormatSerial));
  if (knownFormatCode) return knownFormatCode;

  const printedSerial = readPrintedSerial(cells);
  if (printedSerial === null) return findCaptionedCode(cells, codes);
  const code = findSimilarCode(codes, printedSerial);
  // The printed form keeps the grouping that the engineer sees on the badge.
  return code === null || compactText(code) === compactText(printedSerial) ? printedSerial : code;
}

function readPrintedSerial(cells: BadgeCell[]): string | null {
  const labelledValues = findValueCells(cells, 'serial').map((cell) => cell.value);
  const [serial] = compact([
    ...labelledValues.map(findKnownFormatSerial),
    ...cells.filter((cell) => cell.labelKind !== 'otherNumber').map((cell) => findKnownFormatSerial(cell.text)),
    ...labelledValues.map(parseLabelledSerial),
  ]);
  return serial ?? null;
}

/** Takes the groups up to the first word, such as the next label. Only the first group may be all letters. */
function parseLabelledSerial(value: string): string | null {
  const serial = /^(?:[a-z]{1,4} )?(?:[a-z/-]*\d[a-z\d/-]*(?: |$|(?=[.,;|])))+/i.exec(value)?.[0].trim() ?? '';
  if (!isPlausibleSerial(serial)) return null;
  return serial.replace(/(?<=\d)[OoIl](?=\d)/g, repairDigits).toUpperCase();
}

function isPlausibleSerial(text: string): boolean {
  return (
    text.length <= MAX_SERIAL_LENGTH && text.replace(/\D/g, '').length >= MIN_DIGIT_COUNT && !/Hz|bar|kW/.test(text)
  );
}

/** A payload may be the serial itself, or a URL or GS1 string that has it as one field. */
function splitPayload(payload: string): string[] {
  const text = payload.slice(0, MAX_PAYLOAD_LENGTH);
  const fields = /^[a-z\d /-]+$/i.test(text) ? [text] : text.split(/\(\d{2,4}\)|[^a-z\d -]/i);
  return fields.map((field) => field.trim()).filter(isPlausibleSerial);
}

function findSimilarCode(codes: string[], printedText: string): string | null {
  const getMisreadShare = (code: string): number =>
    distance(compactText(code), compactText(printedText)) / compactText(code).length;
  const code = minBy(codes, getMisreadShare);
  return code !== undefined && getMisreadShare(code) <= MAX_MISREAD_SHARE ? code : null;
}

/** A code that is also printed, under no other label, is the serial unless it has the length of a product's code. */
function findCaptionedCode(cells: BadgeCell[], codes: string[]): string | null {
  const serialCodes = codes.filter((code) => !/^(?:\d{7}|\d{10}|\d{13,14})$/.test(compactText(code)));
  const claimedCells = [...findValueCells(cells, 'otherNumber'), ...findValueCells(cells, 'model')];
  const captionCells = cells.filter((cell) => !claimedCells.includes(cell) && !cell.value.includes(':'));
  return compact(captionCells.map((cell) => findSimilarCode(serialCodes, cell.value)))[0] ?? null;
}
