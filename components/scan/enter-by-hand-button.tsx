import type { ReactElement } from 'react';
import { navigateToScanResult } from '@/components/navigation';
import { Button } from '@/components/ui/button';

/** `scanRecordId` carries over what an unmatched barcode held. */
export function EnterByHandButton({ scanRecordId }: { scanRecordId?: string }): ReactElement {
  return (
    <Button icon="pencil-outline" label="Enter boiler by hand" onPress={() => navigateToScanResult(scanRecordId)} />
  );
}
