import { compact, groupBy, mapValues, once } from 'es-toolkit';
import { getSeedCatalogue } from '@/utils/catalogue/seed-catalogue';
import { isNumberToken, tokenizeText } from '@/utils/catalogue/tokenize';

// What the bundled catalogue shows about how each make numbers and names its boilers. It identifies a value whose
// label is missing or unfamiliar, also on models that the catalogue lacks. It never changes a value.

const getConventionsByManufacturer = once(() =>
  mapValues(
    groupBy(getSeedCatalogue().boilerModels, ({ manufacturer }) => manufacturer),
    (boilerModels) => ({
      gcSeries: new Set(compact(boilerModels.map(({ gcNumber }) => gcNumber)).map(getGcSeries)),
      nameTokens: new Set(tokenizeText(boilerModels.map(({ model }) => model).join(' '))),
    }),
  ),
);

/** The first five digits of a GC number give the kind of appliance and its maker. */
export function getGcSeries(gcNumber: string): string {
  return gcNumber.slice(0, 'NN-NNN'.length);
}

export function listGcSeries(manufacturer: string | null): string[] {
  return [...(getConventionsByManufacturer()[manufacturer ?? '']?.gcSeries ?? [])];
}

/** Whether `name` has words, and the make uses every one of them in its model names. */
export function hasOnlyModelWords(name: string, manufacturer: string | null): boolean {
  const nameTokens = getConventionsByManufacturer()[manufacturer ?? '']?.nameTokens;
  const words = tokenizeText(name).filter((token) => !isNumberToken(token) && token !== 'kw');
  return words.join('').length > 1 && words.every((word) => nameTokens?.has(word));
}
