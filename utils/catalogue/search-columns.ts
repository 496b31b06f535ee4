import { difference, uniq } from 'es-toolkit';
import type { BoilerModel } from './boiler-model';
import { getManufacturerRank } from './manufacturers';
import { normalizeProductCode } from './product-code';
import { isNumberToken, joinAdjacentWords, tokenizeText } from './tokenize';

const SORT_NUMBER_WIDTH = 6;

/** Derived from a model when it is stored, so that search and matching run inside SQLite. */
export interface SearchColumns {
  /** The tokens of the make and name in order, their other spellings, then the model's codes; each between spaces. */
  searchText: string;
  /** Orders common makes first, then names with their numbers by value (9, 12, 100), then LPG after natural gas. */
  sortKey: string;
  /** The name's tokens without separators, for comparison with text whose spaces were dropped. */
  joinedName: string;
  /** The name's first word: `greenstar`, `duotec`. */
  rangeName: string;
}

/** `ecoTEC` also gives eco and tec. */
function splitAtCaseChanges(text: string): string[] {
  return tokenizeText(text.replace(/([a-z])([A-Z])/g, '$1 $2'));
}

/** Baxi and Vaillant join a series to a size: a 624 is a 600 of 24 kW. A Vitodens 050 is also a 50. */
function listOtherNumberForms(token: string, manufacturer: string): string[] {
  if (!/^\d{3}$/.test(token)) return [];
  return ['Baxi', 'Vaillant'].includes(manufacturer) ? [`${token[0]}00`, token.slice(1)] : [String(Number(token))];
}

/** The marks keep a code from matching a size: no token of a query starts with one. */
export function formatGcToken(gcNumber: string): string {
  return `#${gcNumber.replace(/\D/g, '')}`;
}

export function formatProductCodeToken(normalizedCode: string): string {
  return `@${normalizedCode}`;
}

export function buildSearchColumns({ manufacturer, model, gcNumber, barcodeCodes, fuel }: BoilerModel): SearchColumns {
  const nameTokens = tokenizeText(model);
  const tokens = [...tokenizeText(manufacturer), ...nameTokens];
  const otherSpellings = [
    ...splitAtCaseChanges(`${manufacturer} ${model}`),
    ...tokens.flatMap((token, index) => joinAdjacentWords(tokens[index - 1], token)),
    ...nameTokens.flatMap((token) => listOtherNumberForms(token, manufacturer)),
  ];
  const codeTokens = [
    ...(gcNumber ? [formatGcToken(gcNumber)] : []),
    ...barcodeCodes.map(normalizeProductCode).map(formatProductCodeToken),
  ];
  return {
    searchText: ` ${[...tokens, ...uniq(difference(otherSpellings, tokens)), ...codeTokens].join(' ')} `,
    sortKey: [String(getManufacturerRank(manufacturer)), ...tokens, ...(fuel === 'LPG' ? ['0'] : [])]
      .map((token) => (isNumberToken(token) ? token.padStart(SORT_NUMBER_WIDTH, '0') : token))
      .join(' '),
    joinedName: nameTokens.join(''),
    rangeName: tokenizeText(model.replace(/-(?=[a-z])/gi, ''))[0] ?? '',
  };
}
