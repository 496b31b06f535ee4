import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ConfirmDeleteSheet } from '@/components/ui/confirm-delete-sheet';

interface DiscardTestButtonProps {
  label: string;
  shouldAsk: boolean;
  onDiscard: () => void;
}

export function DiscardTestButton({ label, shouldAsk, onDiscard }: DiscardTestButtonProps): ReactElement {
  const [isAsking, setIsAsking] = useState(false);

  function discardTest(): void {
    setIsAsking(false);
    onDiscard();
  }

  return (
    <>
      <Button icon="restart" label={label} onPress={shouldAsk ? () => setIsAsking(true) : onDiscard} />
      {isAsking && (
        <ConfirmDeleteSheet
          title="Discard this test?"
          message="Its readings have not been saved to a job."
          confirmLabel="Discard and start new"
          onConfirm={discardTest}
          onDismiss={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
