import type { ReactElement } from 'react';
import { LinkRow } from '@/components/ui/link-row';
import { useUpdateSettings } from '@/hooks/settings/use-settings';
import { useServices } from '@/hooks/use-services';

/** Opens Android's "Alarms & reminders" setting. Renders nothing on a system without one. */
export function ExactAlarmLink(): ReactElement | null {
  const { timerAlerter, openAppSettings } = useServices();
  const updateSettings = useUpdateSettings();
  const { openExactAlarmSettings } = timerAlerter;
  if (!openExactAlarmSettings) return null;

  const openSetting = (): void => {
    updateSettings({ hasOpenedExactAlarmSettings: true });
    openExactAlarmSettings().catch(openAppSettings);
  };

  return (
    <LinkRow
      icon="alarm"
      label="Allow exact alarms"
      hint="Or the timer can alert late in the background."
      onPress={openSetting}
    />
  );
}
