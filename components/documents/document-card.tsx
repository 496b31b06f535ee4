import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { layoutStyles } from '@/components/ui/layout-styles';
import { LinkCard } from '@/components/ui/link-card';
import { StatusBadge } from '@/components/ui/status-badge';
import { SPACING } from '@/components/ui/theme';
import { useEnqueueDownloads } from '@/hooks/documents/use-download-actions';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatKindAndSize, getStatusDetail } from '@/utils/documents/describe-document';
import { isStored, needsDownload, type LibraryDocument } from '@/utils/documents/library-document';
import { DownloadButton } from './download-button';
import { DownloadProgress } from './download-progress';
import { getStatusBadge } from './get-status-badge';

interface DocumentCardProps {
  document: LibraryDocument;
  deleteAction: { label: string; onPress: () => void } | null;
}

/** A tap opens the document, and downloads it first if the phone has no copy. */
export function DocumentCard({ document, deleteAction }: DocumentCardProps): ReactElement {
  const isOnline = useIsOnline();
  const enqueueDownloads = useEnqueueDownloads();
  const badge = getStatusBadge(document, isOnline);
  const statusDetail = getStatusDetail(document, isOnline);
  const kindAndSize = formatKindAndSize(document);

  function openDocument(): void {
    if (needsDownload(document) && !isStored(document)) enqueueDownloads([document]);
    router.push({ pathname: '/documents/[id]', params: { id: document.id } });
  }

  return (
    <Card style={styles.card}>
      <LinkCard label={`${document.title}, ${kindAndSize}, ${badge.label}`} style={styles.link} onPress={openDocument}>
        <AppText variant="strong">{document.title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {kindAndSize}
        </AppText>
      </LinkCard>
      <View style={styles.status}>
        <View style={layoutStyles.wrappingRow}>
          <View style={styles.badge}>
            <StatusBadge {...badge} />
          </View>
          {needsDownload(document) && <DownloadButton document={document} style={styles.button} />}
          {deleteAction && (
            <Button
              {...deleteAction}
              aria-label={`${deleteAction.label}: ${document.title}`}
              variant="destructive"
              icon="delete-outline"
              style={styles.button}
            />
          )}
        </View>
        {statusDetail !== null && <AppText variant="caption">{statusDetail}</AppText>}
        {document.downloadState === 'downloading' && <DownloadProgress document={document} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: SPACING.small },
  link: { borderWidth: 0, paddingBottom: 0 },
  status: { gap: SPACING.small, padding: SPACING.medium, paddingTop: 0 },
  // The badge takes a shared line's spare width, and a button fills a line that it wraps onto.
  badge: { flexGrow: 100, maxWidth: '100%', alignItems: 'flex-start', justifyContent: 'center' },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.medium },
});
