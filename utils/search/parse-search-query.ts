import { compact } from 'es-toolkit';
import type { BoilerType, GasType } from '@/utils/catalogue/boiler-model';
import {
  BOILER_TYPES_BY_WORD,
  FACT_WORDS,
  FILLER_WORDS,
  FUEL_BY_WORD,
  OPTIONAL_MARKS,
  WORD_BY_ABBREVIATION,
} from '@/utils/catalogue/model-name-words';
import { formatGcToken } from '@/utils/catalogue/search-columns';
import { joinAdjacentWords, tokenizeText } from '@/utils/catalogue/tokenize';
import { expandTypeCodes, VAILLANT_TYPE_CODE } from '@/utils/catalogue/type-codes';

/** A row matches a term through any one of these. */
export interface SearchTerm {
  token: string;
  /** Prefixes of a searchText token, `token` among them. */
  prefixes: string[];
  fuel?: GasType;
  boilerTypes?: BoilerType[];
}

const WORDS_OUTSIDE_NAMES = [...FACT_WORDS, ...FILLER_WORDS];

const GC_LABEL = /\b(?:g\.? ?c\.?|gas council) ?(?:number|no|n)?[\s.:#-]*(?=4|$)/gi;
/** The start of a GC number, with or without separators: `47 3`, `47-311`, `4731192`. */
const GC_PREFIX = /(?<![a-z\d])(4[147](?:[^a-z\d+]{0,3}\d){0,5})(?!\d)/i;

function parseWords(text: string): SearchTerm[] {
  return tokenizeText(text).map((token, index, tokens) => ({
    token,
    prefixes: compact([token, ...joinAdjacentWords(tokens[index - 1], token), WORD_BY_ABBREVIATION.get(token)]),
    fuel: FUEL_BY_WORD.get(token),
    boilerTypes: BOILER_TYPES_BY_WORD.get(token),
  }));
}

/** `418` starts a GC number and is also a size, so each group of digits matches either way. */
function parseGcPrefix(text: string): SearchTerm[] {
  return tokenizeText(text).map((token) => ({ token, prefixes: [formatGcToken(text), token] }));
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

/**
 * Removes what a badge prints and the catalogue may not (type codes, `ErP`, `HE`), and a last word that is on its way
 * to being `lpg`, `combi` or the like. Returns `query` itself when there is nothing to remove, or nothing would remain.
 */
export function simplifyQuery(query: string): string {
  const tokens = tokenizeText(expandTypeCodes(query.replace(VAILLANT_TYPE_CODE, ' ')));
  const lastToken = tokens.at(-1) ?? '';
  const isUnfinished =
    !WORDS_OUTSIDE_NAMES.includes(lastToken) && WORDS_OUTSIDE_NAMES.some((word) => word.startsWith(lastToken));
  const simplifiedQuery = (isUnfinished ? tokens.slice(0, -1) : tokens)
    .filter((token) => !OPTIONAL_MARKS.has(token))
    .join(' ');
  return simplifiedQuery === '' || simplifiedQuery === tokenizeText(query).join(' ') ? query : simplifiedQuery;
}
