import type { ReactElement } from 'react';
import { BoilerDetailScreen } from '@/components/boilers/boiler-detail-screen';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function BoilerDetailRoute(): ReactElement {
  return (
    <BoilerDetailScreen boilerModelId={useRouteParameter('id')} scanRecordId={useRouteParameter('scanRecordId')} />
  );
}
