import { sql } from 'kysely';
import { buildBoilerModel } from '@/tests/support/build-boiler-model';
import { createInMemoryStorage } from '@/tests/support/create-in-memory-storage';
import { listRows } from '@/tests/support/database-controls';
import { buildScanRecord, createJobServices, GAS_RATE_RESULT, storeCompletedJob } from '@/tests/support/job-builders';
import { deletePersonalSettings, deleteUserRecords } from '@/utils/backup/user-data-repository';
import { upsertBoilerModels } from '@/utils/catalogue/catalogue-repository';
import { recordRecentBoiler } from '@/utils/catalogue/recent-boilers-repository';
import { loadSettings } from '@/utils/settings/settings-repository';

describe('deleteUserRecords', () => {
  let database;

  beforeAll(async () => {
    const services = await createJobServices();
    database = services.database;
    await upsertBoilerModels(database, [buildBoilerModel()]);
    await recordRecentBoiler(database, 'testmake-combi-30');
    await storeCompletedJob(services, {
      scanRecord: buildScanRecord(),
      gasRateResult: GAS_RATE_RESULT,
      fields: { notes: 'x'.repeat(20_000) },
    });
    await deleteUserRecords(database);
  });

  test.each(['jobs', 'checklistEntries', 'gasRateTests', 'scanRecords', 'recentBoilers'])(
    'empties %s',
    async (tableName) => {
      expect(await listRows(database, tableName)).toEqual([]);
    },
  );

  test('keeps the catalogue', async () => {
    expect(await listRows(database, 'boilerModels')).toHaveLength(1);
  });

  test('leaves no free page that could hold deleted text', async () => {
    expect((await sql`PRAGMA freelist_count`.execute(database)).rows).toEqual([{ freelistCount: 0 }]);
  });
});

describe('deletePersonalSettings', () => {
  const settings = { defaultCv: 39.5, engineerName: 'A', businessName: 'B', gasSafeNumber: '1' };
  const storage = createInMemoryStorage({ settings: JSON.stringify(settings), gasRateDraft: '{}' });

  beforeAll(() => deletePersonalSettings(storage));

  test("clears the engineer's details", async () => {
    expect(await loadSettings(storage)).toMatchObject({ engineerName: '', businessName: '', gasSafeNumber: '' });
  });

  test('keeps the preferences', async () => {
    expect((await loadSettings(storage)).defaultCv).toBe(39.5);
  });

  test('removes every other key', async () => {
    expect(await storage.getAllKeys()).toEqual(['settings']);
  });
});
