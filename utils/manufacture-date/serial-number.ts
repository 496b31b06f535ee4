export type SerialNumberParts =
  | { layout: 'WORCESTER'; fdCode: string; productCode: string }
  | { layout: 'VAILLANT_GROUP'; year: number; week: number; productCode: string }
  | { layout: 'BAXI'; year: number; week: number };

/** Factory (4), FD code (3), running number (6), product number (10). */
const WORCESTER_PATTERN = /^\d{23}$/;
/** Prefix (2), year (2), week (2), article number (10), supplier (4), running number (6), a letter, check digit. */
const VAILLANT_GROUP_PATTERN = /^\d{16}[A-Z\d]{12}$/;
/** Prefix (3), year (2), week (2), running number (5), modification level (2). */
const BAXI_PATTERN = /^[A-Z][A-Z\d]{2}\d{9}[A-Z\d]{2}$/;

/** Returns the form in which two serial numbers are compared: upper-case letters and digits only. */
export function normalizeSerialNumber(serial: string): string {
  return serial.toUpperCase().replace(/[^A-Z\d]/g, '');
}

/** Splits a serial number by its layout alone, or returns null when it has none of the known layouts. */
export function parseSerialNumber(serial: string): SerialNumberParts | null {
  const text = normalizeSerialNumber(serial);
  if (WORCESTER_PATTERN.test(text)) {
    return { layout: 'WORCESTER', fdCode: text.slice(4, 7), productCode: text.slice(13) };
  }
  if (VAILLANT_GROUP_PATTERN.test(text)) {
    return { layout: 'VAILLANT_GROUP', ...parseYearAndWeek(text.slice(2, 6)), productCode: text.slice(6, 16) };
  }
  if (BAXI_PATTERN.test(text)) return { layout: 'BAXI', ...parseYearAndWeek(text.slice(3, 7)) };
  return null;
}

/** Returns the second group of a serial number with Worcester's 4-3-6-10 layout. */
export function getFdCodeFromSerial(serial: string | null): string | null {
  const parts = parseSerialNumber(serial ?? '');
  return parts?.layout === 'WORCESTER' ? parts.fdCode : null;
}

function parseYearAndWeek(digits: string): { year: number; week: number } {
  return { year: 2000 + Number(digits.slice(0, 2)), week: Number(digits.slice(2)) };
}
