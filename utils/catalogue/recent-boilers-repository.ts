import type { AppDatabase } from '@/utils/database/app-database';
import type { BoilerModel } from './boiler-model';
import { BOILER_MODEL_COLUMNS, parseBoilerModelRow } from './boiler-model-row';

const MAX_RECENT_BOILER_COUNT = 8;

export async function recordRecentBoiler(database: AppDatabase, boilerModelId: string): Promise<void> {
  await database.replaceInto('recentBoilers').values({ boilerModelId }).execute();
  const latestSequences = database
    .selectFrom('recentBoilers')
    .select('sequence')
    .orderBy('sequence', 'desc')
    .limit(MAX_RECENT_BOILER_COUNT);
  await database.deleteFrom('recentBoilers').where('sequence', 'not in', latestSequences).execute();
}

/** The boiler opened last comes first. A model that the server deleted is left out. */
export async function listRecentBoilers(database: AppDatabase): Promise<BoilerModel[]> {
  const rows = await database
    .selectFrom('recentBoilers')
    .innerJoin('visibleBoilerModels', 'id', 'boilerModelId')
    .select(BOILER_MODEL_COLUMNS)
    .orderBy('sequence', 'desc')
    .execute();
  return rows.map(parseBoilerModelRow);
}
