import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { AppDatabase } from '@/utils/database/app-database';
import type { BoilerModel } from './boiler-model';
import { BOILER_MODEL_COLUMNS, parseBoilerModelRow } from './boiler-model-row';
import { correctSpelling } from './correct-spelling';
import { listModelsByProductCode } from './match-candidate-repository';
import { parseSearchQuery, type SearchTerm } from './parse-search-query';
import { findProductCodes } from './product-code';
import { isNumberToken } from './tokenize';

const MAX_RESULT_COUNT = 50;
/** Both limits are well above the longest make, name and GC number together. A query past either finds nothing. */
const MAX_QUERY_LENGTH = 300;
const MAX_TERM_COUNT = 30;

export interface BoilerSearch {
  query: string;
  manufacturer: string | null;
}

interface MatchingModels {
  /** The best 50 at most. */
  boilerModels: BoilerModel[];
  totalCount: number;
}

export interface BoilerSearchResult extends MatchingModels {
  /** Set only when the query finds nothing and this spelling of it finds something. */
  suggestedQuery: string | null;
}

const NO_MODELS: MatchingModels = { boilerModels: [], totalCount: 0 };

function containsText(text: string): RawBuilder<SqlBool> {
  return sql`(instr(search_text, ${text}) > 0)`;
}

function buildTermFilter({ prefixes, fuel, boilerTypes }: SearchTerm): RawBuilder<SqlBool> {
  const alternatives = prefixes.map((prefix) => containsText(` ${prefix}`));
  if (fuel) alternatives.push(sql`fuel = ${fuel} OR fuel IS NULL`);
  if (boilerTypes) alternatives.push(sql`boiler_type IN (${sql.join(boilerTypes)})`);
  return sql`(${sql.join(alternatives, sql` OR `)})`;
}

function countMatches(texts: string[]): RawBuilder<number> {
  return sql`(${sql.join(texts.map(containsText), sql` + `)})`;
}

function buildOrdering(terms: SearchTerm[]): RawBuilder<unknown> {
  const tokens = terms.map((term) => term.token);
  const wholeTokens = tokens.map((token) => ` ${token} `);
  const tokenPairs = tokens.slice(1).map((token, index) => ` ${tokens[index]} ${token} `);
  return sql.join([
    ...(wholeTokens.length > 0 ? [sql`${countMatches(wholeTokens)} DESC`] : []),
    sql`source = 'pcdb'`,
    ...(tokenPairs.length > 0 ? [sql`${countMatches(tokenPairs)} DESC`] : []),
    // A query with a size means one boiler, most likely the one whose name says nothing more.
    ...(tokenPairs.length > 0 && tokens.some(isNumberToken) ? [sql`length(joined_name)`] : []),
    sql`sort_key`,
  ]);
}

async function searchByTerms(database: AppDatabase, { query, manufacturer }: BoilerSearch): Promise<MatchingModels> {
  const terms = parseSearchQuery(query);
  if (terms.length > MAX_TERM_COUNT) return NO_MODELS;

  let matchingRows = database.selectFrom('visibleBoilerModels');
  if (manufacturer !== null) matchingRows = matchingRows.where('manufacturer', '=', manufacturer);
  for (const term of terms) matchingRows = matchingRows.where(buildTermFilter(term));

  const rows = await matchingRows
    .select(BOILER_MODEL_COLUMNS)
    .orderBy(buildOrdering(terms))
    .limit(MAX_RESULT_COUNT)
    .execute();
  const { totalCount } =
    rows.length < MAX_RESULT_COUNT
      ? { totalCount: rows.length }
      : await matchingRows.select(({ fn }) => fn.countAll<number>().as('totalCount')).executeTakeFirstOrThrow();
  return { boilerModels: rows.map(parseBoilerModelRow), totalCount };
}

async function searchByProductCode(database: AppDatabase, search: BoilerSearch): Promise<MatchingModels> {
  const boilerModels = (await listModelsByProductCode(database, findProductCodes(search.query))).filter(
    ({ manufacturer }) => search.manufacturer === null || manufacturer === search.manufacturer,
  );
  return { boilerModels: boilerModels.slice(0, MAX_RESULT_COUNT), totalCount: boilerModels.length };
}

/** Searches by make, name, GC number, product code or serial number. An empty query lists the catalogue. */
export async function searchBoilers(database: AppDatabase, search: BoilerSearch): Promise<BoilerSearchResult> {
  if (search.query.length > MAX_QUERY_LENGTH) return { ...NO_MODELS, suggestedQuery: null };

  for (const searchModels of [searchByTerms, searchByProductCode]) {
    const models = await searchModels(database, search);
    if (models.totalCount > 0) return { ...models, suggestedQuery: null };
  }

  const query = await correctSpelling(database, search.query);
  const isUseful = query !== search.query && (await searchByTerms(database, { ...search, query })).totalCount > 0;
  return { ...NO_MODELS, suggestedQuery: isUseful ? query : null };
}
