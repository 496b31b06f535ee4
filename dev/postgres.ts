import { Client, DatabaseError, escapeIdentifier } from 'pg';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/flueprint_dev';

const CONNECTION_TIMEOUT_MS = 5000;
const MISSING_DATABASE_CODE = '3D000';

/** The URL of another database on the server of DEV_DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function executeSql(databaseUrl: string, sqlText: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  await client.query(sqlText).finally(() => client.end());
}

export function createDatabase(databaseName: string): Promise<void> {
  return executeSql(getDatabaseUrl('postgres'), `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  try {
    await executeSql(DEV_DATABASE_URL, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === MISSING_DATABASE_CODE)) throw error;
    await createDatabase(new URL(DEV_DATABASE_URL).pathname.slice(1));
  }
}
