import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/hooks/use-services';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import type { GasRateResult } from '@/utils/gas-rate/gas-rate-test';
import type { JobType, SafetyOutcome } from '@/utils/jobs/job';
import { completeJob, reopenJob, type CompletionResult } from '@/utils/jobs/job-completion-repository';
import { changeJobBoiler, changeJobType, removeGasRateTest } from '@/utils/jobs/job-edit-repository';
import { replayJournal, type JournalServices } from '@/utils/jobs/job-journal-repository';
import { deleteJob } from '@/utils/jobs/job-repository';
import type { JobWriteResult } from '@/utils/jobs/open-job-repository';
import {
  saveToJob,
  startJob,
  type JobInput,
  type SaveToJobRequest,
  type SaveToJobResult,
} from '@/utils/jobs/save-to-job-repository';
import { useInvalidateJobs } from './use-jobs';

type JobMutation<Result, Input> = UseMutationResult<Result, Error, Input>;

function useJobMutation<Result, Input = void>(
  writeJob: (services: JournalServices, input: Input) => Promise<Result>,
): JobMutation<Result, Input> {
  const services = useServices();
  const invalidateJobs = useInvalidateJobs();
  return useMutation({ mutationFn: (input) => writeJob(services, input), onSuccess: invalidateJobs });
}

/** Its result is the new job's id. */
export function useStartJob(): JobMutation<string, JobInput> {
  return useJobMutation(startJob);
}

export function useSaveToJob(): JobMutation<SaveToJobResult, SaveToJobRequest> {
  return useJobMutation(async (services, request) => {
    await replayJournal(services, request.jobId);
    return saveToJob(services, request);
  });
}

/** For a test that the job itself opened. It names no boiler, so the result is never DIFFERENT_BOILER. */
export function useAddGasRateTest(): JobMutation<SaveToJobResult, { jobId: string; result: GasRateResult }> {
  return useJobMutation((services, { jobId, result }) =>
    saveToJob(services, { jobId, boilerModel: null, scanRecord: null, gasRateResult: result }),
  );
}

/** Its input is the test's id. */
export function useRemoveGasRateTest(jobId: string): JobMutation<JobWriteResult, string> {
  return useJobMutation((services, testId) => removeGasRateTest(services, jobId, testId));
}

export function useChangeJobType(jobId: string): JobMutation<JobWriteResult, JobType> {
  return useJobMutation((services, type) => changeJobType(services, jobId, type));
}

export function useChangeJobBoiler(jobId: string): JobMutation<JobWriteResult, BoilerModel> {
  return useJobMutation((services, boilerModel) => changeJobBoiler(services, jobId, boilerModel));
}

export function useCompleteJob(jobId: string): JobMutation<CompletionResult, SafetyOutcome | null> {
  return useJobMutation((services, safetyOutcome) => completeJob(services, jobId, safetyOutcome));
}

export function useReopenJob(jobId: string): JobMutation<void, void> {
  return useJobMutation((services) => reopenJob(services, jobId));
}

export function useDeleteJob(jobId: string): JobMutation<void, void> {
  return useJobMutation(({ database }) => deleteJob(database, jobId));
}
