import { compact } from 'es-toolkit';
import type { GasRateResult, GasRateTest } from '@/utils/gas-rate/gas-rate-test';
import { saveScanRecord } from '@/utils/scan/scan-record-repository';
import { createChecklist } from './checklist-templates';
import type { FullJob, Job } from './job';
import { isDifferentBoiler, mergeJobBoilers, replaceJobBoiler, toJobBoiler, type BoilerSource } from './job-boiler';
import { deleteScanIfUnused, insertFullJobs } from './job-repository';
import { toTestRow } from './job-rows';
import { changeOpenJob, type JobServices, type JobWriteResult } from './open-job-repository';

/** What another screen hands to a job. */
export interface JobInput extends BoilerSource {
  gasRateResult?: GasRateResult;
}

export interface SaveToJobRequest extends JobInput {
  jobId: string;
  /** True once the engineer has agreed to replace the job's different boiler. */
  canReplaceBoiler?: boolean;
}

export type SaveToJobResult = JobWriteResult | { kind: 'DIFFERENT_BOILER'; job: Job };

function createGasRateTest({ generateId }: JobServices, jobId: string, result: GasRateResult): GasRateTest {
  return { ...result, id: generateId(), jobId };
}

/** Stores a new service job with the scan and result of `input`, and returns its id. */
export async function startJob(services: JobServices, input: JobInput): Promise<string> {
  const { scanRecord, gasRateResult } = input;
  const id = services.generateId();
  const createdAt = new Date(services.clock.getNowMs()).toISOString();
  const job: FullJob = {
    id,
    type: 'service',
    status: gasRateResult ? 'in_progress' : 'draft',
    createdAt,
    updatedAt: createdAt,
    completedAt: null,
    amendedAt: null,
    addressLabel: '',
    ...toJobBoiler(input),
    boilerAge: null,
    safetyOutcome: null,
    notes: '',
    entries: createChecklist('service'),
    gasRateTests: gasRateResult ? [createGasRateTest(services, id, gasRateResult)] : [],
  };

  await services.database.transaction().execute(async (transaction) => {
    if (scanRecord) await saveScanRecord(transaction, scanRecord);
    await insertFullJobs(transaction, [job]);
  });
  return id;
}

/** Adds a boiler's details, a gas rate result or both to an open job. DIFFERENT_BOILER changes nothing. */
export function saveToJob(services: JobServices, request: SaveToJobRequest): Promise<SaveToJobResult> {
  const { jobId, scanRecord, gasRateResult, canReplaceBoiler = false } = request;
  const incomingBoiler = toJobBoiler(request);

  return changeOpenJob<SaveToJobResult>(services, jobId, async ({ transaction, job, saveJob }) => {
    const isDifferent = isDifferentBoiler(job, incomingBoiler);
    if (isDifferent && !canReplaceBoiler) return { kind: 'DIFFERENT_BOILER', job };

    if (scanRecord) await saveScanRecord(transaction, scanRecord);
    if (gasRateResult) {
      const testRow = toTestRow(createGasRateTest(services, jobId, gasRateResult));
      await transaction.insertInto('gasRateTests').values(testRow).execute();
    }
    const result = await saveJob({
      ...(isDifferent ? replaceJobBoiler(job, incomingBoiler) : mergeJobBoilers(job, incomingBoiler)),
      status: gasRateResult ? 'in_progress' : job.status,
    });
    // The job keeps one scan. The other would outlive the job, with its serial number.
    for (const id of compact([job.scanRecordId, scanRecord?.id])) await deleteScanIfUnused(transaction, id);
    return result;
  });
}
