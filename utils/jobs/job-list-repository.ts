import { sql, type SqlBool } from 'kysely';
import type { AppDatabase } from '@/utils/database/app-database';
import { normalizeSerialNumber } from '@/utils/manufacture-date/serial-number';
import type { Job, JobStatus } from './job';
import { parseJobRow } from './job-rows';
import { parseJobSearchQuery } from './job-search-text';

export const JOB_PAGE_SIZE = 30;

interface JobFilter {
  status: JobStatus | null;
  query: string;
}

/** One page, newest first. */
export async function listJobs(database: AppDatabase, { status, query }: JobFilter, offset = 0): Promise<Job[]> {
  let selection = database.selectFrom('jobs').selectAll();
  if (status) selection = selection.where('status', '=', status);
  // Unlike LIKE, instr has no wildcards, so % and _ in a query stay text.
  for (const term of parseJobSearchQuery(query)) selection = selection.where(sql<SqlBool>`instr(search_text, ${term})`);

  const rows = await selection
    .orderBy('jobDate', 'desc')
    .orderBy('id', 'desc')
    .limit(JOB_PAGE_SIZE)
    .offset(offset)
    .execute();
  return rows.map(parseJobRow);
}

/** One page of the jobs that are not completed, the last changed first. */
export async function listOpenJobs(database: AppDatabase): Promise<Job[]> {
  const rows = await database
    .selectFrom('jobs')
    .selectAll()
    .where('status', 'in', ['draft', 'in_progress'])
    .orderBy('updatedAt', 'desc')
    .limit(JOB_PAGE_SIZE)
    .execute();
  return rows.map(parseJobRow);
}

/** One page, newest first. Empty for a blank `serial`. */
export async function listJobsBySerial(database: AppDatabase, serial: string): Promise<Job[]> {
  const normalizedSerial = normalizeSerialNumber(serial);
  if (normalizedSerial === '') return [];
  const rows = await database
    .selectFrom('jobs')
    .selectAll()
    .where('normalizedSerial', '=', normalizedSerial)
    .orderBy('jobDate', 'desc')
    .limit(JOB_PAGE_SIZE)
    .execute();
  return rows.map(parseJobRow);
}

/** Counts the jobs changed after the ISO time `changedAfter`, or all jobs when it is null. */
export async function countJobs(database: AppDatabase, changedAfter: string | null): Promise<number> {
  const { jobCount } = await database
    .selectFrom('jobs')
    .select(({ fn }) => fn.countAll<number>().as('jobCount'))
    .where('updatedAt', '>', changedAfter ?? '')
    .executeTakeFirstOrThrow();
  return jobCount;
}
