import { minBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import type { AppDatabase } from '@/utils/database/app-database';
import { listManufacturers, listRangeNames } from './catalogue-repository';
import { isSimilarWord, tokenize } from './tokenize';

const CORRECTABLE_WORD = /[a-z]{4,}/gi;

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Wider than isSimilarWord, because the engineer confirms a suggestion: `baxy` and the swapped `idael` count. */
function isMisspelling(word: string, knownWord: string): boolean {
  const maxDistance = sortLetters(word) === sortLetters(knownWord) ? 2 : 1;
  return distance(word, knownWord) <= maxDistance || isSimilarWord(word, knownWord);
}

/** Maps each make, word of a make and range name, as a token, to its spelling in a suggestion. */
async function loadSpellings(database: AppDatabase): Promise<Map<string, string>> {
  const manufacturers = await listManufacturers(database);
  const names = [...manufacturers.flatMap((name) => [name, ...name.split(' ')]), ...(await listRangeNames(database))];
  return new Map(names.map((name) => [tokenize(name).join(''), name]));
}

/** Returns `query` with each misspelt make and range name corrected. The result may equal `query`. */
export async function correctSpelling(database: AppDatabase, query: string): Promise<string> {
  const spellingByWord = await loadSpellings(database);
  const knownWords = [...spellingByWord.keys()];
  return query.replace(CORRECTABLE_WORD, (typedWord) => {
    const word = typedWord.toLowerCase();
    if (knownWords.some((knownWord) => knownWord.startsWith(word))) return typedWord;
    const closestWord = minBy(knownWords, (knownWord) => distance(word, knownWord));
    return (closestWord && isMisspelling(word, closestWord) && spellingByWord.get(closestWord)) || typedWord;
  });
}
