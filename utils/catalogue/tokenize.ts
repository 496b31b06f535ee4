import { distance } from 'fastest-levenshtein';

/** Splits text into lower-case runs of letters and runs of digits, without accents: `Logic+ C30` is logic plus c 30. */
export function tokenizeText(text: string): string[] {
  const foldedText = text
    .replace(/[™®]/g, ' ')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replaceAll('+', ' plus ');
  return foldedText.match(/[a-z]+|\d+/g) ?? [];
}

export function isNumberToken(token: string): boolean {
  return /^\d/.test(token);
}

/** `Glow-worm` also gives glowworm. Numbers are never joined, because a query is split at every digit boundary. */
export function joinAdjacentWords(firstToken: string | undefined, secondToken: string): string[] {
  const areWords = firstToken !== undefined && !isNumberToken(firstToken) && !isNumberToken(secondToken);
  return areWords ? [firstToken + secondToken] : [];
}

/** Allows one wrong letter in a word of five, and two in a word of eight. Numbers and shorter words must be equal. */
export function isSimilarWord(firstToken: string, secondToken: string): boolean {
  const length = Math.max(firstToken.length, secondToken.length);
  if (length < 5 || isNumberToken(firstToken)) return firstToken === secondToken;
  return distance(firstToken, secondToken) <= (length < 8 ? 1 : 2);
}
