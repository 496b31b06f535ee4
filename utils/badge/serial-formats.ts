import { repairDigits, repairLetters } from './ocr-text';

interface SerialFormat {
  /** Matched against text without spaces. */
  pattern: RegExp;
  formatGroups: (groups: string[]) => string;
}

const DIGIT = '[0-9OoIlSsB]';
const LETTER = '[A-Za-z0158]';

const SERIAL_FORMATS: SerialFormat[] = [
  // Worcester Bosch: factory, FD code, running number, product number.
  {
    pattern: new RegExp(`(?<!\\d)(${DIGIT}{4})[-.]?(${DIGIT}{3})[-.]?(${DIGIT}{6})[-.]?([78]${DIGIT}{9})(?!\\d)`),
    formatGroups: (groups) => repairDigits(groups.join('-')),
  },
  // The Vaillant group: 26 digits, N and a check digit.
  {
    pattern: new RegExp(`(2[1Il]${DIGIT}{24}[Nn]${DIGIT})`),
    formatGroups: (groups) => repairDigits(groups.join('')).toUpperCase(),
  },
  // Baxi, Potterton and Main: three letters, nine digits and a two-letter modification level.
  {
    pattern: new RegExp(`(?<!\\d)(?!\\d{3})(${LETTER}{3})(${DIGIT}{9})(?!\\d{2})(${LETTER}{2})(?![A-Za-z0-9])`),
    formatGroups: (groups) =>
      groups
        .map((group, index) => (index === 1 ? repairDigits(group) : repairLetters(group.replace(/l/g, 'I'))))
        .join('')
        .toUpperCase(),
  },
];

/** Returns a serial number in `text` whose layout is distinctive enough to need no label, repaired to that layout. */
export function findKnownFormatSerial(text: string): string | null {
  for (const { pattern, formatGroups } of SERIAL_FORMATS) {
    const match = pattern.exec(text) ?? pattern.exec(text.replace(/ /g, ''));
    if (match) return formatGroups(match.slice(1));
  }
  return null;
}
