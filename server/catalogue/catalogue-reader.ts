import { sql } from 'kysely';
import { createServerDatabase } from '@/server/database/server-database';
import type { LinkedDocument, PublishedRow } from './catalogue-row';
import { findPublishedDocument, hasIssuedVersion, listRowsSince } from './published-row-repository';

/** What the routes read. A method rejects when the database is unavailable. */
export interface CatalogueReader {
  hasIssuedVersion: (version: number) => Promise<boolean>;
  listRowsSince: (sinceVersion: number, limit: number) => Promise<PublishedRow[]>;
  findDocument: (id: string) => Promise<LinkedDocument | null>;
  checkConnection: () => Promise<unknown>;
  close: () => Promise<void>;
}

/** Applies to getting a connection and to each query, so that a hung database means a quick 503. */
const TIMEOUT_MS = 2000;

export function createCatalogueReader(databaseUrl: string): CatalogueReader {
  const database = createServerDatabase({
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
    // In pipeline mode pg closes a connection whose query timed out. Otherwise it returns to the pool, still hung.
    pipeline: true,
  });
  return {
    hasIssuedVersion: (version) => hasIssuedVersion(database, version),
    listRowsSince: (sinceVersion, limit) => listRowsSince(database, sinceVersion, limit),
    findDocument: (id) => findPublishedDocument(database, id),
    checkConnection: () => sql`SELECT 1 FROM published_rows LIMIT 1`.execute(database),
    close: () => database.destroy(),
  };
}
