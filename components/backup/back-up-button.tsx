import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { layoutStyles } from '@/components/ui/layout-styles';
import { useShareBackup } from '@/hooks/backup/use-backup';
import { useUpdateSettings } from '@/hooks/settings/use-settings';

/** A cancelled share sheet looks the same to the app as a used one, so the engineer confirms that the file is saved. */
export function BackUpButton({ label }: { label: string }): ReactElement {
  const updateSettings = useUpdateSettings();
  const { mutate: shareBackup, reset: closeQuestion, data: sharedAt, isPending } = useShareBackup();

  function confirmBackup(): void {
    updateSettings({ lastBackupAt: sharedAt });
    closeQuestion();
  }

  if (sharedAt === undefined) {
    return (
      <Button variant="primary" icon="export-variant" label={label} isBusy={isPending} onPress={() => shareBackup()} />
    );
  }
  // Not a Sheet: its button would lie exactly over "Delete everything".
  return (
    <View style={layoutStyles.column}>
      <AppText variant="strong" role="alert">
        Did you save the backup?
      </AppText>
      <View style={layoutStyles.row}>
        <Button variant="primary" label="Saved" style={layoutStyles.fill} onPress={confirmBackup} />
        <Button label="Not saved" style={layoutStyles.fill} onPress={closeQuestion} />
      </View>
    </View>
  );
}
