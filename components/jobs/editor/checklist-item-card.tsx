import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { RESULT_STYLES } from '@/components/jobs/result-styles';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { ChoiceGroup, type Choice } from '@/components/ui/choice-group';
import { IconButton } from '@/components/ui/icon-button';
import { layoutStyles } from '@/components/ui/layout-styles';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/components/ui/theme';
import type { ChecklistEntry, ChecklistResult } from '@/utils/jobs/checklist-entry';
import { RESULT_LABELS } from '@/utils/jobs/describe-job';
import type { JobFormValues } from '@/utils/jobs/job-form';
import { MeasurementFields } from './measurement-fields';

const RESULT_CHOICES: Choice<ChecklistResult>[] = (['pass', 'fail', 'na'] as const).map((result) => ({
  value: result,
  label: RESULT_LABELS[result],
  selectedTone: RESULT_STYLES[result].tone,
  selectedIcon: RESULT_STYLES[result].icon,
}));

interface ChecklistItemCardProps {
  control: Control<JobFormValues>;
  index: number;
  /** Shown above the result buttons. */
  children?: ReactNode;
}

export const ChecklistItemCard = memo(function ChecklistItemCard(props: ChecklistItemCardProps): ReactElement {
  const { control, index, children } = props;
  const { value: entry, onChange } = useController({ control, name: `entries.${index}` }).field;
  const [isNoteRequested, setIsNoteRequested] = useState(false);
  const isNoteOpen = isNoteRequested || entry.note !== '' || entry.result === 'fail';
  const changeEntry = (changes: Partial<ChecklistEntry>): void => void onChange({ ...entry, ...changes });

  return (
    <Card style={styles.card}>
      <View style={layoutStyles.row}>
        <AppText variant="strong" style={layoutStyles.fill}>
          {entry.text}
        </AppText>
        <IconButton
          icon="note-edit-outline"
          label={`Add note: ${entry.text}`}
          isDisabled={isNoteOpen}
          onPress={() => setIsNoteRequested(true)}
        />
      </View>
      {entry.measurements.length > 0 && (
        <MeasurementFields
          measurements={entry.measurements}
          onChange={(measurements) => changeEntry({ measurements })}
        />
      )}
      {children}
      <ChoiceGroup
        label={entry.text}
        isLabelHidden
        choices={RESULT_CHOICES}
        value={entry.result}
        onChange={(result) => changeEntry({ result })}
      />
      {isNoteOpen && (
        <TextField
          label="Note"
          value={entry.note}
          isWrapping
          autoCorrect
          autoFocus={isNoteRequested}
          // Keeps the field open while its text is being replaced.
          onFocus={() => setIsNoteRequested(true)}
          onChangeText={(note) => changeEntry({ note })}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: SPACING.small, gap: SPACING.small, marginBottom: SPACING.small },
});
