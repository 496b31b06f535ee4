import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useSaveToJob, useStartJob } from '@/hooks/jobs/use-job-mutations';
import { useOpenJobs } from '@/hooks/jobs/use-jobs';
import type { Job } from '@/utils/jobs/job';
import { isDifferentBoiler, toJobBoiler } from '@/utils/jobs/job-boiler';
import type { JobInput, SaveToJobRequest } from '@/utils/jobs/save-to-job-repository';
import { BoilerComparison } from './boiler-comparison';
import { JobCard } from './job-card';
import { JOB_REFUSAL_MESSAGES } from './job-refusal-messages';

interface SaveToJobSheetProps extends JobInput {
  /** The caller closes the sheet. */
  onSaved: (jobId: string) => void;
  onDismiss: () => void;
}

/** Offers a new job or an open one, and asks before mixing two boilers in one job. */
export function SaveToJobSheet({ onSaved, onDismiss, ...input }: SaveToJobSheetProps): ReactElement {
  const openJobsQuery = useOpenJobs();
  const startMutation = useStartJob();
  const saveMutation = useSaveToJob();
  const isSaving = startMutation.isPending || saveMutation.isPending;
  const incomingBoiler = toJobBoiler(input);

  function saveToNewJob(): void {
    if (!isSaving) startMutation.mutate(input, { onSuccess: (jobId) => onSaved(jobId) });
  }

  function saveToOpenJob(request: SaveToJobRequest): void {
    if (isSaving) return;
    saveMutation.mutate(request, {
      onSuccess: ({ kind }) => {
        if (kind === 'SAVED') onSaved(request.jobId);
        else if (kind !== 'DIFFERENT_BOILER') showToast('error', JOB_REFUSAL_MESSAGES[kind]);
      },
    });
  }

  const newJobButton = (
    <Button variant="primary" icon="plus" label="New job" isBusy={startMutation.isPending} onPress={saveToNewJob} />
  );

  if (saveMutation.data?.kind === 'DIFFERENT_BOILER') {
    const { job } = saveMutation.data;
    const request = { ...input, jobId: job.id };
    return (
      <Sheet title="That job has a different boiler" dismissLabel="Choose another job" onDismiss={saveMutation.reset}>
        <BoilerComparison jobBoiler={job} incomingBoiler={incomingBoiler} />
        {newJobButton}
        {input.gasRateResult && (
          <Button
            label="Save and keep the job's boiler"
            onPress={() => saveToOpenJob({ ...request, boilerModel: null, scanRecord: null })}
          />
        )}
        <Button
          label="Save and replace the job's boiler"
          onPress={() => saveToOpenJob({ ...request, canReplaceBoiler: true })}
        />
      </Sheet>
    );
  }

  const [otherBoilerJobs, compatibleJobs] = partition(openJobsQuery.data ?? [], (job) =>
    isDifferentBoiler(job, incomingBoiler),
  );
  const renderJob = (job: Job): ReactElement => (
    <JobCard key={job.id} job={job} onSelect={(jobId) => saveToOpenJob({ ...input, jobId })} />
  );
  return (
    <Sheet title="Save to which job?" onDismiss={onDismiss}>
      {compatibleJobs.map(renderJob)}
      {newJobButton}
      <QueryFallback query={openJobsQuery} errorTitle="Couldn't load your open jobs" />
      {otherBoilerJobs.map(renderJob)}
    </Sheet>
  );
}
