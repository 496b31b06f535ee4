import type { AppDatabase } from '@/utils/database/app-database';
import { migrateDatabase } from '@/utils/database/migrate-database';
import { createInMemoryDatabase } from './in-memory-database';

/** An empty phone database with today's schema. */
export async function createMigratedDatabase(): Promise<AppDatabase> {
  const database = createInMemoryDatabase();
  await migrateDatabase(database);
  return database;
}
