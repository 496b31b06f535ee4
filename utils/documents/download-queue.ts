import { limitAsync } from 'es-toolkit';
import type { ApiClient } from '@/utils/api/api-client';
import { getDownloadPath, type DocumentStorage } from './document-storage';
import { downloadPdf } from './download-pdf';
import { claimNextDownload, finishActiveDownload, hasActiveDownload, type RemoteFile } from './download-repository';
import { reconcileDownloads } from './reconcile-downloads';
import { recoverDocuments } from './recover-documents';

interface DownloadQueueOptions extends DocumentStorage {
  apiClient: Pick<ApiClient, 'getDocumentUrl'> | null;
  isOnline: () => boolean;
  /** A document's state may have changed. */
  onChange: () => void;
  onProgress: (contentHash: string, receivedBytes: number) => void;
  /** The server sent another file than the catalogue describes, so the catalogue may be out of date. */
  onInvalidFile: () => void;
}

export interface DownloadQueue {
  /**
   * Aborts the active download if its row is gone, then downloads the queued rows one at a time. Call it after each
   * change to the rows, the catalogue or the network. It resolves when the queue is empty or the phone is offline.
   */
  processDownloads: () => Promise<void>;
  /** While paused, the active download is aborted and no other starts. */
  setPaused: (isPaused: boolean) => void;
}

/** The queue itself is the documentDownloads table, so it survives a restart. Create one worker for it a launch. */
export function createDownloadQueue(options: DownloadQueueOptions): DownloadQueue {
  const { database, fileStore, apiClient, isOnline, onChange, onProgress, onInvalidFile } = options;
  let activeController: AbortController | null = null;
  let hasRecovered = false;
  let isPaused = false;

  async function runDownload({ contentHash, sizeBytes }: RemoteFile, url: string): Promise<void> {
    activeController = new AbortController();
    const failure = await downloadPdf(fileStore, {
      url,
      contentHash,
      sizeBytes,
      signal: activeController.signal,
      onProgress: (receivedBytes) => onProgress(contentHash, receivedBytes),
    });
    const isRecorded = await finishActiveDownload(database, failure);
    if (!isRecorded) fileStore.deleteFile(getDownloadPath(contentHash));
    if (failure === 'INVALID_FILE') onInvalidFile();
  }

  const drainQueue = limitAsync(async () => {
    // A row still in state 'downloading' was left by a killed app or a failed database write.
    await finishActiveDownload(database, 'INTERRUPTED');
    if (!hasRecovered) await recoverDocuments(options);
    hasRecovered = true;

    while (!isPaused) {
      await reconcileDownloads(options);
      const remoteFile = apiClient && isOnline() ? await claimNextDownload(database) : null;
      onChange();
      if (!apiClient || !remoteFile) return;
      await runDownload(remoteFile, apiClient.getDocumentUrl(remoteFile.remotePath));
    }
  }, 1);

  return {
    processDownloads: async () => {
      // Captured before the await, so that a later download is not aborted.
      const controller = activeController;
      if (!(await hasActiveDownload(database))) controller?.abort();
      await drainQueue();
    },
    setPaused: (shouldPause) => {
      isPaused = shouldPause;
      if (isPaused) activeController?.abort();
    },
  };
}
