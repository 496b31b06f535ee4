import type { ReactElement } from 'react';
import { MeterScanScreen } from '@/components/meter-scan/meter-scan-screen';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function MeterScanRoute(): ReactElement {
  return <MeterScanScreen position={useRouteParameter('position') === 'end' ? 'end' : 'start'} />;
}
