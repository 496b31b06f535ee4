import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FactGrid } from '@/components/ui/fact-grid';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Section } from '@/components/ui/section';
import { showToast } from '@/components/ui/toast';
import { useCatalogueStatus, useCatalogueSync } from '@/hooks/catalogue/use-catalogue-sync';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServices } from '@/hooks/use-services';
import { formatCount } from '@/utils/text/format-count';
import { formatDate } from '@/utils/text/format-date';

export function CatalogueSection(): ReactElement {
  const { apiClient } = useServices();
  const isOnline = useIsOnline();
  const statusQuery = useCatalogueStatus();
  const syncQuery = useCatalogueSync();

  async function checkForChanges(): Promise<void> {
    if (!isOnline) return showToast('error', 'Offline – the catalogue updates when you have signal');
    const { data: result, isError } = await syncQuery.refetch({ cancelRefetch: false });
    if (isError || result?.kind !== 'SYNCED') {
      return showToast('error', "Couldn't update the catalogue – the copy on this phone still works. Try again later");
    }
    showToast('success', result.changedRowCount > 0 ? 'Catalogue updated' : 'The catalogue is up to date');
  }

  return (
    <Section title="Boiler catalogue">
      <Card>
        <QueryFallback query={statusQuery} errorTitle="Couldn't read the catalogue" />
        {statusQuery.isSuccess && (
          <FactGrid
            facts={[
              { label: 'On this phone', value: formatCount(statusQuery.data.modelCount, 'model') },
              {
                label: 'Last updated',
                value: statusQuery.data.syncedAt === null ? 'With the app' : formatDate(statusQuery.data.syncedAt),
              },
            ]}
          />
        )}
        {apiClient && (
          <Button
            icon="refresh"
            label="Check now"
            isBusy={syncQuery.isFetching}
            onPress={() => void checkForChanges()}
          />
        )}
      </Card>
    </Section>
  );
}
