import { createInMemoryFileStore } from '@/dev/fakes/in-memory-file-store';
import { downloadPdf } from '@/utils/documents/download-pdf';

/** Starts a 100-byte download that receives only what the test reports, and rejects on an abort. */
function startDownload() {
  const fileStore = createInMemoryFileStore();
  const download = { fileStore, result: 'PENDING' };
  fileStore.downloadFile = (_url, _localPath, { signal, onProgress }) =>
    new Promise((_resolve, reject) => {
      Object.assign(download, { reportProgress: onProgress, rejectTransfer: reject });
      signal.addEventListener('abort', reject);
    });
  const request = { url: '', contentHash: 'a', sizeBytes: 100, signal: new AbortController().signal, onProgress() {} };
  downloadPdf(fileStore, request).then((failure) => (download.result = failure));
  return download;
}

beforeEach(() => jest.useFakeTimers());

test('fails with NETWORK when no byte arrives for 30 s', async () => {
  const download = startDownload();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(download.result).toBe('NETWORK');
});

test('received bytes restart the stall timeout', async () => {
  const download = startDownload();

  await jest.advanceTimersByTimeAsync(29_000);
  download.reportProgress(1);
  await jest.advanceTimersByTimeAsync(29_000);

  expect(download.result).toBe('PENDING');
});

test('aborts with INVALID_FILE when more than sizeBytes arrive', async () => {
  const download = startDownload();

  download.reportProgress(101);
  await jest.advanceTimersByTimeAsync(0);

  expect(download.result).toBe('INVALID_FILE');
});

test('fails with STORAGE_FULL when the disk fills during the download', async () => {
  const download = startDownload();

  download.fileStore.capacityBytes = 0;
  download.rejectTransfer(new Error('ENOSPC'));
  await jest.advanceTimersByTimeAsync(0);

  expect(download.result).toBe('STORAGE_FULL');
});
