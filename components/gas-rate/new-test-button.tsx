import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmDeleteSheet } from '@/components/ui/confirm-delete-sheet';

export function NewTestButton({ hasResult, onConfirm }: { hasResult: boolean; onConfirm: () => void }): ReactElement {
  const [isAsking, setIsAsking] = useState(false);

  function confirmNewTest(): void {
    setIsAsking(false);
    onConfirm();
  }

  return (
    <>
      <Button icon="restart" label="New test" onPress={hasResult ? () => setIsAsking(true) : onConfirm} />
      {isAsking && (
        <ConfirmDeleteSheet
          title="Discard this result?"
          message="Its readings have not been saved to a job."
          confirmLabel="Discard and start new"
          onConfirm={confirmNewTest}
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
