import { normalizeManufacturer } from './manufacturers';

/** Baxi owns Potterton and Main, and holds their manuals. */
const BAXI_LITERATURE_URL = 'https://www.baxi.co.uk/professional/help-and-advice/literature-library';

const LITERATURE_URL_BY_MANUFACTURER = new Map([
  ['Alpha', 'https://www.alpha-innovation.co.uk/brochures-and-manuals/instruction-and-user-manuals'],
  ['Baxi', BAXI_LITERATURE_URL],
  ['Ferroli', 'https://www.ferroli.com/uk/installers/toolbox/documentation'],
  ['Glow-worm', 'https://glow-worm.co.uk/homeowner/repairs-and-servicing/literature/'],
  ['Ideal', 'https://idealheating.com/tech-hub/literature'],
  ['Keston', 'https://keston.co.uk/product-literature'],
  ['Main', BAXI_LITERATURE_URL],
  ['Morco', 'https://morcoproducts.co.uk/manuals/'],
  ['Potterton', BAXI_LITERATURE_URL],
  ['Vaillant', 'https://professional.vaillant.co.uk/for-installers/literature-finder/'],
  ['Viessmann', 'https://www.viessmann.co.uk/en/support/manuals.html'],
  ['Vokera', 'https://www.vokera.co.uk/trade-professionals/manuals-literature/'],
  ['Worcester Bosch', 'https://www.worcester-bosch.co.uk/professional/support/literature'],
]);

/** Returns the manuals page on the manufacturer's own site, or null when none is known. */
export function getLiteratureUrl(manufacturer: string): string | null {
  return LITERATURE_URL_BY_MANUFACTURER.get(normalizeManufacturer(manufacturer)) ?? null;
}
