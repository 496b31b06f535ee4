import type { ReactElement } from 'react';
import { JobBoilerScreen } from '@/components/jobs/job-boiler-screen';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function JobBoilerRoute(): ReactElement {
  return <JobBoilerScreen jobId={useRouteParameter('id')} />;
}
