import { migrateServerDatabase } from './migrate-server-database';
import { createServerDatabase, type ServerDatabase } from './server-database';

/** Connects for writing, migrates, runs `runTask` and disconnects. Queries have no timeout: writers wait their turn. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  runTask: (database: ServerDatabase) => Promise<Result>,
): Promise<Result> {
  const database = createServerDatabase({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
    // Releases the write lock of a process that hung or lost its network.
    idle_in_transaction_session_timeout: 60_000,
  });
  try {
    await migrateServerDatabase(database);
    return await runTask(database);
  } finally {
    await database.destroy();
  }
}
