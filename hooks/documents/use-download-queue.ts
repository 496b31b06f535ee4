import { focusManager, onlineManager, skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use, useEffect, useState } from 'react';
import { useCatalogueSync } from '@/hooks/catalogue/use-catalogue-sync';
import { DOCUMENTS_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import { createDownloadQueue } from '@/utils/documents/download-queue';
import { requeueNetworkFailures } from '@/utils/documents/download-repository';

const PROGRESS_KEY = 'downloadProgress';

export const ProcessDownloadsContext = createContext<(() => void) | null>(null);

/** The returned function has the queue act on a change to the download rows. */
export function useProcessDownloads(): () => void {
  const processDownloads = use(ProcessDownloadsContext);
  if (!processDownloads) throw new Error('useProcessDownloads was called outside a DownloadQueueProvider');
  return processDownloads;
}

/** Runs the app's one queue: at launch, after each catalogue sync, on reconnect and on return to the foreground. */
export function useDownloadQueue(): () => void {
  const { database, fileStore, apiClient } = useServices();
  const queryClient = useQueryClient();
  const { dataUpdatedAt: syncedAtMs, refetch: syncCatalogue } = useCatalogueSync();

  const [queue] = useState(() =>
    createDownloadQueue({
      database,
      fileStore,
      apiClient,
      isOnline: () => onlineManager.isOnline(),
      onChange: () => void queryClient.invalidateQueries({ queryKey: [DOCUMENTS_KEY] }),
      onProgress: (contentHash, receivedBytes) => queryClient.setQueryData([PROGRESS_KEY, contentHash], receivedBytes),
      onInvalidFile: () => void syncCatalogue({ cancelRefetch: false }),
    }),
  );
  const meta = { errorMessage: "Couldn't update your downloads – check the phone's free storage" };
  const { mutate: processDownloads } = useMutation({ mutationFn: queue.processDownloads, meta });
  const { mutate: resumeDownloads } = useMutation({
    mutationFn: () => requeueNetworkFailures(database).then(queue.processDownloads),
    meta,
  });

  // Android can recreate the activity, and so this hook, without ending the first queue's download.
  useEffect(() => {
    queue.setPaused(false);
    return () => queue.setPaused(true);
  }, [queue]);
  useEffect(() => processDownloads(), [processDownloads, syncedAtMs]);
  useEffect(() => onlineManager.subscribe((isOnline) => isOnline && resumeDownloads()), [resumeDownloads]);
  // iOS drops a download's connection when it suspends the app.
  useEffect(() => focusManager.subscribe((isFocused) => isFocused && resumeDownloads()), [resumeDownloads]);

  return processDownloads;
}

export function useReceivedBytes(contentHash: string): number {
  return useQuery<number>({ queryKey: [PROGRESS_KEY, contentHash], queryFn: skipToken }).data ?? 0;
}
