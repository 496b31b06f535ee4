const SEPARATOR = String.raw`[\s./\-\u2010-\u2015\u2212]{0,3}`;
const GC_NUMBER_PATTERN = new RegExp(String.raw`(?<!\d)(4[147])${SEPARATOR}(\d{3})${SEPARATOR}(\d{2})(?!\d)`, 'g');

/** Returns each distinct GC number in `text` as NN-NNN-NN, in order of appearance. */
export function findGcNumbers(text: string): string[] {
  const gcNumbers = Array.from(text.matchAll(GC_NUMBER_PATTERN), (match) => match.slice(1).join('-'));
  return [...new Set(gcNumbers)];
}

/** Returns the GC number in a typed field as NN-NNN-NN, or null unless `text` holds exactly one. */
export function parseGcNumber(text: string): string | null {
  const [gcNumber, ...otherGcNumbers] = findGcNumbers(text);
  return gcNumber !== undefined && otherGcNumbers.length === 0 ? gcNumber : null;
}
