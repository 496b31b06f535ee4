import { maxBy, sumBy } from 'es-toolkit';
import type { BoilerModel } from './boiler-model';
import { BOILER_TYPES_BY_WORD, FILLER_WORDS, FUEL_BY_WORD, OPTIONAL_MARKS } from './model-name-words';
import { isNumberToken, isSimilarWord, tokenize } from './tokenize';

export interface NameComparison {
  /**
   * SAME: equal but for order, spacing and optional marks. PARTIAL: one name says more than the other.
   * DIFFERENT: the names contradict each other.
   */
  relation: 'SAME' | 'PARTIAL' | 'DIFFERENT';
  /** The share of both names that they have in common, from 0 to 1. */
  similarity: number;
}

const DESCRIPTIVE_WORDS = new Set([...FILLER_WORDS, ...FUEL_BY_WORD.keys(), ...BOILER_TYPES_BY_WORD.keys()]);
const KNOWN_WORDS = [...DESCRIPTIVE_WORDS, ...OPTIONAL_MARKS];

/** Restores dropped spaces: `logiccombi` is logic combi and `124` is 1 24, when `vocabulary` has those tokens. */
function splitJoinedToken(token: string, vocabulary: string[]): string[] {
  const head = maxBy(
    vocabulary.filter((word) => token.startsWith(word)),
    (word) => word.length,
  );
  if (token.length < 3 || head === undefined || head === token) return [token];
  const tail = splitJoinedToken(token.slice(head.length), vocabulary);
  return head.length >= 5 || tail.every((word) => vocabulary.includes(word)) ? [head, ...tail] : [token];
}

/** Each of `otherTokens` cancels one of `tokens`. */
function subtractTokens(tokens: string[], otherTokens: string[]): string[] {
  const remainingTokens = [...tokens];
  for (const otherToken of otherTokens) {
    const index = remainingTokens.findIndex((token) => isSimilarWord(token, otherToken));
    if (index !== -1) remainingTokens.splice(index, 1);
  }
  return remainingTokens;
}

function getTokenWeight(token: string): number {
  if (DESCRIPTIVE_WORDS.has(token) || OPTIONAL_MARKS.has(token)) return 0.5;
  return token.length === 1 ? 1 : 3;
}

/** Tells whether a fuel or type word that the model's name lacks is false of the model. */
function contradictsFacts(word: string, { fuel, boilerType }: BoilerModel): boolean {
  const wordFuel = FUEL_BY_WORD.get(word);
  if (wordFuel) return fuel !== null && fuel !== wordFuel;
  return boilerType !== null && BOILER_TYPES_BY_WORD.get(word)?.includes(boilerType) === false;
}

function getRelation(readOnly: string[], catalogueOnly: string[], model: BoilerModel): NameComparison['relation'] {
  if (readOnly.some((token) => contradictsFacts(token, model))) return 'DIFFERENT';

  const isNamePart = (token: string): boolean => !DESCRIPTIVE_WORDS.has(token);
  if (readOnly.some(isNamePart) && catalogueOnly.some(isNamePart)) return 'DIFFERENT';

  const isRequired = (token: string): boolean => isNamePart(token) && !OPTIONAL_MARKS.has(token);
  // A further word on the badge, such as Plus or Max, names another range; letters and digits are its type code.
  if (readOnly.some((token) => isRequired(token) && !isNumberToken(token) && token.length >= 3)) return 'DIFFERENT';
  return [...readOnly, ...catalogueOnly].some(isRequired) ? 'PARTIAL' : 'SAME';
}

/** Compares the tokens of a name, as read from a badge or typed, with a catalogue model. */
export function compareModelName(nameTokens: string[], boilerModel: BoilerModel): NameComparison {
  const makeTokens = tokenize(boilerModel.manufacturer);
  const splitTokens = (tokens: string[], otherTokens: string[]): string[] =>
    tokens
      .flatMap((token) => splitJoinedToken(token, [...otherTokens, ...makeTokens, ...KNOWN_WORDS]))
      .filter((token) => !makeTokens.includes(token) && !FILLER_WORDS.has(token));

  const modelTokens = tokenize(boilerModel.model);
  const readTokens = splitTokens(nameTokens, modelTokens);
  const catalogueTokens = splitTokens(modelTokens, readTokens);
  const readOnly = subtractTokens(readTokens, catalogueTokens);
  const catalogueOnly = subtractTokens(catalogueTokens, readTokens);
  const totalWeight = sumBy([...readTokens, ...catalogueTokens], getTokenWeight);
  return {
    relation: getRelation(readOnly, catalogueOnly, boilerModel),
    similarity: totalWeight === 0 ? 0 : 1 - sumBy([...readOnly, ...catalogueOnly], getTokenWeight) / totalWeight,
  };
}
