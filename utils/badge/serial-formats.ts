import { normalizeSerialNumber } from '@/utils/manufacture-date/serial-number';
import { repairDigits, repairLetters } from '@/utils/ocr/ocr-text';

interface SerialFormat {
  manufacturers: string[];
  pattern: RegExp;
  /** Matches the letters and digits of a serial that began in this format, but has lost or gained some. */
  damagedPattern: RegExp;
  formatGroups: (groups: string[]) => string;
}

const DIGIT = '[0-9OoIlSsB]';
const LETTER = '[A-Za-z0158]';

const SERIAL_FORMATS: SerialFormat[] = [
  // Factory, FD code, running number, product number.
  {
    manufacturers: ['Worcester Bosch'],
    damagedPattern: /^(?:\d{9,19}|\w{21,})$/,
    pattern: new RegExp(`(?<!\\d)(${DIGIT}{4})[-.]?(${DIGIT}{3})[-.]?(${DIGIT}{6})[-.]?([78]${DIGIT}{9})(?!\\d)`),
    formatGroups: (groups) => repairDigits(groups.join('-')),
  },
  // 26 digits, N and a check digit.
  {
    manufacturers: ['Vaillant', 'Glow-worm'],
    damagedPattern: /^(?!\w{28}$)21\d{8}/,
    pattern: new RegExp(`(2[1Il]${DIGIT}{24}[Nn]${DIGIT})`),
    formatGroups: (groups) => repairDigits(groups.join('')).toUpperCase(),
  },
  // Three letters, nine digits and a two-letter modification level.
  {
    manufacturers: ['Baxi', 'Potterton', 'Main'],
    damagedPattern: /^(?:[A-Z]{3}\d{5,9}[A-Z]?|[A-Z]{0,3}\d{5,8}[A-Z]{2}|[A-Z]{0,2}\d{9}[A-Z]{2})$/,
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

export function isDamagedKnownFormat(serial: string, manufacturer: string | null): boolean {
  const format = SERIAL_FORMATS.find(({ manufacturers }) => manufacturers.includes(manufacturer ?? ''));
  return (
    format !== undefined && !format.pattern.test(serial) && format.damagedPattern.test(normalizeSerialNumber(serial))
  );
}
