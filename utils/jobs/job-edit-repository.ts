import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import { isMarked } from './checklist-entry';
import { createChecklist } from './checklist-templates';
import type { JobType } from './job';
import { toJobBoiler } from './job-boiler';
import type { JobEdits } from './job-form';
import { listEntries } from './job-repository';
import { toEntryRows } from './job-rows';
import { changeOpenJob, type JobServices, type JobWriteResult } from './open-job-repository';

export function saveJobEdits(services: JobServices, jobId: string, edits: JobEdits): Promise<JobWriteResult> {
  return changeOpenJob(services, jobId, async ({ transaction, job, saveJob }) => {
    for (const { itemId, result, measurements, note } of edits.entries) {
      await transaction
        .updateTable('checklistEntries')
        .set({ result, measurements: JSON.stringify(measurements), note })
        .where('jobId', '=', jobId)
        .where('itemId', '=', itemId)
        .execute();
    }
    return saveJob({ ...edits.fields, status: edits.entries.some(isMarked) ? 'in_progress' : job.status });
  });
}

/** Keeps the entries that both checklists share, and deletes the others. */
export function changeJobType(services: JobServices, jobId: string, type: JobType): Promise<JobWriteResult> {
  return changeOpenJob(services, jobId, async ({ transaction, saveJob }) => {
    const entryRows = toEntryRows(jobId, createChecklist(type, await listEntries(transaction, jobId)));
    await transaction.deleteFrom('checklistEntries').where('jobId', '=', jobId).execute();
    await transaction.insertInto('checklistEntries').values(entryRows).execute();
    return saveJob({ type });
  });
}

/** Keeps the job's serial number, FD code and tests. */
export function changeJobBoiler(
  services: JobServices,
  jobId: string,
  boilerModel: BoilerModel,
): Promise<JobWriteResult> {
  const { boilerModelId, boiler } = toJobBoiler({ boilerModel, scanRecord: null });
  return changeOpenJob(services, jobId, ({ saveJob }) => saveJob({ boilerModelId, boiler }));
}

export function removeGasRateTest(services: JobServices, jobId: string, testId: string): Promise<JobWriteResult> {
  return changeOpenJob(services, jobId, async ({ transaction, saveJob }) => {
    await transaction.deleteFrom('gasRateTests').where('jobId', '=', jobId).where('id', '=', testId).execute();
    return saveJob({});
  });
}
