import type { ReactElement } from 'react';
import { BoilerRow } from '@/components/boilers/boiler-row';
import { navigateToBoiler } from '@/components/navigation';
import { AppText } from '@/components/ui/app-text';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Section } from '@/components/ui/section';
import { useRecentBoilers } from '@/hooks/catalogue/use-recent-boilers';

export function RecentBoilersSection(): ReactElement {
  const recentQuery = useRecentBoilers();
  return (
    <Section title="Recent boilers">
      <QueryFallback query={recentQuery} errorTitle="Couldn't load your recent boilers" />
      {recentQuery.data?.length === 0 && (
        <AppText color="secondaryText">Scan a badge or search, and the boiler will be listed here.</AppText>
      )}
      {recentQuery.data?.map((boilerModel) => (
        <BoilerRow key={boilerModel.id} boilerModel={boilerModel} onSelect={({ id }) => navigateToBoiler(id)} />
      ))}
    </Section>
  );
}
