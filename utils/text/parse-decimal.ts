const DECIMAL_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
/** Longer than any meter's display. */
export const MAX_DECIMAL_LENGTH = 16;

/**
 * Returns typed digits as decimal text with a point and no leading zeros, keeping its decimal places:
 * "00048,100" gives "48.100". Returns null for anything else, including a sign or an exponent.
 */
export function parseDecimal(typedText: string): string | null {
  const text = typedText.trim();
  const match = text.length <= MAX_DECIMAL_LENGTH ? DECIMAL_PATTERN.exec(text) : null;
  const [, integerDigits = '', fractionDigits = ''] = match ?? [];
  if (integerDigits === '' && fractionDigits === '') return null;

  const integerPart = integerDigits.replace(/^0+/, '') || '0';
  return fractionDigits === '' ? integerPart : `${integerPart}.${fractionDigits}`;
}
