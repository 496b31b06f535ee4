import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import { BOILER_MODEL_COLUMNS, parseBoilerModelRow } from '@/utils/catalogue/boiler-model-row';
import {
  containsAnyText,
  countContainedTexts,
  hasAnyToken,
  listTrigrams,
  selectRowIdsByPrefix,
} from '@/utils/catalogue/search-sql';
import { isNumberToken } from '@/utils/catalogue/tokenize';
import type { AppDatabase } from '@/utils/database/app-database';
import type { SearchTerm } from './parse-search-query';

export const MAX_RESULT_COUNT = 50;
/** A term with this many index entries is too common to be worth counting further. */
const MAX_COUNTED_ENTRIES = 5000;

export interface MatchingModels {
  /** The best MAX_RESULT_COUNT at most. */
  boilerModels: BoilerModel[];
  totalCount: number;
}

function buildTermFilter({ prefixes, fuel, boilerTypes }: SearchTerm): RawBuilder<SqlBool> {
  const tokenStarts = prefixes.map((prefix) => ` ${prefix}`);
  const alternatives = [containsAnyText('search_text', tokenStarts)];
  if (fuel) alternatives.push(sql`fuel = ${fuel} OR fuel IS NULL`);
  if (boilerTypes) alternatives.push(sql`boiler_type IN (${sql.join(boilerTypes)})`);
  return sql`(${sql.join(alternatives, sql` OR `)})`;
}

function buildOrdering(terms: SearchTerm[]): RawBuilder<unknown> {
  if (terms.length === 0) return sql`sort_key`;

  const tokens = terms.map((term) => term.token);
  const wholeTokens = tokens.map((token) => ` ${token} `);
  const tokenPairs = tokens.slice(1).map((token, index) => ` ${tokens[index]} ${token} `);
  const ordering = [sql`${countContainedTexts('search_text', wholeTokens)} DESC`, sql`source = 'pcdb'`];
  if (terms.some((term) => term.fuel)) ordering.push(sql`fuel IS NULL`);
  ordering.push(sql`${countContainedTexts('search_text', tokenPairs)} DESC`);
  // A query with a size means one boiler, most likely the one whose name says nothing more.
  if (tokens.some(isNumberToken) && !tokens.every(isNumberToken)) ordering.push(sql`length(joined_name)`);
  return sql.join([...ordering, sql`sort_key`]);
}

/** Ignores a term that can match by fuel or type, which the index does not hold. */
async function findRarestTerm(database: AppDatabase, terms: SearchTerm[]): Promise<SearchTerm | undefined> {
  const indexedTerms = terms.filter((term) => !term.fuel && !term.boilerTypes);
  if (indexedTerms.length <= 1) return indexedTerms[0];

  const counts = indexedTerms.map(
    ({ prefixes }, index) => sql`SELECT ${index} AS term_index, count(*) AS entry_count
      FROM (${selectRowIdsByPrefix(prefixes)} LIMIT ${MAX_COUNTED_ENTRIES})`,
  );
  const query = sql<{ termIndex: number }>`${sql.join(counts, sql` UNION ALL `)} ORDER BY entry_count LIMIT 1`;
  const [row] = (await query.execute(database)).rows;
  return row && indexedTerms[row.termIndex];
}

export async function listMatchingModels(
  database: AppDatabase,
  terms: SearchTerm[],
  manufacturer: string | null,
): Promise<MatchingModels> {
  let matchingRows = database.selectFrom('visibleBoilerModels');
  if (manufacturer !== null) matchingRows = matchingRows.where('manufacturer', '=', manufacturer);
  // The index lists the rows of the rarest term, and only those rows are tested for the other terms.
  const rarestTerm = await findRarestTerm(database, terms);
  for (const term of terms) {
    const indexFilter = sql<SqlBool>`row_id IN (${selectRowIdsByPrefix(term.prefixes)})`;
    matchingRows = matchingRows.where(term === rarestTerm ? indexFilter : buildTermFilter(term));
  }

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

export async function listRangeNames(database: AppDatabase): Promise<string[]> {
  const rows = await database.selectFrom('visibleBoilerModels').select('rangeName').distinct().execute();
  return rows.map((row) => row.rangeName);
}

/** Of the models that share a number with `tokens`, returns the searchText of the one that is spelt most like them. */
export async function findClosestSearchText(database: AppDatabase, tokens: string[]): Promise<string | null> {
  const trigrams = tokens.flatMap((token) => listTrigrams(` ${token} `));
  const row = await database
    .selectFrom('visibleBoilerModels')
    .select('searchText')
    .where(hasAnyToken(tokens.filter(isNumberToken)))
    .orderBy(countContainedTexts('search_text', trigrams), 'desc')
    .orderBy('sortKey')
    .limit(1)
    .executeTakeFirst();
  return row?.searchText ?? null;
}
