import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { useCanNotify } from '@/hooks/gas-rate/use-can-notify';
import { useSettings } from '@/hooks/settings/use-settings';
import { ExactAlarmLink } from './exact-alarm-link';

/** Says what would keep the timer from alerting in the background. */
export function AlertSetupNotices(): ReactElement | null {
  const canNotify = useCanNotify();
  const { hasOpenedExactAlarmSettings } = useSettings();

  if (!canNotify) {
    return (
      <Notice
        icon="bell-off-outline"
        message="Notifications are off"
        detail="Keep Flueprint open during a test. It still beeps and vibrates."
      />
    );
  }
  return hasOpenedExactAlarmSettings ? null : <ExactAlarmLink />;
}
