import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { LoadingState } from '@/components/ui/loading-state';
import { Screen } from '@/components/ui/screen';

interface ReadingBadgeScreenProps {
  /** Null once the phone is doing the reading. */
  onSkipCloud: (() => void) | null;
  onCancel: () => void;
}

export function ReadingBadgeScreen({ onSkipCloud, onCancel }: ReadingBadgeScreenProps): ReactElement {
  return (
    <Screen title="Scan">
      <LoadingState message="Reading badge…">
        {onSkipCloud && <Button icon="cellphone" label="Read on this phone instead" onPress={onSkipCloud} />}
        <Button label="Cancel" onPress={onCancel} />
      </LoadingState>
    </Screen>
  );
}
