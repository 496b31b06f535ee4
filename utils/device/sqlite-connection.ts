import { openDatabaseAsync, type SQLiteBindValue } from 'expo-sqlite';
import type { IGenericSqlite } from 'kysely-generic-sqlite';

export async function openSqliteConnection(): Promise<IGenericSqlite> {
  // Android's connection cache can return a handle that an earlier JavaScript runtime closed.
  const db = await openDatabaseAsync('flueprint.db', { useNewConnection: true });
  return {
    db,
    close: () => db.closeAsync(),
    query: async (_isSelect, sqlText, parameters = []) => ({
      rows: await db.getAllAsync(sqlText, parameters as SQLiteBindValue[]),
    }),
  };
}
