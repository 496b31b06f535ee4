import { buildTolerantPattern } from '@/utils/ocr/ocr-text';

/** Range names that only one make uses. They identify the model's line, and the make when its logo is not text. */
const RANGE_NAMES_BY_MANUFACTURER = {
  'Worcester Bosch': ['Greenstar', 'Highflow'],
  Vaillant: ['ecoTEC', 'ecoFIT', 'ecoMAX', 'turboMAX', 'thermoCOMPACT'],
  Ideal: ['Logic', 'Vogue', 'Isar', 'Icos', 'Mexico', 'Independent', 'Esprit', 'Instinct'],
  Baxi: ['Duo-tec', 'EcoBlue', 'Megaflo', 'Neta-tec', 'Bermuda'],
  'Glow-worm': ['Flexicom', 'Ultracom', 'Betacom', 'Easicom', 'Ultimate', 'Micron', 'Hideaway'],
  Potterton: ['Promax', 'Suprima', 'Puma', 'Titanium', 'Kingfisher'],
  Main: ['Eco Elite'],
  Viessmann: ['Vitodens', 'Vitopend'],
  Alpha: ['InTec', 'E-Tec', 'Evoke'],
  Vokera: ['Mynute', 'Unica', 'Linea', 'Easi-Heat'],
  Ferroli: ['Modena', 'Optimax', 'Bluehelix', 'DOMIcompact', 'DOMIcondens'],
  Ariston: ['Clas ONE', 'Genus', 'microGenus', 'Alteas'],
  Biasi: ['Riva', 'Inovia', 'Garda'],
  Intergas: ['Xclusive', 'Xtreme'],
};

const RANGE_PATTERNS = Object.entries(RANGE_NAMES_BY_MANUFACTURER).map(([manufacturer, rangeNames]) => ({
  manufacturer,
  pattern: new RegExp(`(?<![a-z]|\\bin )(?:${rangeNames.map(buildTolerantPattern).join('|')})`, 'i'),
}));

/** Returns the make whose range `text` names. */
export function findRangeManufacturer(text: string): string | null {
  return RANGE_PATTERNS.find(({ pattern }) => pattern.test(text))?.manufacturer ?? null;
}
