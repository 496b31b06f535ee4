import { useState, type ReactElement } from 'react';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { useScanRecord } from '@/hooks/scan/use-scan-record';
import { useServices } from '@/hooks/use-services';
import { createScanRecord } from '@/utils/scan/scan-record';
import { ScanResultForm } from './scan-result-form';

/** Without a scan, the fields are empty and the engineer enters the boiler by hand. */
export function ScanResultScreen({ scanRecordId }: { scanRecordId?: string }): ReactElement {
  const services = useServices();
  const [emptyRecord] = useState(() => createScanRecord(services));
  const scanRecordQuery = useScanRecord(scanRecordId);

  if (scanRecordQuery.isSuccess) return <ScanResultForm scanRecord={scanRecordQuery.data ?? emptyRecord} />;
  return (
    <Screen title="Scan Result">
      <QueryFallback query={scanRecordQuery} errorTitle="Couldn't load this scan" />
    </Screen>
  );
}
