import type { AppDatabase } from '@/utils/database/app-database';
import type { Services } from '@/utils/services';
import type { Job } from './job';
import { findJob, updateJob } from './job-repository';

export type JobServices = Pick<Services, 'database' | 'clock' | 'generateId'>;

export type JobWriteResult = { kind: 'SAVED'; job: Job } | { kind: 'JOB_COMPLETED' } | { kind: 'JOB_NOT_FOUND' };

interface OpenJobContext {
  transaction: AppDatabase;
  job: Job;
  /** Stores `changes` to the job's own row, and raises its `updatedAt`. */
  saveJob: (changes: Partial<Job>) => Promise<JobWriteResult>;
}

/** Runs `applyChange` in a transaction, unless the job is completed or gone. Every edit of a job goes through it. */
export function changeOpenJob<Result>(
  { database, clock }: JobServices,
  jobId: string,
  applyChange: (context: OpenJobContext) => Promise<Result>,
): Promise<Result | JobWriteResult> {
  return database.transaction().execute<Result | JobWriteResult>(async (transaction) => {
    const job = await findJob(transaction, jobId);
    if (!job) return { kind: 'JOB_NOT_FOUND' };
    if (job.status === 'completed') return { kind: 'JOB_COMPLETED' };

    return applyChange({
      transaction,
      job,
      saveJob: async (changes) => ({
        kind: 'SAVED',
        job: await updateJob(transaction, { ...job, ...changes }, clock.getNowMs()),
      }),
    });
  });
}
