import Big from 'big.js';

/** UK meters show up to three decimal places. */
export const DECIMAL_PLACE_COUNTS = [3, 2, 1, 0];

export function hasDecimalPoint(reading: string): boolean {
  return /[.,]/.test(reading);
}

export function countDecimalPlaces(reading: string): number {
  return reading.trim().split(/[.,]/)[1]?.length ?? 0;
}

/** Returns the digits of `reading` with the point before the last `decimalPlaceCount` of them. */
export function placeDecimalPoint(reading: string, decimalPlaceCount: number): string {
  const digits = reading.replace(/\D/g, '').padStart(decimalPlaceCount + 1, '0');
  return decimalPlaceCount === 0
    ? digits
    : `${digits.slice(0, -decimalPlaceCount)}.${digits.slice(-decimalPlaceCount)}`;
}

/** More than any test passes through a meter, in m³ or ft³. */
const MAX_TEST_VOLUME = 20;

/** Places the point so that `endDigits` is just above `startReading`, or returns null when no position does. */
export function placeEndDecimalPoint(endDigits: string, startReading: string): string | null {
  const isJustAboveStart = (reading: string): boolean =>
    Big(reading).gte(startReading) && Big(reading).minus(startReading).lte(MAX_TEST_VOLUME);
  // Fewer decimal places than the start has would mean that a digit was missed.
  return (
    DECIMAL_PLACE_COUNTS.filter((count) => count >= countDecimalPlaces(startReading))
      .map((count) => placeDecimalPoint(endDigits, count))
      .find(isJustAboveStart) ?? null
  );
}
