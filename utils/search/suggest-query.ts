import { compact, minBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import { listManufacturers } from '@/utils/catalogue/catalogue-repository';
import { findGcNumbers } from '@/utils/catalogue/gc-number';
import { isNumberToken, isSimilarWord, tokenizeText } from '@/utils/catalogue/tokenize';
import type { AppDatabase } from '@/utils/database/app-database';
import { findClosestSearchText, listRangeNames } from './search-repository';

const MIN_CORRECTABLE_LENGTH = 4;

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Wider than isSimilarWord, because the engineer confirms a suggestion: `baxy` and the swapped `idael` count. */
function isMisspelling(word: string, knownWord: string): boolean {
  const maxDistance = sortLetters(word) === sortLetters(knownWord) ? 2 : 1;
  return distance(word, knownWord) <= maxDistance || isSimilarWord(word, knownWord);
}

/** Returns `token` if it starts one of `knownWords`, else the word that it misspells, else null. */
function correctToken(token: string, knownWords: string[]): string | null {
  if (knownWords.some((knownWord) => knownWord.startsWith(token))) return token;
  if (token.length < MIN_CORRECTABLE_LENGTH || isNumberToken(token)) return null;
  const closestWord = minBy(knownWords, (knownWord) => distance(token, knownWord));
  return closestWord !== undefined && isMisspelling(token, closestWord) ? closestWord : null;
}

/** Corrects each misspelt make and range name: `valiant 831` becomes `Vaillant 831`. */
export async function correctSpelling(database: AppDatabase, query: string): Promise<string> {
  const manufacturers = await listManufacturers(database);
  const names = [...(await listRangeNames(database)), ...manufacturers.flatMap((name) => [name, ...name.split(' ')])];
  const nameByWord = new Map(names.map((name) => [tokenizeText(name).join(''), name]));
  return query.replace(/[a-z]+/gi, (typedWord) => {
    const word = correctToken(typedWord.toLowerCase(), [...nameByWord.keys()]);
    return word === null || word === typedWord.toLowerCase() ? typedWord : (nameByWord.get(word) ?? word);
  });
}

/**
 * Corrects or drops each word that the closest model lacks: `eco tech 825 fault` becomes `eco tec 825`. A number is
 * never replaced, so the suggestion cannot name another size. Returns `query` when it holds a GC number, or when too
 * little of it would remain.
 */
export async function fitQueryToClosestModel(database: AppDatabase, query: string): Promise<string> {
  if (findGcNumbers(query).length > 0) return query;
  const tokens = tokenizeText(query);
  const modelTokens = (await findClosestSearchText(database, tokens))?.split(' ') ?? [];
  const fittedTokens = compact(tokens.map((token) => correctToken(token, modelTokens)));
  const isRecognizable = !fittedTokens.every(isNumberToken) && fittedTokens.length * 2 >= tokens.length;
  return isRecognizable ? fittedTokens.join(' ') : query;
}
