import { Client, escapeIdentifier } from 'pg';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/flueprint_dev';

const CONNECTION_TIMEOUT_MS = 5000;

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
