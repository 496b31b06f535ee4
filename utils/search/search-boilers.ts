import { uniq } from 'es-toolkit';
import { listModelsByProductCode } from '@/utils/catalogue/match-candidate-repository';
import { findProductCodes } from '@/utils/catalogue/product-code';
import { tokenizeText } from '@/utils/catalogue/tokenize';
import type { AppDatabase } from '@/utils/database/app-database';
import { parseSearchQuery, simplifyQuery } from './parse-search-query';
import { listMatchingModels, MAX_RESULT_COUNT, type MatchingModels } from './search-repository';
import { correctSpelling, fitQueryToClosestModel } from './suggest-query';

/** Both limits are well above the longest make, name and GC number together. */
const MAX_QUERY_LENGTH = 300;
const MAX_TOKEN_COUNT = 30;

export interface BoilerSearchRequest {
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

async function searchByProductCode(database: AppDatabase, search: BoilerSearchRequest): Promise<MatchingModels | null> {
  const boilerModels = (await listModelsByProductCode(database, findProductCodes(search.query))).filter(
    ({ manufacturer }) => search.manufacturer === null || manufacturer === search.manufacturer,
  );
  if (boilerModels.length === 0) return null;
  return { boilerModels: boilerModels.slice(0, MAX_RESULT_COUNT), totalCount: boilerModels.length };
}

async function searchByText(database: AppDatabase, search: BoilerSearchRequest): Promise<MatchingModels | null> {
  for (const query of uniq([search.query, simplifyQuery(search.query)])) {
    const models = await listMatchingModels(database, parseSearchQuery(query), search.manufacturer);
    if (models.totalCount > 0) return models;
  }
  return null;
}

async function suggestQuery(database: AppDatabase, search: BoilerSearchRequest): Promise<string | null> {
  const spelledQuery = await correctSpelling(database, search.query);
  if (spelledQuery !== search.query && (await searchByText(database, { ...search, query: spelledQuery }))) {
    return spelledQuery;
  }
  const fittedQuery = await fitQueryToClosestModel(database, spelledQuery);
  if (fittedQuery !== spelledQuery && (await searchByText(database, { ...search, query: fittedQuery }))) {
    return fittedQuery;
  }
  return null;
}

/** Searches by make, name, GC number, product code or serial number. An empty query lists the catalogue. */
export async function searchBoilers(database: AppDatabase, search: BoilerSearchRequest): Promise<BoilerSearchResult> {
  if (!isSearchable(search.query)) return NO_RESULTS;
  const models = (await searchByProductCode(database, search)) ?? (await searchByText(database, search));
  if (models) return { ...models, suggestedQuery: null };
  return { ...NO_RESULTS, suggestedQuery: await suggestQuery(database, search) };
}
