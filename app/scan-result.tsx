import type { ReactElement } from 'react';
import { ScanResultScreen } from '@/components/scan/scan-result-screen';
import { useRouteParameter } from '@/hooks/use-route-parameter';

export default function ScanResultRoute(): ReactElement {
  return <ScanResultScreen scanRecordId={useRouteParameter('scanRecordId')} />;
}
