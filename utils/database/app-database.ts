import { CamelCasePlugin, CompiledQuery, Kysely } from 'kysely';
import { GenericSqliteDialect, type IGenericSqlite } from 'kysely-generic-sqlite';
import type { CatalogueTables } from './tables/catalogue-tables';
import type { DocumentTables } from './tables/document-tables';
import type { JobTables } from './tables/job-tables';
import type { ScanTables } from './tables/scan-tables';

/** Keeps a statement under SQLite's parameter limit, and its compilation too short to drop a frame. */
export const ROWS_PER_STATEMENT = 250;

/** The phone's database. A transaction has this type too, so repository functions accept either. */
export type AppDatabase = Kysely<CatalogueTables & ScanTables & JobTables & DocumentTables>;

/**
 * `openConnection` runs once, at the first query. Kysely serialises all access to that connection, so a query
 * on the database from inside a transaction callback deadlocks: use the callback's `transaction`.
 */
export function createAppDatabase(openConnection: () => Promise<IGenericSqlite>): AppDatabase {
  return new Kysely({
    dialect: new GenericSqliteDialect(openConnection, async (connection) => {
      await connection.executeQuery(CompiledQuery.raw('PRAGMA foreign_keys = ON'));
    }),
    plugins: [new CamelCasePlugin()],
  });
}
