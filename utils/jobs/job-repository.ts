import { chunk } from 'es-toolkit/array';
import { omit } from 'es-toolkit/object';
import { ROWS_PER_STATEMENT, type AppDatabase } from '@/utils/database/app-database';
import type { ChecklistEntryRow } from '@/utils/database/tables/job-tables';
import type { ChecklistEntry } from './checklist-entry';
import type { FullJob, Job } from './job';
import { parseEntryRow, parseJobRow, parseTestRow, toEntryRows, toJobRow, toTestRow } from './job-rows';

export async function findJob(database: AppDatabase, jobId: string): Promise<Job | null> {
  const row = await database.selectFrom('jobs').selectAll().where('id', '=', jobId).executeTakeFirst();
  return row ? parseJobRow(row) : null;
}

function listEntryRows(database: AppDatabase, jobIds: string[]): Promise<ChecklistEntryRow[]> {
  return database.selectFrom('checklistEntries').selectAll().where('jobId', 'in', jobIds).orderBy('position').execute();
}

export async function listEntries(database: AppDatabase, jobId: string): Promise<ChecklistEntry[]> {
  return (await listEntryRows(database, [jobId])).map(parseEntryRow);
}

/** Sorted by id. `jobIds` must have at most ROWS_PER_STATEMENT elements. */
export async function listFullJobs(transaction: AppDatabase, jobIds: string[]): Promise<FullJob[]> {
  const jobRows = await transaction.selectFrom('jobs').selectAll().where('id', 'in', jobIds).orderBy('id').execute();
  const entryRows = await listEntryRows(transaction, jobIds);
  const testRows = await transaction
    .selectFrom('gasRateTests')
    .selectAll()
    .where('jobId', 'in', jobIds)
    .orderBy('sequence')
    .execute();

  const jobs = jobRows.map((row): FullJob => ({ ...parseJobRow(row), entries: [], gasRateTests: [] }));
  const jobsById = new Map(jobs.map((job) => [job.id, job]));
  for (const row of entryRows) jobsById.get(row.jobId)?.entries.push(parseEntryRow(row));
  for (const row of testRows) jobsById.get(row.jobId)?.gasRateTests.push(parseTestRow(row));
  return jobs;
}

export async function findFullJob(database: AppDatabase, jobId: string): Promise<FullJob | null> {
  const [job] = await database.transaction().execute((transaction) => listFullJobs(transaction, [jobId]));
  return job ?? null;
}

export async function insertFullJobs(transaction: AppDatabase, jobs: FullJob[]): Promise<void> {
  const jobRows = jobs.map((job) => toJobRow(omit(job, ['entries', 'gasRateTests'])));
  const entryRows = jobs.flatMap((job) => toEntryRows(job.id, job.entries));
  const testRows = jobs.flatMap((job) => job.gasRateTests.map(toTestRow));

  for (const rows of chunk(jobRows, ROWS_PER_STATEMENT)) {
    await transaction.insertInto('jobs').values(rows).execute();
  }
  for (const rows of chunk(entryRows, ROWS_PER_STATEMENT)) {
    await transaction.insertInto('checklistEntries').values(rows).execute();
  }
  for (const rows of chunk(testRows, ROWS_PER_STATEMENT)) {
    await transaction.insertInto('gasRateTests').values(rows).execute();
  }
}

/** Stores `job` with a later `updatedAt`, even if the clock was put back: a restore keeps the later of two copies. */
export async function updateJob(transaction: AppDatabase, job: Job, nowMs: number): Promise<Job> {
  const updatedJob = { ...job, updatedAt: new Date(Math.max(nowMs, Date.parse(job.updatedAt) + 1)).toISOString() };
  const { id, ...columns } = toJobRow(updatedJob);
  await transaction.updateTable('jobs').set(columns).where('id', '=', id).execute();
  return updatedJob;
}

/** Deletes the job with its entries and tests, and its scan unless another job has the same one. */
export function deleteJob(database: AppDatabase, jobId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const deletedRow = await transaction
      .deleteFrom('jobs')
      .where('id', '=', jobId)
      .returning('scanRecordId')
      .executeTakeFirst();
    if (deletedRow?.scanRecordId) await deleteScanIfUnused(transaction, deletedRow.scanRecordId);
  });
}

export async function deleteScanIfUnused(transaction: AppDatabase, scanRecordId: string): Promise<void> {
  const job = await transaction
    .selectFrom('jobs')
    .select('id')
    .where('scanRecordId', '=', scanRecordId)
    .executeTakeFirst();
  if (!job) await transaction.deleteFrom('scanRecords').where('id', '=', scanRecordId).execute();
}
