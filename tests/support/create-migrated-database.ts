import { createInMemoryDatabase } from '@/dev/fakes/in-memory-database';
import { migrateDatabase } from '@/utils/database/migrate-database';

/** An empty phone database with today's schema. */
export async function createMigratedDatabase() {
  const database = createInMemoryDatabase();
  await migrateDatabase(database);
  return database;
}
