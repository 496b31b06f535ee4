/** The badges of these makes can name the company that owns them. */
export const OWNER_BY_MANUFACTURER = new Map([
  ['Glow-worm', 'Vaillant'],
  ['Potterton', 'Baxi'],
  ['Main', 'Baxi'],
]);
