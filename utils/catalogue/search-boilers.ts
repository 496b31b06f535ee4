import { uniq } from 'es-toolkit';
import type { AppDatabase } from '@/utils/database/app-database';
import { listModelsByProductCode } from './match-candidate-repository';
import { parseSearchQuery, simplifyQuery } from './parse-search-query';
import { findProductCodes } from './product-code';
import { listMatchingModels, MAX_RESULT_COUNT, type MatchingModels } from './search-repository';
import { correctSpelling, fitQueryToClosestModel } from './suggest-query';
import { tokenizeText } from './tokenize';

/** Both limits are well above the longest make, name and GC number together. */
const MAX_QUERY_LENGTH = 300;
const MAX_TOKEN_COUNT = 30;

export interface BoilerSearch {
  query: string;
  manufacturer: string | null;
}

export interface BoilerSearchResult extends MatchingModels {
  /** Set only when the query finds nothing and this spelling of it finds something. */
  suggestedQuery: string | null;
}

const NO_RESULTS: BoilerSearchResult = { boilerModels: [], totalCount: 0, suggestedQuery: null };

function isSearchable(query: string): boolean {
  if (query.length > MAX_QUERY_LENGTH) return false;
  const tokenCount = tokenizeText(query).length;
  return tokenCount === 0 ? query.trim() === '' : tokenCount <= MAX_TOKEN_COUNT;
}

async function searchByProductCode(database: AppDatabase, search: BoilerSearch): Promise<MatchingModels | null> {
  const boilerModels = (await listModelsByProductCode(database, findProductCodes(search.query))).filter(
    ({ manufacturer }) => search.manufacturer === null || manufacturer === search.manufacturer,
  );
  if (boilerModels.length === 0) return null;
  return { boilerModels: boilerModels.slice(0, MAX_RESULT_COUNT), totalCount: boilerModels.length };
}

async function searchByText(database: AppDatabase, search: BoilerSearch): Promise<MatchingModels | null> {
  for (const query of uniq([search.query, simplifyQuery(search.query)])) {
    const models = await listMatchingModels(database, parseSearchQuery(query), search.manufacturer);
    if (models.totalCount > 0) return models;
  }
  return null;
}

async function suggestQuery(database: AppDatabase, search: BoilerSearch): Promise<string | null> {
  let { query } = search;
  for (const correctQuery of [correctSpelling, fitQueryToClosestModel]) {
    const previousQuery = query;
    query = await correctQuery(database, query);
    if (query !== previousQuery && (await searchByText(database, { ...search, query }))) return query;
  }
  return null;
}

/** Searches by make, name, GC number, product code or serial number. An empty query lists the catalogue. */
export async function searchBoilers(database: AppDatabase, search: BoilerSearch): Promise<BoilerSearchResult> {
  if (!isSearchable(search.query)) return NO_RESULTS;
  const models = (await searchByProductCode(database, search)) ?? (await searchByText(database, search));
  if (models) return { ...models, suggestedQuery: null };
  return { ...NO_RESULTS, suggestedQuery: await suggestQuery(database, search) };
}
