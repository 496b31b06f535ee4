import initSqlJs, { type BindParams, type Database } from 'sql.js';
import { createAppDatabase, type AppDatabase } from '@/utils/database/app-database';

function runQuery(sqlite: Database, sqlText: string, parameters: BindParams): object[] {
  const statement = sqlite.prepare(sqlText, parameters);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

/** The phone's database on real SQLite (sql.js). Without `existingSqlite`, it is empty and not yet migrated. */
export function createInMemoryDatabase(existingSqlite?: Database): AppDatabase {
  return createAppDatabase(async () => {
    const sqlite = existingSqlite ?? new (await initSqlJs()).Database();
    return {
      db: sqlite,
      close: () => sqlite.close(),
      query: (_isSelect, sqlText, parameters = []) => ({ rows: runQuery(sqlite, sqlText, parameters as BindParams) }),
    };
  });
}
