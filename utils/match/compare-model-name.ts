import { difference, sumBy } from 'es-toolkit';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import { BOILER_TYPES_BY_WORD, FACT_WORDS, FUEL_BY_WORD, OPTIONAL_MARKS } from '@/utils/catalogue/model-name-words';
import { isNumberToken, isSimilarWord } from '@/utils/catalogue/tokenize';
import { alignNameTokens } from './align-name-tokens';

export interface NameComparison {
  /**
   * SAME: equal but for order, spacing and optional marks. PARTIAL: one name says more than the other.
   * DIFFERENT: the names contradict each other.
   */
  relation: 'SAME' | 'PARTIAL' | 'DIFFERENT';
  /** The fraction of both names that they have in common, from 0 to 1. */
  similarity: number;
  /** How many tokens of the name that was read the model does not account for. */
  unmatchedTokenCount: number;
  /** The names share more than a size, type or mark, which boilers of any make have. */
  hasSharedWord: boolean;
}

/** As in `C30`, `18s` and `C30P`. */
const FACT_WORD_BY_LETTER = new Map([
  ['c', 'combi'],
  ['s', 'system'],
  ['r', 'regular'],
  ['p', 'propane'],
]);

/** Each of `otherTokens` cancels one of `tokens`. */
function subtractTokens(tokens: string[], otherTokens: string[]): string[] {
  const remainingTokens = [...tokens];
  for (const otherToken of otherTokens) {
    const index = remainingTokens.findIndex((token) => isSimilarWord(token, otherToken));
    if (index !== -1) remainingTokens.splice(index, 1);
  }
  return remainingTokens;
}

function isDistinctiveWord(token: string): boolean {
  return token.length > 1 && !isNumberToken(token) && !FACT_WORDS.has(token) && !OPTIONAL_MARKS.has(token);
}

function getTokenWeight(token: string): number {
  if (FACT_WORDS.has(token)) return 0.2;
  return OPTIONAL_MARKS.has(token) || token.length === 1 ? 1 : 3;
}

/** Tells whether a token names a fuel or a boiler type that is false of the model. */
function contradictsFacts(token: string, { fuel, boilerType }: BoilerModel): boolean {
  const word = FACT_WORD_BY_LETTER.get(token) ?? token;
  const wordFuel = FUEL_BY_WORD.get(word);
  if (wordFuel) return fuel !== null && fuel !== wordFuel;
  return boilerType !== null && BOILER_TYPES_BY_WORD.get(word)?.includes(boilerType) === false;
}

/** The parameters are the tokens that only one of the two names has, without fuel and type words. */
function getRelation(readTokens: string[], catalogueTokens: string[]): NameComparison['relation'] {
  if (readTokens.length > 0 && catalogueTokens.length > 0) return 'DIFFERENT';
  // A further word on the badge, such as Plus or Max, names another range; letters and digits can be its type code.
  if (readTokens.some((token) => isDistinctiveWord(token) && token.length >= 3)) return 'DIFFERENT';
  return [...readTokens, ...catalogueTokens].every((token) => OPTIONAL_MARKS.has(token)) ? 'SAME' : 'PARTIAL';
}

/** Compares a name, as read from a badge or typed, with a catalogue model. */
export function compareModelName(readName: string, boilerModel: BoilerModel): NameComparison {
  const [readTokens, catalogueTokens] = alignNameTokens(readName, boilerModel);
  const extraTokens = subtractTokens(readTokens, catalogueTokens);
  const missingTokens = subtractTokens(catalogueTokens, readTokens);
  const isNamePart = (token: string): boolean => !FACT_WORDS.has(token);
  const totalWeight = sumBy([...readTokens, ...catalogueTokens], getTokenWeight);
  return {
    relation: extraTokens.some((token) => contradictsFacts(token, boilerModel))
      ? 'DIFFERENT'
      : getRelation(extraTokens.filter(isNamePart), missingTokens.filter(isNamePart)),
    similarity: totalWeight === 0 ? 0 : 1 - sumBy([...extraTokens, ...missingTokens], getTokenWeight) / totalWeight,
    unmatchedTokenCount: extraTokens.filter(isNamePart).length,
    hasSharedWord: difference(readTokens, extraTokens).some(isDistinctiveWord),
  };
}
