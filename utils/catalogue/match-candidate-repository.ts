import { uniq, windowed } from 'es-toolkit';
import { sql } from 'kysely';
import type { AppDatabase } from '@/utils/database/app-database';
import type { BoilerModel } from './boiler-model';
import { BOILER_MODEL_COLUMNS, parseBoilerModelRow } from './boiler-model-row';

const MAX_SIMILAR_NAME_COUNT = 40;

export interface NameQuery {
  /** The name's tokens without separators. */
  joinedName: string;
  /** Only models of these makes or in these ranges are compared. */
  manufacturers: string[];
  rangeNames: string[];
}

export async function listModelsByGcNumber(database: AppDatabase, gcNumbers: string[]): Promise<BoilerModel[]> {
  const rows = await database
    .selectFrom('visibleBoilerModels')
    .select(BOILER_MODEL_COLUMNS)
    .where('gcNumber', 'in', gcNumbers)
    .execute();
  return rows.map(parseBoilerModelRow);
}

/** `productCodes` are normalised by normalizeProductCode. */
export async function listModelsByProductCode(database: AppDatabase, productCodes: string[]): Promise<BoilerModel[]> {
  const rows = await database
    .selectFrom('visibleBoilerModels')
    .select(BOILER_MODEL_COLUMNS)
    .where('id', 'in', database.selectFrom('productCodes').select('boilerModelId').where('code', 'in', productCodes))
    .execute();
  return rows.map(parseBoilerModelRow);
}

/** Returns the models whose names share the most three-character runs with the name, whatever its spacing. */
export async function listModelsBySimilarName(database: AppDatabase, query: NameQuery): Promise<BoilerModel[]> {
  const trigrams = uniq(windowed([...query.joinedName], 3).map((characters) => characters.join('')));
  if (trigrams.length === 0) return [];

  const trigramMatches = trigrams.map((trigram) => sql`(instr(joined_name, ${trigram}) > 0)`);
  const rows = await database
    .selectFrom('visibleBoilerModels')
    .select(BOILER_MODEL_COLUMNS)
    .where((where) => where('manufacturer', 'in', query.manufacturers).or('rangeName', 'in', query.rangeNames))
    .orderBy(sql`(${sql.join(trigramMatches, sql` + `)}) * 1.0 / (length(joined_name) + ${trigrams.length})`, 'desc')
    .orderBy('sortKey')
    .limit(MAX_SIMILAR_NAME_COUNT)
    .execute();
  return rows.map(parseBoilerModelRow);
}
