import type { ReactElement } from 'react';
import { BrandMark } from '@/components/ui/brand-mark';
import { Button } from '@/components/ui/button';
import { MessageState } from '@/components/ui/message-state';
import { Screen } from '@/components/ui/screen';

interface FatalErrorScreenProps {
  title: string;
  detail: string;
  onRetry?: () => void;
}

/** Shown in place of the whole app, so it has no back button. */
export function FatalErrorScreen({ title, detail, onRetry }: FatalErrorScreenProps): ReactElement {
  return (
    <Screen
      title="Flueprint"
      leading={<BrandMark />}
      footer={onRetry && <Button variant="main" icon="refresh" label="Try again" onPress={onRetry} />}
    >
      <MessageState icon="alert-circle-outline" title={title} detail={detail} />
    </Screen>
  );
}
