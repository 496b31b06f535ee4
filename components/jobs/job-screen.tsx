import type { ReactElement } from 'react';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { useJournalReplay } from '@/hooks/jobs/use-jobs';
import type { FullJob } from '@/utils/jobs/job';
import { CompletedJob } from './completed/completed-job';
import { JobEditor } from './editor/job-editor';
import { JobLoader, type JobRouteProps } from './job-loader';

function renderJob(job: FullJob): ReactElement {
  if (job.status === 'completed') return <CompletedJob job={job} />;
  // Another type has another checklist, so it needs a new form.
  return <JobEditor key={`${job.id} ${job.type}`} job={job} />;
}

export function JobScreen({ jobId }: JobRouteProps): ReactElement {
  const replayQuery = useJournalReplay(jobId);
  if (replayQuery.isSuccess) return <JobLoader jobId={jobId} renderScreen={renderJob} />;
  return (
    <Screen title="Job">
      <QueryFallback query={replayQuery} errorTitle="Free some storage to save your last changes" />
    </Screen>
  );
}
