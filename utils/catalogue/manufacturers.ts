/** The makes that engineers meet most, in the order that filters list them. */
export const COMMON_MANUFACTURERS = [
  'Worcester Bosch',
  'Vaillant',
  'Ideal',
  'Baxi',
  'Glow-worm',
  'Potterton',
  'Main',
  'Viessmann',
  'Alpha',
  'Vokera',
  'Ferroli',
  'Ariston',
  'Biasi',
  'Intergas',
  'ATAG',
];

/** Makes that sources spell in more than one way, or with a company suffix. */
const OTHER_MANUFACTURERS = [
  'Atlantic',
  'Coopra',
  'E.C.A.',
  'Eco Hometec',
  'Halstead',
  'Heatline',
  'Hermann',
  'Johnson & Starley',
  'Keston',
  'MHS',
  'Morco',
  'Navien',
  'Ravenheat',
  'Rinnai',
  'Saunier Duval',
  'Sile',
  'Sime',
];

/** Former and full company names. */
const ALIASES_BY_MANUFACTURER = {
  'British Gas': ['British / Scottish Gas', 'British Gas / Scottish Gas', 'Scottish Gas'],
  Buderus: ['Boulter Buderus', 'Nefit Buderus'],
  Chaffoteaux: ['Chaffoteaux et Maury', 'Chaffoteaux & Maury'],
  'De Dietrich': ['De Dietrich Thermique'],
  Elco: ['Elco Klockner Heiztechnik'],
  Fagor: ['Fagor Electrodomesticos S.Coop'],
  Fer: ['Fer Industrie'],
  Ideal: ['Caradon Ideal', 'Ideal Stelrad'],
  Lamborghini: ['Lamborghini Caloreclima'],
  Maxol: ['Burco Maxol'],
  Myson: ['Myson Combustion Products'],
  Potterton: ['Potterton International', 'Potterton Myson'],
  Remeha: ['Broag Remeha'],
  Thorn: ['Thorn EMI'],
  Vokera: ['Vokera by Riello', 'Claudio GR (Vokera)'],
  'Worcester Bosch': ['Worcester', 'Worcester Heat Systems', 'Bosch', 'Bosch Thermotechnology'],
};

/** The badges of these makes can name the company that owns them. */
export const OWNER_BY_MANUFACTURER = new Map([
  ['Glow-worm', 'Vaillant'],
  ['Potterton', 'Baxi'],
  ['Main', 'Baxi'],
]);

const IGNORED_WORD_PATTERN = /\b(and|boilers|bv|group|heating|limited|ltd|products|spa|srl|uk)\b/g;

const MANUFACTURER_BY_KEY = new Map([
  ...[...COMMON_MANUFACTURERS, ...OTHER_MANUFACTURERS].map((name) => [getManufacturerKey(name), name] as const),
  ...Object.entries(ALIASES_BY_MANUFACTURER).flatMap(([name, aliases]) =>
    [name, ...aliases].map((alias) => [getManufacturerKey(alias), name] as const),
  ),
]);

function getManufacturerKey(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_WORD_PATTERN, '')
    .replace(/[^a-z0-9]/g, '');
}

/** Returns the catalogue's spelling of a make. An unknown make is only trimmed. */
export function normalizeManufacturer(name: string): string {
  return MANUFACTURER_BY_KEY.get(getManufacturerKey(name)) ?? name.trim();
}

export function getManufacturerRank(manufacturer: string): number {
  const index = COMMON_MANUFACTURERS.indexOf(manufacturer);
  return index === -1 ? COMMON_MANUFACTURERS.length : index;
}
