import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { CATALOGUE_KEY, DOCUMENTS_KEY } from '@/hooks/query-keys';
import { useIsOnline } from '@/hooks/use-is-online';
import { useServices } from '@/hooks/use-services';
import { type CatalogueStatus, getCatalogueStatus } from '@/utils/catalogue/catalogue-repository';
import { syncCatalogue, type SyncResult } from '@/utils/catalogue/sync-catalogue';

const SYNC_INTERVAL_MS = 60 * 60 * 1000;

/** Syncs at launch and on reconnect, and on return to the foreground when the last sync failed or is an hour old. */
export function useCatalogueSync(): UseQueryResult<SyncResult> {
  const { database, apiClient, clock } = useServices();
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: ['catalogueSync'],
    queryFn: async (): Promise<SyncResult> => {
      if (!apiClient) return { kind: 'UNREACHABLE' };
      const result = await syncCatalogue(database, apiClient, clock.getNowMs);
      // A failed sync may still have applied its first pages.
      for (const key of [CATALOGUE_KEY, DOCUMENTS_KEY]) void queryClient.invalidateQueries({ queryKey: [key] });
      return result;
    },
    networkMode: 'online',
    staleTime: (query) => (query.state.data?.kind === 'SYNCED' ? SYNC_INTERVAL_MS : 0),
    refetchOnMount: false,
    refetchOnReconnect: 'always',
    refetchOnWindowFocus: true,
  });
}

/** True with no network, and after a sync that did not reach the server. */
export function useIsOffline(): boolean {
  const isOnline = useIsOnline();
  const syncResult = useCatalogueSync().data;
  return !isOnline || (syncResult !== undefined && syncResult.kind !== 'SYNCED');
}

export function useCatalogueStatus(): UseQueryResult<CatalogueStatus> {
  const { database } = useServices();
  return useQuery({ queryKey: [CATALOGUE_KEY, 'status'], queryFn: () => getCatalogueStatus(database) });
}
