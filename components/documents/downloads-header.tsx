import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { SPACING } from '@/components/ui/theme';
import { useCancelDownloads } from '@/hooks/documents/use-download-actions';
import type { DownloadsOverview } from '@/utils/documents/downloads-overview';
import { isDownloadPending } from '@/utils/documents/library-document';
import { formatCount } from '@/utils/text/format-count';
import { LowStorageNotice } from './low-storage-notice';
import { StorageCard } from './storage-card';

export function DownloadsHeader({ overview }: { overview: DownloadsOverview }): ReactElement {
  const { usedBytes, requested } = overview;
  const cancelDownloads = useCancelDownloads();
  const pendingDocuments = requested.flatMap((group) => group.documents).filter(isDownloadPending);

  return (
    <View style={styles.header}>
      <StorageCard usedBytes={usedBytes} />
      <LowStorageNotice />
      {pendingDocuments.length > 1 && (
        <Button
          icon="close"
          label={`Cancel ${formatCount(pendingDocuments.length, 'download')}`}
          onPress={() => cancelDownloads(pendingDocuments)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.medium, paddingTop: SPACING.medium },
});
