import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { StatusBadge } from '@/components/ui/status-badge';
import { SPACING } from '@/components/ui/theme';
import { isOutdated, type StoredDocument } from '@/utils/documents/library-document';
import { WITHDRAWN_BADGE } from './get-status-badge';

/** Names the open PDF, and flags one that may be out of date. */
export function PdfTitleBar({ document }: { document: StoredDocument }): ReactElement {
  return (
    <View style={styles.bar}>
      <AppText variant="label" numberOfLines={1} style={styles.title}>
        {document.title}
      </AppText>
      {isOutdated(document) && (
        <StatusBadge label="Older version – update it in Downloads" icon="alert" tone="warning" />
      )}
      {document.origin === 'withdrawn' && <StatusBadge {...WITHDRAWN_BADGE} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'flex-start',
    gap: SPACING.small,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
  },
  title: { alignSelf: 'stretch' },
});
