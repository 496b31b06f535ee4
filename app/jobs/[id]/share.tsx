import type { ReactElement } from 'react';
import { ShareRecordScreen } from '@/components/jobs/share-record-screen';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function ShareRecordRoute(): ReactElement {
  return <ShareRecordScreen jobId={useRouteParameter('id')} />;
}
