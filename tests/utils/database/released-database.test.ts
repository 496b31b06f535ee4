import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';
import { createInMemoryDatabase } from '@/dev/fakes/in-memory-database';
import backup from '@/tests/fixtures/backup-version-1.json';
import { listRecentBoilers } from '@/utils/catalogue/recent-boilers-repository';
import { migrateDatabase } from '@/utils/database/migrate-database';
import { listModelDocuments } from '@/utils/documents/library-repository';
import { findFullJob } from '@/utils/jobs/job-repository';
import { findScanRecord } from '@/utils/scan/scan-record-repository';
import { searchBoilers } from '@/utils/search/search-boilers';

// The fixture holds the same jobs and scans as the backup fixture, which therefore gives the expected values.
describe("version 1.0's phone database, after today's migrations", () => {
  let database;

  beforeAll(async () => {
    const sqlite = new (await initSqlJs()).Database();
    sqlite.exec(readFileSync('tests/fixtures/phone-database-1.0.sql', 'utf8'));
    database = createInMemoryDatabase(sqlite);
    await migrateDatabase(database);
  });

  test.each(backup.jobs)('has the whole of its $status job', async (expectedJob) => {
    expect(await findFullJob(database, expectedJob.id)).toMatchObject(expectedJob);
  });

  test.each(backup.scanRecords)('has its $source scan', async (expectedRecord) => {
    expect(await findScanRecord(database, expectedRecord.id)).toMatchObject(expectedRecord);
  });

  test('has its recent boiler', async () => {
    expect(await listRecentBoilers(database)).toMatchObject([{ id: 'testmake-combi-30' }]);
  });

  test('has a searchable catalogue', async () => {
    const { boilerModels } = await searchBoilers(database, { query: 'combi 30', manufacturer: null });

    expect(boilerModels).toMatchObject([{ gcNumber: '47-999-01' }]);
  });

  test('has its downloaded and added PDFs, each at its last page', async () => {
    const documents = await listModelDocuments(database, 'testmake-combi-30');

    expect(documents.map(({ title, downloadState, lastPage }) => [title, downloadState, lastPage]).sort()).toEqual([
      ['Added PDF', 'ready', 3],
      ['Test manual', 'ready', 12],
    ]);
  });
});
