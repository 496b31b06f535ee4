import { sql } from 'kysely';
import { createMigratedDatabase } from '@/dev/fakes/create-migrated-database';
import backupFixture from '@/tests/fixtures/backup-version-1.json';
import { listRows } from '@/tests/support/database-controls';
import {
  buildScanRecord,
  createJobServices,
  GAS_RATE_RESULT,
  SPECIAL_CHARACTER_TEXT,
  storeCompletedJob,
  storeOpenJob,
} from '@/tests/support/job-builders';
import { createBackup, restoreBackup } from '@/utils/backup/backup-repository';
import { removeGasRateTest, saveJobEdits } from '@/utils/jobs/job-edit-repository';
import { findFullJob } from '@/utils/jobs/job-repository';
import { DEFAULT_SETTINGS } from '@/utils/settings/settings';

let services;

beforeEach(async () => {
  services = await createJobServices();
});

function toFile(backup) {
  const json = JSON.stringify(backup);
  return { sizeBytes: json.length, readText: async () => json };
}

async function createBackupFile() {
  return toFile(await createBackup(services.database, DEFAULT_SETTINGS, 0));
}

test('restores the stored version 1 backup whole', async () => {
  const { settings, createdAt } = backupFixture;

  const result = await restoreBackup(services.database, toFile(backupFixture));

  expect(result.settings).toEqual(settings);
  expect(await createBackup(services.database, settings, Date.parse(createdAt))).toEqual(backupFixture);
});

test.each(['jobs', 'checklistEntries', 'gasRateTests', 'scanRecords'])(
  'back-up then restore returns the same %s rows',
  async (tableName) => {
    await storeCompletedJob(services, {
      scanRecord: buildScanRecord({ serial: SPECIAL_CHARACTER_TEXT }),
      gasRateResult: GAS_RATE_RESULT,
      fields: { addressLabel: SPECIAL_CHARACTER_TEXT, notes: SPECIAL_CHARACTER_TEXT.repeat(250) },
      entries: { flue: { note: SPECIAL_CHARACTER_TEXT } },
    });
    const newDatabase = await createMigratedDatabase();

    await restoreBackup(newDatabase, await createBackupFile());

    expect(await listRows(newDatabase, tableName)).toEqual(await listRows(services.database, tableName));
  },
);

test('restoring twice adds nothing the second time', async () => {
  await restoreBackup(services.database, toFile(backupFixture));

  const { counts } = await restoreBackup(services.database, toFile(backupFixture));

  expect(counts).toEqual({ addedCount: 0, updatedCount: 0, keptCount: 3 });
});

test('keeps a job that the backup lacks', async () => {
  const job = await storeOpenJob(services);

  await restoreBackup(services.database, toFile(backupFixture));

  expect(await findFullJob(services.database, job.id)).toEqual(job);
});

test('keeps a job that was changed after the backup', async () => {
  const { id } = await storeOpenJob(services);
  const file = await createBackupFile();
  await saveJobEdits(services, id, { fields: { notes: 'Newer' }, entries: [] });

  await restoreBackup(services.database, file);

  expect((await findFullJob(services.database, id)).notes).toBe('Newer');
});

test("replaces an older job with the backup's copy, tests included", async () => {
  const { id, gasRateTests } = await storeOpenJob(services, { gasRateResult: GAS_RATE_RESULT });
  const otherDatabase = await createMigratedDatabase();
  await restoreBackup(otherDatabase, await createBackupFile());
  await removeGasRateTest(services, id, gasRateTests[0].id);

  await restoreBackup(otherDatabase, await createBackupFile());

  expect((await findFullJob(otherDatabase, id)).gasRateTests).toEqual([]);
});

test('keeps a completed job when the backup has a later draft of it', async () => {
  const job = await storeCompletedJob(services);
  const draft = { ...job, status: 'draft', completedAt: null, updatedAt: '2030-01-01T00:00:00.000Z' };

  const { counts } = await restoreBackup(services.database, toFile({ ...backupFixture, jobs: [draft] }));

  expect(counts).toEqual({ addedCount: 0, updatedCount: 0, keptCount: 1 });
});

test('a write that fails midway leaves no job or scan', async () => {
  await sql`CREATE TRIGGER fail BEFORE INSERT ON gas_rate_tests BEGIN SELECT RAISE(ABORT, 'full'); END`.execute(
    services.database,
  );

  await expect(restoreBackup(services.database, toFile(backupFixture))).rejects.toThrow('full');

  expect(await createBackup(services.database, DEFAULT_SETTINGS, 0)).toMatchObject({ jobs: [], scanRecords: [] });
});

test('one damaged job keeps the valid jobs from being restored', async () => {
  await restoreBackup(
    services.database,
    toFile({ ...backupFixture, jobs: [...backupFixture.jobs, { id: 'damaged' }] }),
  );

  expect(await listRows(services.database, 'jobs')).toEqual([]);
});

test('returns TOO_LARGE without reading a file over 200 MB', async () => {
  const file = { sizeBytes: 200_000_001, readText: () => Promise.reject(new Error('readText was called')) };

  expect(await restoreBackup(services.database, file)).toEqual({ kind: 'TOO_LARGE' });
});
