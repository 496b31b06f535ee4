import { uniq, windowed } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { isNumberToken } from './tokenize';

type TextColumn = 'search_text' | 'joined_name';

/** Unlike LIKE, instr has no wildcards to escape. */
function containsText(column: TextColumn, text: string): RawBuilder<SqlBool> {
  return sql`(instr(${sql.raw(column)}, ${text}) > 0)`;
}

/** False when `texts` is empty. */
export function containsAnyText(column: TextColumn, texts: string[]): RawBuilder<SqlBool> {
  const conditions = texts.map((text) => containsText(column, text));
  return sql`(${sql.join([...conditions, sql`0`], sql` OR `)})`;
}

export function countContainedTexts(column: TextColumn, texts: string[]): RawBuilder<number> {
  const conditions = texts.map((text) => containsText(column, text));
  // 0.0 makes the sum REAL, so that dividing it does not truncate.
  return sql`(${sql.join([...conditions, sql`0.0`], sql` + `)})`;
}

/** Uses the inverted index. */
export function hasAnyToken(tokens: string[]): RawBuilder<SqlBool> {
  const tokenList = sql`SELECT value FROM json_each(${JSON.stringify(tokens)})`;
  return sql`row_id IN (SELECT model_row_id FROM search_tokens WHERE token IN (${tokenList}))`;
}

/** Selects a row id from the inverted index for each token that starts with one of `prefixes`. */
export function selectRowIdsByPrefix(prefixes: string[]): RawBuilder<number> {
  // The tilde sorts after every character of a token.
  const selections = prefixes.map(
    (prefix) => sql`SELECT model_row_id FROM search_tokens WHERE token BETWEEN ${prefix} AND ${`${prefix}~`}`,
  );
  return sql`${sql.join(selections, sql` UNION ALL `)}`;
}

/** Returns the numbers among `tokens` as they stand in search_text. */
export function listWholeNumbers(tokens: string[]): string[] {
  return tokens.filter(isNumberToken).map((token) => ` ${token} `);
}

/** Returns each distinct run of three characters. */
export function listTrigrams(text: string): string[] {
  return uniq(windowed([...text], 3).map((characters) => characters.join('')));
}
