import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { layoutStyles } from '@/components/ui/layout-styles';
import { StatusBadge } from '@/components/ui/status-badge';
import { SPACING, useAppTheme } from '@/components/ui/theme';
import { listReadings } from '@/utils/jobs/assess-measurements';
import type { ChecklistEntry } from '@/utils/jobs/checklist-entry';
import { RESULT_LABELS } from '@/utils/jobs/describe-job';
import { ReadingLine } from './reading-line';
import { RESULT_STYLES } from './result-styles';

/** Checklist entries to read, not to edit. */
export function EntriesCard({ entries }: { entries: ChecklistEntry[] }): ReactElement {
  const { palette } = useAppTheme();
  return (
    <Card style={styles.card}>
      {entries.map(({ itemId, text, result, measurements, note }, index) => (
        <View
          key={itemId}
          accessible
          style={[styles.entry, index > 0 && { borderTopWidth: 1, borderColor: palette.divider }]}
        >
          <View style={[layoutStyles.row, layoutStyles.wrappingRow]}>
            <AppText style={styles.text}>{text}</AppText>
            <StatusBadge label={RESULT_LABELS[result]} {...RESULT_STYLES[result]} />
          </View>
          {listReadings(measurements).map((reading) => (
            <ReadingLine key={reading.label} {...reading} />
          ))}
          {note.trim() !== '' && (
            <AppText variant="caption" color="secondaryText">
              Note: {note.trim()}
            </AppText>
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.small / 2 },
  text: { flexGrow: 1, flexBasis: '60%' },
  entry: { gap: SPACING.small / 2, paddingVertical: SPACING.small },
});
