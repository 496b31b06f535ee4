import { difference, uniq } from 'es-toolkit';
import type { BoilerModel } from './boiler-model';
import { COMMON_MANUFACTURERS } from './manufacturers';
import { isNumberToken, joinAdjacentWords, tokenize } from './tokenize';

const SORT_NUMBER_WIDTH = 6;

/** Derived from a model when it is stored, so that search and matching run inside SQLite. */
export interface SearchColumns {
  /** The tokens of the make and name in order, their other spellings, then `#` and the GC digits; each between spaces. */
  searchText: string;
  /** Orders common makes first, then names with their numbers by value: 9, 12, 100. */
  sortKey: string;
  /** The name's tokens without separators, for comparison with text whose spaces were dropped. */
  joinedName: string;
  /** The name's first word: `greenstar`, `duotec`. */
  rangeName: string;
}

/** `ecoTEC` also gives eco and tec. */
function splitAtCaseChanges(text: string): string[] {
  return tokenize(text.replace(/([a-z])([A-Z])/g, '$1 $2'));
}

export function getManufacturerRank(manufacturer: string): number {
  const index = COMMON_MANUFACTURERS.indexOf(manufacturer);
  return index === -1 ? COMMON_MANUFACTURERS.length : index;
}

export function buildSearchColumns({ manufacturer, model, gcNumber }: BoilerModel): SearchColumns {
  const nameTokens = tokenize(model);
  const tokens = [...tokenize(manufacturer), ...nameTokens];
  const otherSpellings = [
    ...splitAtCaseChanges(`${manufacturer} ${model}`),
    ...tokens.flatMap((token, index) => joinAdjacentWords(tokens[index - 1], token)),
  ];
  const gcTokens = gcNumber ? [`#${gcNumber.replaceAll('-', '')}`] : [];
  return {
    searchText: ` ${[...tokens, ...uniq(difference(otherSpellings, tokens)), ...gcTokens].join(' ')} `,
    sortKey: [String(getManufacturerRank(manufacturer)), ...tokens]
      .map((token) => (isNumberToken(token) ? token.padStart(SORT_NUMBER_WIDTH, '0') : token))
      .join(' '),
    joinedName: nameTokens.join(''),
    rangeName: tokenize(model.replace(/-(?=[a-z])/gi, ''))[0] ?? '',
  };
}
