import { randomBytes } from 'node:crypto';
import { createDatabase, DEV_DATABASE_URL, executeSql, getDatabaseUrl } from '@/dev/postgres';
import { rethrowAsOperatorError } from '@/server/operator-error';

export interface TemporaryDatabase {
  url: string;
  dropDatabase: () => Promise<void>;
}

/** Creates an empty database on the PostgreSQL server of DATABASE_URL, or else of the development default. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `flueprint_test_${randomBytes(8).toString('hex')}`;
  const { host } = new URL(DEV_DATABASE_URL);
  await createDatabase(databaseName).catch(
    rethrowAsOperatorError(`Start PostgreSQL or set DATABASE_URL. Cannot create a temporary database at ${host}`),
  );
  return {
    url: getDatabaseUrl(databaseName),
    dropDatabase: () => executeSql(getDatabaseUrl('postgres'), `DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}
