import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';

/** `scanRecordId` carries over what an unmatched barcode held. */
export function EnterByHandButton({ scanRecordId }: { scanRecordId?: string }): ReactElement {
  return (
    <Button
      icon="pencil-outline"
      label="Enter boiler by hand"
      onPress={() => router.push({ pathname: '/scan-result', params: { scanRecordId } })}
    />
  );
}
