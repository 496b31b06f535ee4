import type { ReactElement } from 'react';
import { JobScreen } from '@/components/jobs/job-screen';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function JobRoute(): ReactElement {
  return <JobScreen jobId={useRouteParameter('id')} />;
}
