import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OpenJobCard } from '@/components/jobs/open-job-card';
import { BrandMark } from '@/components/ui/brand-mark';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { layoutStyles } from '@/components/ui/layout-styles';
import { Screen } from '@/components/ui/screen';
import { StatusBadge } from '@/components/ui/status-badge';
import { useIsOffline } from '@/hooks/catalogue/use-catalogue-sync';
import { useReturnToRunningTest } from '@/hooks/gas-rate/use-return-to-running-test';
import { HomeTile } from './home-tile';
import { RecentBoilersSection } from './recent-boilers-section';

export function HomeScreen(): ReactElement {
  const isOffline = useIsOffline();
  useReturnToRunningTest();

  return (
    <Screen
      title="Flueprint"
      leading={<BrandMark />}
      badge={isOffline && <StatusBadge icon="cloud-off-outline" label="Offline" />}
      trailing={
        <IconButton icon="cog-outline" label="Settings" tone="header" onPress={() => router.push('/settings')} />
      }
    >
      <View style={layoutStyles.wrappingRow}>
        <HomeTile icon="line-scan" label="Scan Badge" tone="primary" href="/scan" />
        <HomeTile icon="magnify" label="Search" href="/search" />
        <HomeTile icon="meter-gas-outline" label="Gas Rate" href="/gas-rate" />
        <HomeTile icon="clipboard-check-outline" label="Jobs" href="/jobs" />
        <Button
          icon="calendar-search"
          label="FD Decoder"
          style={layoutStyles.wrappingCell}
          onPress={() => router.push('/fd-decoder')}
        />
        <Button
          icon="download-outline"
          label="Downloads"
          style={layoutStyles.wrappingCell}
          onPress={() => router.push('/downloads')}
        />
      </View>
      <OpenJobCard />
      <RecentBoilersSection />
    </Screen>
  );
}
