import { noop } from 'es-toolkit';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types, type PoolConfig } from 'pg';
import type { ServerTables } from './server-tables';

/** A transaction has this type too, so repository functions accept either. */
export type ServerDatabase = Kysely<ServerTables>;

/** Keeps a statement far below PostgreSQL's limit of 65,535 parameters. */
export const ROWS_PER_STATEMENT = 1000;

/** pg returns bigint as a string. Its only use here is for catalogue versions, which are safe integers. */
const typeParsers = new TypeOverrides();
typeParsers.setTypeParser(types.builtins.INT8, Number);

export function createServerDatabase(poolConfig: PoolConfig): ServerDatabase {
  const pool = new Pool({ ...poolConfig, types: typeParsers });
  // A dropped connection emits 'error', which ends the process unless something listens. The pool replaces the
  // connection, and a query that was using it rejects.
  pool.on('error', noop);
  pool.on('connect', (client) => client.on('error', noop));
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
