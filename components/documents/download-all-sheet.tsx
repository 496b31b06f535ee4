import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatCountAndSize } from '@/utils/documents/describe-document';
import type { ManufacturerDocuments } from '@/utils/documents/downloads-overview';
import { LowStorageNotice } from './low-storage-notice';

interface DownloadAllSheetProps {
  group: ManufacturerDocuments;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function DownloadAllSheet({ group, onConfirm, onDismiss }: DownloadAllSheetProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Sheet
      title={`Download all for ${group.manufacturer}?`}
      message={`${formatCountAndSize(group)}. This uses mobile data unless you're on Wi-Fi.`}
      onDismiss={onDismiss}
    >
      <LowStorageNotice plannedBytes={group.totalBytes} />
      {!isOnline && (
        <Notice icon="cloud-off-outline" message="Offline" detail="Downloads start when you're back online." />
      )}
      <Button variant="primary" icon="download-multiple" label="Download all" onPress={onConfirm} />
    </Sheet>
  );
}
