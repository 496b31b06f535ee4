const DIGIT_BY_LETTER: Record<string, string> = { O: '0', o: '0', I: '1', l: '1', S: '5', s: '5', B: '8' };
const LETTER_BY_DIGIT: Record<string, string> = { 0: 'O', 1: 'I', 5: 'S', 8: 'B' };
const LOOKALIKES_BY_LETTER: Record<string, string> = {
  o: '[o0]',
  i: '[il1]',
  l: '[il1]',
  s: '[s5]',
  b: '[b8]',
  g: '[g6]',
};

/** With one letter wrong, a shorter word would match too many others. */
const MIN_LENGTH_FOR_MISREAD_LETTER = 7;

/** Reduces recognised text to printable ASCII and the degree sign, with single spaces and no dot leaders. */
export function normalizeOcrText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\.{2,}/g, ' ')
    .replace(/[^!-~°]+/g, ' ')
    .replace(/°+/g, '°')
    .trim();
}

/** For text whose format demands digits. Keeps the length. */
export function repairDigits(text: string): string {
  return text.replace(/[a-z]/gi, (letter) => DIGIT_BY_LETTER[letter] ?? letter);
}

/** For text whose format demands letters. Keeps the length. */
export function repairLetters(text: string): string {
  return text.replace(/\d/g, (digit) => LETTER_BY_DIGIT[digit] ?? digit);
}

/**
 * Returns the source of a case-insensitive pattern for `phrase` as OCR may read it: with look-alike characters,
 * with or without its spaces and, in a long phrase, with one letter before the last wrong or missing.
 */
export function buildTolerantPattern(phrase: string): string {
  const parts = Array.from(phrase.toLowerCase(), (character) =>
    /[ -]/.test(character) ? '[ .-]{0,2}' : (LOOKALIKES_BY_LETTER[character] ?? character),
  );
  if (phrase.replace(/[ -]/g, '').length < MIN_LENGTH_FOR_MISREAD_LETTER) return parts.join('');
  const variants = parts
    .slice(0, -1)
    .map((_, index) => [...parts.slice(0, index), '\\S?', ...parts.slice(index + 1)].join(''));
  return `(?:${variants.join('|')})`;
}
