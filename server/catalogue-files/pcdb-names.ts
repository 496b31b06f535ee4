import { normalizeManufacturer } from '@/utils/catalogue/manufacturers';

interface PcdbNameFields {
  brand: string;
  modelName: string;
  qualifier: string;
}

/** Under a parent company's brand, the model name starts with the make. */
const MANUFACTURERS_BY_PARENT_BRAND = new Map([
  ['Baxi Potterton', ['Baxi', 'Potterton']],
  ['Boulter', ['Buderus']],
  ['Hepworth Heating', ['Halstead']],
]);

/** These brands are ranges, so the brand is the start of the model name. */
const MANUFACTURER_BY_RANGE_BRAND = new Map([
  ['Evo', 'Ideal'],
  ['i', 'Ideal'],
  ['i-mini', 'Ideal'],
  ['Optia', 'Ideal'],
]);

/** Returns the catalogue's make and model for PCDB name fields, which can repeat each other. */
export function getPcdbNames({ brand, modelName, qualifier }: PcdbNameFields): { manufacturer: string; model: string } {
  const name = joinQualifier(modelName, qualifier);
  const rangeManufacturer = MANUFACTURER_BY_RANGE_BRAND.get(brand);
  if (rangeManufacturer) return { manufacturer: rangeManufacturer, model: `${brand} ${name}` };

  const manufacturer =
    MANUFACTURERS_BY_PARENT_BRAND.get(brand)?.find((subsidiary) => name.startsWith(subsidiary)) ??
    normalizeManufacturer(brand);
  return { manufacturer, model: removePrefix(removePrefix(name, manufacturer), brand) };
}

function joinQualifier(modelName: string, qualifier: string): string {
  if (containsTokens(modelName, qualifier)) return modelName;
  if (containsTokens(qualifier, modelName)) return qualifier;
  return `${modelName} ${qualifier}`;
}

/** Compares whole words and numbers, so "HE 19" contains "HE19" and "Classic 240" contains neither "C" nor "24". */
function containsTokens(text: string, part: string): boolean {
  return delimitTokens(text).includes(delimitTokens(part));
}

function delimitTokens(text: string): string {
  const tokens = text.toLowerCase().match(/\p{L}+|\d+|\+/gu) ?? [];
  return tokens.map((token) => `<${token}>`).join('');
}

function removePrefix(name: string, prefix: string): string {
  return name.toLowerCase().startsWith(`${prefix.toLowerCase()} `) ? name.slice(prefix.length + 1) : name;
}
