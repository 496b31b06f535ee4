import type { ReactElement } from 'react';
import { GasRateScreen } from '@/components/gas-rate/gas-rate-screen';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function GasRateRoute(): ReactElement {
  return (
    <GasRateScreen
      boilerModelId={useRouteParameter('boilerModelId')}
      scanRecordId={useRouteParameter('scanRecordId')}
      jobId={useRouteParameter('jobId')}
    />
  );
}
