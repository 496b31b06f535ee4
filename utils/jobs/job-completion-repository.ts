import { listFdRules } from '@/utils/catalogue/catalogue-repository';
import type { AppDatabase } from '@/utils/database/app-database';
import { describeBoilerAge } from '@/utils/manufacture-date/describe-boiler-age';
import { getBoilerAge } from '@/utils/manufacture-date/get-boiler-age';
import type { ChecklistEntry } from './checklist-entry';
import type { Job, SafetyOutcome } from './job';
import { getAgeEvidence } from './job-boiler';
import { findJob, listEntries, updateJob } from './job-repository';
import { changeOpenJob, type JobServices, type JobWriteResult } from './open-job-repository';
import { validateChecklist, type ChecklistValidation } from './validate-checklist';

export type CompletionResult =
  | JobWriteResult
  | Exclude<ChecklistValidation, { kind: 'COMPLETE' }>
  | { kind: 'OUTCOME_REQUIRED'; failedSafetyEntries: ChecklistEntry[] };

async function describeAgeAt(transaction: AppDatabase, job: Job, timeMs: number): Promise<Job['boilerAge']> {
  const age = getBoilerAge(getAgeEvidence(job), await listFdRules(transaction), timeMs);
  return age.kind === 'DECODED' ? describeBoilerAge(age, timeMs) : null;
}

/** `safetyOutcome` is required after a failed safety item, and ignored otherwise. */
export function completeJob(
  services: JobServices,
  jobId: string,
  safetyOutcome: SafetyOutcome | null,
): Promise<CompletionResult> {
  return changeOpenJob<CompletionResult>(services, jobId, async ({ transaction, job, saveJob }) => {
    const validation = validateChecklist(await listEntries(transaction, jobId));
    if (validation.kind !== 'COMPLETE') return validation;

    const { failedSafetyEntries } = validation;
    const isOutcomeRequired = failedSafetyEntries.length > 0;
    if (isOutcomeRequired && !safetyOutcome) return { kind: 'OUTCOME_REQUIRED', failedSafetyEntries };

    const now = new Date(services.clock.getNowMs()).toISOString();
    const completedAt = job.completedAt ?? now;
    return saveJob({
      status: 'completed',
      completedAt,
      amendedAt: job.completedAt === null ? null : now,
      safetyOutcome: isOutcomeRequired ? safetyOutcome : null,
      boilerAge: await describeAgeAt(transaction, job, Date.parse(completedAt)),
    });
  });
}

/** The safety outcome stays on show until the job is completed again. */
export function reopenJob({ database, clock }: JobServices, jobId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const job = await findJob(transaction, jobId);
    if (job?.status === 'completed') await updateJob(transaction, { ...job, status: 'in_progress' }, clock.getNowMs());
  });
}
