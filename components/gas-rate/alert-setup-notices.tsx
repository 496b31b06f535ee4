import type { ReactElement } from 'react';
import { LinkRow } from '@/components/ui/link-row';
import { useCanNotify } from '@/hooks/gas-rate/use-can-notify';
import { useSettings } from '@/hooks/settings/use-settings';
import { useServices } from '@/hooks/use-services';
import { ExactAlarmLink } from './exact-alarm-link';

/** Says what would keep the timer from alerting in the background, and opens its setting. */
export function AlertSetupNotices(): ReactElement | null {
  const { openAppSettings } = useServices();
  const canNotify = useCanNotify();
  const { hasOpenedExactAlarmSettings } = useSettings();

  if (canNotify) return hasOpenedExactAlarmSettings ? null : <ExactAlarmLink />;
  return (
    <LinkRow
      icon="bell-off-outline"
      label="Notifications are off"
      hint="The timer alerts only while Flueprint is open."
      onPress={() => void openAppSettings()}
    />
  );
}
