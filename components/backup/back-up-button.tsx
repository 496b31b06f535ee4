import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useShareBackup } from '@/hooks/backup/use-backup';
import { useUpdateSettings } from '@/hooks/settings/use-settings';

/** A cancelled share sheet looks the same to the app as a used one, so the engineer confirms that the file is saved. */
export function BackUpButton({ label }: { label: string }): ReactElement {
  const updateSettings = useUpdateSettings();
  const { mutate: shareBackup, reset: closeSheet, data: sharedAt, isPending } = useShareBackup();

  function confirmBackup(): void {
    updateSettings({ lastBackupAt: sharedAt });
    closeSheet();
  }

  return (
    <>
      <Button variant="primary" icon="export-variant" label={label} isBusy={isPending} onPress={() => shareBackup()} />
      {sharedAt !== undefined && (
        <Sheet
          title="Did you save the backup?"
          message="Keep it somewhere other than this phone, and keep it private: it holds customers' addresses."
          dismissLabel="Not saved"
          onDismiss={closeSheet}
        >
          <Button variant="primary" icon="check-bold" label="Yes, it's saved" onPress={confirmBackup} />
        </Sheet>
      )}
    </>
  );
}
