/** Returns one key for spellings that differ only in case, spacing or punctuation. */
export function getSpellingKey(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
