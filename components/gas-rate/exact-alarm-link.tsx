import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/app-text';
import { LinkCard } from '@/components/ui/link-card';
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
    <LinkCard icon="alarm" label="Allow exact alarms" onPress={openSetting}>
      <AppText variant="strong">Allow exact alarms</AppText>
      <AppText variant="caption" color="secondaryText">
        Without this, the timer can alert late while Flueprint is in the background.
      </AppText>
    </LinkCard>
  );
}
