import prettyBytes from 'pretty-bytes';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { layoutStyles } from '@/components/ui/layout-styles';
import { useReceivedBytes } from '@/hooks/documents/use-download-queue';
import type { LibraryDocument } from '@/utils/documents/library-document';
import { ProgressBar } from './progress-bar';

export function DownloadProgress({ document }: { document: LibraryDocument }): ReactElement {
  const receivedBytes = useReceivedBytes(document.contentHash);
  return (
    <View style={layoutStyles.column}>
      <ProgressBar label="Download progress" fraction={receivedBytes / document.sizeBytes} />
      <AppText variant="caption" color="secondaryText" isCentered>
        {prettyBytes(receivedBytes)} of {prettyBytes(document.sizeBytes)}
      </AppText>
    </View>
  );
}
