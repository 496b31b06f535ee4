import { Migrator } from 'kysely/migration';
import { getErrorMessage, OperatorError } from '@/server/operator-error';
import { createCatalogueTables } from './migrations/001-create-catalogue-tables';
import type { ServerDatabase } from './server-database';

/** Append only. Migrations run in the alphabetical order of their names. */
const MIGRATIONS = { '001-create-catalogue-tables': createCatalogueTables };

/**
 * Kysely's Migrator holds an advisory lock, so processes that start together apply each migration once. It refuses
 * a database that has a migration which this release lacks.
 */
export async function migrateServerDatabase(database: ServerDatabase): Promise<void> {
  const migrator = new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new OperatorError(`Cannot open the database at DATABASE_URL: ${getErrorMessage(error)}`);
}
