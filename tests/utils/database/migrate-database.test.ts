import { sql } from 'kysely';
import { createMigratedDatabase } from '@/dev/fakes/create-migrated-database';
import { migrateDatabase } from '@/utils/database/migrate-database';

test('keeps stored rows when it runs again', async () => {
  const database = await createMigratedDatabase();
  await database.insertInto('recentBoilers').values({ boilerModelId: 'a' }).execute();

  await migrateDatabase(database);

  expect(await database.selectFrom('recentBoilers').select('boilerModelId').execute()).toEqual([
    { boilerModelId: 'a' },
  ]);
});

test('returns DATABASE_TOO_NEW and keeps user_version when a newer app wrote the database', async () => {
  const database = await createMigratedDatabase();
  await sql`PRAGMA user_version = 999`.execute(database);

  expect(await migrateDatabase(database)).toBe('DATABASE_TOO_NEW');
  expect((await sql`PRAGMA user_version`.execute(database)).rows).toEqual([{ userVersion: 999 }]);
});

test('turns foreign keys on', async () => {
  const database = await createMigratedDatabase();

  expect((await sql`PRAGMA foreign_keys`.execute(database)).rows).toEqual([{ foreignKeys: 1 }]);
});
