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

const MANUFACTURER_BY_KEY = new Map([
  ...COMMON_MANUFACTURERS.map((manufacturer) => [getManufacturerKey(manufacturer), manufacturer] as const),
  ['worcester', 'Worcester Bosch'],
  ['bosch', 'Worcester Bosch'],
]);

function getManufacturerKey(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** Returns the catalogue's spelling of a make. An unknown make is only trimmed. */
export function normalizeManufacturer(name: string): string {
  return MANUFACTURER_BY_KEY.get(getManufacturerKey(name)) ?? name.trim();
}
