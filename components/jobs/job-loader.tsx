import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { useJob } from '@/hooks/jobs/use-jobs';
import type { FullJob } from '@/utils/jobs/job';

export interface JobRouteProps {
  jobId: string | undefined;
}

interface JobLoaderProps extends JobRouteProps {
  renderScreen: (job: FullJob) => ReactElement;
}

/** The loading, error and not-found states of every route that has a job's id. */
export function JobLoader({ jobId, renderScreen }: JobLoaderProps): ReactElement {
  const jobQuery = useJob(jobId);
  // Tested before the query's status, so that a failed refetch never unmounts a form with unsaved text.
  if (jobQuery.data) return renderScreen(jobQuery.data);
  if (jobQuery.isSuccess) return <NotFoundScreen title="Job not found" detail="It may have been deleted." />;
  return (
    <Screen title="Job">
      <QueryFallback query={jobQuery} errorTitle="Couldn't load this job" />
    </Screen>
  );
}
