import { debounce } from 'es-toolkit';
import { getDownloadPath } from './document-storage';
import type { DownloadOptions, FileStore } from './file-store';
import { hasPdfHeader } from './has-pdf-header';
import type { DownloadFailure } from './library-document';

/** A download may take any time, as long as some bytes arrive this often. */
const STALL_TIMEOUT_MS = 30_000;
/** Downloads leave this much free, so that a job can still be saved. */
const RESERVED_BYTES = 20_000_000;

interface PdfRequest extends DownloadOptions {
  url: string;
  contentHash: string;
  sizeBytes: number;
}

async function receiveFile(
  fileStore: FileStore,
  { url, sizeBytes, signal, onProgress }: PdfRequest,
  localPath: string,
): Promise<DownloadFailure | null> {
  const controller = new AbortController();
  const restartStallTimeout = debounce(() => controller.abort(), STALL_TIMEOUT_MS);
  let isOversized = false;

  function handleProgress(receivedBytes: number): void {
    restartStallTimeout();
    isOversized = receivedBytes > sizeBytes;
    if (isOversized) controller.abort();
    else onProgress(receivedBytes);
  }

  try {
    handleProgress(0);
    await fileStore.downloadFile(url, localPath, {
      signal: AbortSignal.any([signal, controller.signal]),
      onProgress: handleProgress,
    });
    return null;
  } catch {
    if (isOversized) return 'INVALID_FILE';
    // Neither platform gives a full disk its own error code.
    return fileStore.getFreeBytes() < RESERVED_BYTES ? 'STORAGE_FULL' : 'NETWORK';
  } finally {
    restartStallTimeout.cancel();
  }
}

/** Resolves to null once the whole, verified PDF is at its download path. A failure leaves no file behind. */
export async function downloadPdf(fileStore: FileStore, request: PdfRequest): Promise<DownloadFailure | null> {
  const { contentHash, sizeBytes } = request;
  if (fileStore.getFreeBytes() < sizeBytes + RESERVED_BYTES) return 'STORAGE_FULL';

  const localPath = getDownloadPath(contentHash);
  const temporaryPath = `${localPath}.part`;
  try {
    const failure = await receiveFile(fileStore, request, temporaryPath);
    if (failure) return failure;
    const isValid = hasPdfHeader(fileStore, temporaryPath) && (await fileStore.hashFile(temporaryPath)) === contentHash;
    if (!isValid) return 'INVALID_FILE';
    await fileStore.moveFile(temporaryPath, localPath);
    return null;
  } catch {
    return 'INTERRUPTED';
  } finally {
    fileStore.deleteFile(temporaryPath);
  }
}
