import { sql } from 'kysely';

/** While read-only, SQLite fails every write, as it does on a full disk. */
export function setReadOnly(database, isReadOnly) {
  return sql.raw(`PRAGMA query_only = ${isReadOnly}`).execute(database);
}

export function listRows(database, tableName) {
  return database.selectFrom(tableName).selectAll().execute();
}
