import { sql } from 'kysely';
import type { AppDatabase } from '@/utils/database/app-database';
import { getEngineerDetails } from '@/utils/jobs/engineer-details';
import { DEFAULT_SETTINGS } from '@/utils/settings/settings';
import { loadSettings, saveSettings } from '@/utils/settings/settings-repository';
import type { SettingsStorage } from '@/utils/settings/settings-storage';

/** Deletes jobs with their entries and tests, scans and recent boilers. The catalogue stays. */
export async function deleteUserRecords(database: AppDatabase): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('jobs').execute();
    await transaction.deleteFrom('scanRecords').execute();
    await transaction.deleteFrom('recentBoilers').execute();
  });
  // Deleted rows stay readable in the file's free pages until it is rebuilt.
  await sql`VACUUM`.execute(database);
}

/** Leaves only the preferences, which say nothing about a person or a job. */
export async function deletePersonalSettings(storage: SettingsStorage): Promise<void> {
  const settings = await loadSettings(storage);
  await storage.multiRemove(await storage.getAllKeys());
  await saveSettings(storage, { ...settings, ...getEngineerDetails(DEFAULT_SETTINGS), lastBackupAt: null });
}
