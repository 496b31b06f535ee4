import { range } from 'es-toolkit';
import { sql } from 'kysely';
import type { AppDatabase } from '@/utils/database/app-database';
import type { BoilerModel } from './boiler-model';
import { BOILER_MODEL_COLUMNS, parseBoilerModelRow } from './boiler-model-row';
import { formatProductCodeToken } from './search-columns';
import { containsAnyText, countContainedTexts, hasAnyToken, listTrigrams, listWholeNumbers } from './search-sql';
import { tokenizeText } from './tokenize';
import { expandTypeCodes } from './type-codes';

const MAX_SIMILAR_NAME_COUNT = 40;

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
    .where(hasAnyToken(productCodes.map(formatProductCodeToken)))
    .execute();
  return rows.map(parseBoilerModelRow);
}

/** Any start of a word can be a range name when spaces were dropped: `logiccombi` holds logic. */
function listPossibleRangeNames(tokens: string[]): string[] {
  return tokens.flatMap((_token, index) => {
    const text = tokens.slice(index, index + 2).join('');
    return range(text.length).map((lastIndex) => text.slice(0, lastIndex + 1));
  });
}

/**
 * Returns the models that are spelt most like `name`, whatever its spacing. It compares only the models of a range that
 * `name` mentions, and the models of `manufacturers` that share a number with it.
 */
export async function listModelsBySimilarName(
  database: AppDatabase,
  name: string,
  manufacturers: string[],
): Promise<BoilerModel[]> {
  const tokens = tokenizeText(expandTypeCodes(name));
  const numbers = listWholeNumbers(tokens);
  const trigrams = listTrigrams(tokens.join(''));
  const trigramCount = countContainedTexts('joined_name', trigrams);
  const numberCount = countContainedTexts('search_text', numbers);
  const rows = await database
    .selectFrom('visibleBoilerModels')
    .select(BOILER_MODEL_COLUMNS)
    .where((where) =>
      where.or([
        where('rangeName', 'in', listPossibleRangeNames(tokens)),
        where('manufacturer', 'in', manufacturers).and(containsAnyText('search_text', numbers)),
      ]),
    )
    // A size is too short to have trigrams of its own, so each shared number counts as three.
    .orderBy(sql`(${trigramCount} + 3 * ${numberCount}) / (length(joined_name) + ${trigrams.length})`, 'desc')
    .orderBy('sortKey')
    .limit(MAX_SIMILAR_NAME_COUNT)
    .execute();
  return rows.map(parseBoilerModelRow);
}
