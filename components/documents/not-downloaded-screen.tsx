import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { MessageState } from '@/components/ui/message-state';
import { Screen } from '@/components/ui/screen';
import { useIsOffline } from '@/hooks/catalogue/use-catalogue-sync';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatKindAndSize, getStatusDetail } from '@/utils/documents/describe-document';
import { needsDownload, type LibraryDocument } from '@/utils/documents/library-document';
import { DownloadButton } from './download-button';
import { DownloadProgress } from './download-progress';
import { getStatusBadge } from './get-status-badge';
import { LowStorageNotice } from './low-storage-notice';

function getMessage(
  document: LibraryDocument,
  isOnline: boolean,
  isServerUnreachable: boolean,
): ComponentProps<typeof MessageState> {
  const detail = getStatusDetail(document, isOnline) ?? undefined;
  const hasNoThroughput = isServerUnreachable && document.failure === 'NETWORK';
  if ((!isOnline || hasNoThroughput) && needsDownload(document)) {
    return { icon: 'cloud-off-outline', title: 'Not downloaded – available when online', detail };
  }
  const { icon, label } = getStatusBadge(document, isOnline);
  return { icon, title: label, detail };
}

/** Stands in for the reader until the phone has the file. */
export function NotDownloadedScreen({ document }: { document: LibraryDocument }): ReactElement {
  const isOnline = useIsOnline();
  const isServerUnreachable = useIsOffline();
  return (
    <Screen title="Manual" footer={needsDownload(document) && <DownloadButton document={document} variant="main" />}>
      <View>
        <AppText variant="heading">{document.title}</AppText>
        <AppText color="secondaryText">{formatKindAndSize(document)}</AppText>
      </View>
      <LowStorageNotice />
      <MessageState {...getMessage(document, isOnline, isServerUnreachable)}>
        {document.downloadState === 'downloading' && <DownloadProgress document={document} />}
      </MessageState>
    </Screen>
  );
}
