import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { MessageState } from '@/components/ui/message-state';
import { Screen } from '@/components/ui/screen';

interface NotFoundScreenProps {
  /** Example: "Job not found". */
  title?: string;
  detail?: string;
}

export function NotFoundScreen({
  title = 'Page not found',
  detail = 'The link may be out of date.',
}: NotFoundScreenProps): ReactElement {
  return (
    <Screen
      title="Flueprint"
      footer={<Button variant="main" icon="home-outline" label="Go to Home" onPress={() => router.dismissTo('/')} />}
    >
      <MessageState icon="help-circle-outline" title={title} detail={detail} />
    </Screen>
  );
}
