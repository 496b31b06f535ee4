import type { ReactElement } from 'react';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Section } from '@/components/ui/section';
import { useJobsBySerial } from '@/hooks/jobs/use-jobs';
import { useNavigateToJob } from '@/hooks/jobs/use-navigate-to-job';
import { JobCard } from './job-card';

export function EarlierJobsSection({ serial }: { serial: string | null }): ReactElement | null {
  const navigateToJob = useNavigateToJob();
  const jobsQuery = useJobsBySerial(serial);
  if (jobsQuery.isPending || jobsQuery.data?.length === 0) return null;

  return (
    <Section title="Earlier jobs on this boiler">
      <QueryFallback query={jobsQuery} errorTitle="Couldn't load earlier jobs" />
      {jobsQuery.data?.map((job) => (
        <JobCard key={job.id} job={job} onSelect={navigateToJob} />
      ))}
    </Section>
  );
}
