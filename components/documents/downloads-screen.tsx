import type { ReactElement } from 'react';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { StatusBadge } from '@/components/ui/status-badge';
import { useDownloadsOverview } from '@/hooks/documents/use-documents';
import { useIsOnline } from '@/hooks/use-is-online';
import { DownloadAllButton } from './download-all-button';
import { DownloadsList } from './downloads-list';

export function DownloadsScreen(): ReactElement {
  const overviewQuery = useDownloadsOverview();
  const isOnline = useIsOnline();
  const availableGroups = overviewQuery.data?.available ?? [];

  return (
    <Screen
      title="Downloads"
      badge={!isOnline && <StatusBadge label="Offline" icon="cloud-off-outline" />}
      footer={availableGroups.length > 0 && <DownloadAllButton groups={availableGroups} />}
      isScrollable={!overviewQuery.isSuccess}
    >
      <QueryFallback query={overviewQuery} errorTitle="Couldn't load your downloads" />
      {overviewQuery.isSuccess && <DownloadsList overview={overviewQuery.data} />}
    </Screen>
  );
}
