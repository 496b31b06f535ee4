import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BackupSection } from '@/components/backup/backup-section';
import { DeleteAllDataButton } from '@/components/backup/delete-all-data-button';
import { EngineerDetailsSection } from '@/components/jobs/engineer-details-section';
import { LinkRow } from '@/components/ui/link-row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { useSettings, useUpdateSettings } from '@/hooks/settings/use-settings';
import { CatalogueSection } from './catalogue-section';
import { GasRateDefaultsSection } from './gas-rate-defaults-section';

export function SettingsScreen(): ReactElement {
  const { highContrast } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Screen title="Settings">
      <GasRateDefaultsSection />
      <Section title="Display">
        <SwitchRow
          label="High contrast"
          hint="Bold outlines and labels"
          isOn={highContrast}
          onChange={(isOn) => updateSettings({ highContrast: isOn })}
        />
      </Section>
      <EngineerDetailsSection />
      <Section title="Downloads">
        <LinkRow icon="download-outline" label="Manage downloads" onPress={() => router.push('/downloads')} />
      </Section>
      <CatalogueSection />
      <BackupSection />
      <LinkRow
        icon="information-outline"
        label="About, data sources and privacy"
        onPress={() => router.push('/about')}
      />
      <DeleteAllDataButton />
    </Screen>
  );
}
