import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDeleteSheet } from '@/components/ui/confirm-delete-sheet';
import { showToast } from '@/components/ui/toast';
import { useDeleteAllData } from '@/hooks/backup/use-delete-all-data';
import { BackUpButton } from './back-up-button';
import { BackupStatus } from './backup-status';

export function DeleteAllDataButton(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteMutation = useDeleteAllData();

  function handleDeleted(): void {
    setIsConfirming(false);
    showToast('success', 'All data deleted');
  }

  return (
    <>
      <Button
        variant="destructive"
        icon="delete-outline"
        label="Delete all data"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDeleteSheet
          title="Delete all data?"
          message="This deletes every job, gas rate test and scan, your recent boilers, your details, downloads and added PDFs. The boiler catalogue stays. You can't undo this."
          confirmLabel="Delete everything"
          isBusy={deleteMutation.isPending}
          onDismiss={() => setIsConfirming(false)}
          onConfirm={() => deleteMutation.mutate(undefined, { onSuccess: handleDeleted })}
        >
          <Card>
            <BackupStatus />
            <BackUpButton label="Back up first" />
          </Card>
        </ConfirmDeleteSheet>
      )}
    </>
  );
}
