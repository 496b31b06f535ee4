import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

export const createCatalogueTables: Migration = {
  up: async (database) => {
    await sql`
      CREATE TABLE source_models (
        source text NOT NULL CHECK (source IN ('operator', 'seed', 'pcdb')),
        id text NOT NULL,
        content jsonb NOT NULL,
        PRIMARY KEY (source, id)
      );
      CREATE TABLE source_model_deletions (id text PRIMARY KEY);
      CREATE TABLE source_fd_rules (id text PRIMARY KEY, content jsonb NOT NULL);
      CREATE TABLE source_documents (id text PRIMARY KEY, content jsonb NOT NULL);
      CREATE TABLE published_rows (
        kind text NOT NULL CHECK (kind IN ('fdRule', 'boilerModel', 'document')),
        id text NOT NULL,
        content jsonb,
        version bigint NOT NULL UNIQUE,
        updated_at timestamptz NOT NULL,
        PRIMARY KEY (kind, id)
      );
      CREATE TABLE issued_versions (first_version bigint NOT NULL, last_version bigint PRIMARY KEY);
    `.execute(database);
  },
};
