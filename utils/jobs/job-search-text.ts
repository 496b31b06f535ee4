import { compact, uniq } from 'es-toolkit/array';
import { deburr } from 'es-toolkit/string';
import type { Job } from './job';

/** More than an address and a boiler have. It keeps a pasted page within SQLite's limit on expression depth. */
const MAX_TERM_COUNT = 50;
const PUNCTUATION_PATTERN = /[^a-z\d\s]/g;

function normalizeText(text: string): string {
  // Phone keyboards type curly quotes.
  return deburr(text).toLowerCase().replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}

function splitWords(text: string): string[] {
  return uniq(compact(text.split(/\s+/)));
}

/** Every word of a job's address and boiler, each after a space, in each spelling that an engineer might type. */
export function createJobSearchText({ addressLabel, boiler, serial }: Job): string {
  const text = normalizeText([addressLabel, boiler?.manufacturer, boiler?.model, boiler?.gcNumber, serial].join(' '));
  const withoutPunctuation = text.replace(PUNCTUATION_PATTERN, '');
  const splitAtPunctuation = text.replace(PUNCTUATION_PATTERN, ' ');
  const withJoinedPostcode = text.replace(/ (?=\d[a-z]{2}\b)/g, '');
  return ` ${splitWords([text, withoutPunctuation, splitAtPunctuation, withJoinedPostcode].join(' ')).join(' ')}`;
}

/** The substrings that a matching job's search text contains. Letters and digits match only at the start of a word. */
export function parseJobSearchQuery(query: string): string[] {
  return splitWords(normalizeText(query))
    .slice(0, MAX_TERM_COUNT)
    .map((word) => (/^[a-z\d]/.test(word) ? ` ${word.replace(/[.,]$/, '')}` : word));
}
