import { compact } from 'es-toolkit';
import type { BoilerType, GasType } from './boiler-model';
import { BOILER_TYPES_BY_WORD, FILLER_WORDS, FUEL_BY_WORD } from './model-name-words';
import { joinAdjacentWords, tokenize } from './tokenize';

/** A row matches a term through any one of these. */
export interface SearchTerm {
  token: string;
  /** Prefixes of a searchText token, `token` among them. */
  prefixes: string[];
  fuel?: GasType;
  boilerTypes?: BoilerType[];
}

const WORD_BY_ABBREVIATION = new Map([
  ['wb', 'worcester'],
  ['gw', 'glowworm'],
  ['jnr', 'junior'],
  ['jr', 'junior'],
]);

const GC_LABEL = /\b(?:g\.? ?c\.?|gas council) ?(?:number|no|n)?[\s.:#-]*(?=4|$)/gi;
/** The start of a GC number, with or without separators: `47 3`, `47-311`, `4731192`. */
const GC_PREFIX = /(?<![a-z\d])(4[147](?:[^a-z\d+]{0,3}\d){0,5})(?!\d)/i;

function parseWords(text: string): SearchTerm[] {
  return tokenize(text).map((token, index, tokens) => ({
    token,
    prefixes: compact([token, ...joinAdjacentWords(tokens[index - 1], token), WORD_BY_ABBREVIATION.get(token)]),
    fuel: FUEL_BY_WORD.get(token),
    boilerTypes: BOILER_TYPES_BY_WORD.get(token),
  }));
}

/** `418` starts a GC number and is also a size, so each group of digits matches either way. */
function parseGcPrefix(text: string): SearchTerm[] {
  const tokens = tokenize(text);
  return tokens.map((token) => ({ token, prefixes: [`#${tokens.join('')}`, token] }));
}

/** Returns the terms that a row must all match, in the order typed. */
export function parseSearchQuery(query: string): SearchTerm[] {
  const terms = query
    .replace(GC_LABEL, ' ')
    .split(GC_PREFIX)
    .flatMap((part, index) => (index % 2 === 1 ? parseGcPrefix(part) : parseWords(part)));
  const significantTerms = terms.filter((term) => !FILLER_WORDS.has(term.token));
  return significantTerms.length > 0 ? significantTerms : terms;
}
