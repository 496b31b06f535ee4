import { maxBy } from 'es-toolkit';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import { FACT_WORDS, FILLER_WORDS, OPTIONAL_MARKS } from '@/utils/catalogue/model-name-words';
import { isNumberToken, tokenizeText } from '@/utils/catalogue/tokenize';
import { expandTypeCodes, VAILLANT_TYPE_CODE } from '@/utils/catalogue/type-codes';

/** A case is white unless its name says otherwise. */
const IGNORED_WORDS = new Set([...FILLER_WORDS, 'white']);
const KNOWN_WORDS = [...IGNORED_WORDS, ...FACT_WORDS, ...OPTIONAL_MARKS];

/** Splits `token` into words of `vocabulary`, the longest first. The last piece is any rest that starts with none. */
function splitAtWords(token: string, vocabulary: string[]): string[] {
  const heads = vocabulary.filter((word) => token.startsWith(word));
  const head = maxBy(heads, (word) => word.length);
  if (head === undefined || head === token) return [token];
  return [head, ...splitAtWords(token.slice(head.length), vocabulary)];
}

/** Restores dropped spaces: `logiccombi` is logic combi and `124` is 1 24, when `vocabulary` has those tokens. */
function splitJoinedToken(token: string, vocabulary: string[]): string[] {
  const areKnown = (words: string[]): boolean => words.every((word) => vocabulary.includes(word));
  const pieces = splitAtWords(token, vocabulary);
  if (areKnown(pieces)) return pieces;

  // A short first piece, such as `he` in `heatslave`, can be chance.
  const [head = token] = pieces;
  if (head.length >= 5 && head !== token) return [head, ...splitJoinedToken(token.slice(head.length), vocabulary)];

  // A type letter can stand before known words: `30CNG`.
  const tail = splitAtWords(token.slice(1), vocabulary);
  return token.length >= 3 && !isNumberToken(token) && areKnown(tail) ? [token.charAt(0), ...tail] : [token];
}

/** Returns the tokens of both names, each split as the other splits it, without the make, filler and repeated words. */
export function alignNameTokens(readName: string, { manufacturer, model }: BoilerModel): [string[], string[]] {
  const makeTokens = tokenizeText(manufacturer);
  const haveTypeCodes = VAILLANT_TYPE_CODE.test(readName) && VAILLANT_TYPE_CODE.test(model);
  const tokenizeName = (name: string): string[] =>
    tokenizeText(expandTypeCodes(haveTypeCodes ? name : name.replace(VAILLANT_TYPE_CODE, ' ')));
  const splitTokens = (tokens: string[], otherTokens: string[]): string[] => {
    const vocabulary = [...otherTokens, ...makeTokens, ...KNOWN_WORDS];
    // Two characters split only where the other name has them side by side: an ATAG iC 24 is not an i24C.
    const canSplit = (token: string): boolean => token.length > 2 || otherTokens.join('').includes(token);
    return tokens
      .flatMap((token) => (canSplit(token) ? splitJoinedToken(token, vocabulary) : [token]))
      .filter((token) => !makeTokens.includes(token) && !IGNORED_WORDS.has(token))
      .filter((token, index, words) => !/^[a-z]{3}/.test(token) || words.indexOf(token) === index);
  };

  const modelTokens = tokenizeName(model);
  const readTokens = splitTokens(tokenizeName(readName), modelTokens);
  return [readTokens, splitTokens(modelTokens, readTokens)];
}
