import type { ReactElement } from 'react';
import { navigateToBoiler } from '@/components/navigation';
import { EnterByHandButton } from '@/components/scan/enter-by-hand-button';
import { Screen } from '@/components/ui/screen';
import { useScanRecord } from '@/hooks/scan/use-scan-record';
import { BoilerSearch } from './boiler-search';

/** `scanRecordId` is a scan that matched no single boiler. Its serial number goes with the boiler chosen here. */
export function SearchScreen({ scanRecordId }: { scanRecordId: string | undefined }): ReactElement {
  const scanRecord = useScanRecord(scanRecordId).data;
  const decodedText = scanRecord?.source === 'barcode' ? (scanRecord.gcNumber ?? scanRecord.rawText) : '';

  return (
    <Screen title="Search" isScrollable={false}>
      <BoilerSearch
        initialQuery={decodedText}
        emptyAction={<EnterByHandButton scanRecordId={scanRecordId} />}
        onSelect={({ id }) => navigateToBoiler(id, scanRecordId)}
      />
    </Screen>
  );
}
