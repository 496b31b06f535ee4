import { sql } from 'kysely';
import { cancelDownloads, requeueNetworkFailures } from '@/utils/documents/download-repository';
import { createTestLibrary } from './create-test-library';

const SHARED_MANUALS = [
  { id: 'first', boilerModelId: 'Combi 24', content: '%PDF-shared' },
  { id: 'second', boilerModelId: 'Combi 30', content: '%PDF-shared' },
];

test('a queued document becomes readable', async () => {
  const library = await createTestLibrary([{ id: 'manual', content: '%PDF-1.7 text' }]);

  await library.downloadManuals('manual');

  expect(await library.readDocument('manual')).toBe('%PDF-1.7 text');
});

test('reports the received bytes', async () => {
  const library = await createTestLibrary([{ id: 'manual', content: '%PDF-56789' }]);

  await library.downloadManuals('manual');

  expect(library.onProgress.mock.calls.map(([, receivedBytes]) => receivedBytes)).toEqual([0, 10]);
});

test('downloading a shared file makes it ready for every model', async () => {
  const library = await createTestLibrary(SHARED_MANUALS);

  await library.downloadManuals('first');

  expect(await library.getDocument('second')).toMatchObject({ downloadState: 'ready' });
});

test('requests a shared file once, however often it is queued', async () => {
  const library = await createTestLibrary(SHARED_MANUALS);

  await library.downloadManuals('first', 'second');
  await library.downloadManuals('second');

  expect(library.api.requestedPaths).toHaveLength(1);
});

test('downloads the latest request first', async () => {
  const library = await createTestLibrary([{ id: 'a' }, { id: 'b' }]);
  await library.enqueueManuals('a', 'b');

  await library.downloadManuals('b');

  expect(library.api.requestedPaths).toEqual(['/documents/b/file', '/documents/a/file']);
});

test('a document stays queued while offline', async () => {
  const library = await createTestLibrary();
  library.isOnline.mockReturnValue(false);

  await library.downloadManuals('manual');

  expect(await library.getDocument('manual')).toMatchObject({ downloadState: 'queued' });
});

test('the queue survives a restart', async () => {
  const library = await createTestLibrary();
  await library.enqueueManuals('manual');

  await library.relaunchApp();

  expect(await library.getDocument('manual')).toMatchObject({ downloadState: 'ready' });
});

test('cancelling the active download deletes its partial file', async () => {
  const library = await createTestLibrary();
  await library.startEndlessDownload('manual');

  await cancelDownloads(library.database, [await library.getDocument('manual')]);
  await library.processDownloads();

  expect(library.fileStore.files.size).toBe(0);
});

test('a download that is cancelled and queued again at once completes', async () => {
  const library = await createTestLibrary();
  await library.startEndlessDownload('manual');

  await cancelDownloads(library.database, [await library.getDocument('manual')]);
  await library.downloadManuals('manual');

  expect(await library.readDocument('manual')).toBe('%PDF-manual');
});

test('a download that is cancelled after its last byte leaves no file', async () => {
  const library = await createTestLibrary();
  const document = await library.getDocument('manual');
  library.fileStore.hashFile = () => cancelDownloads(library.database, [document]).then(() => document.contentHash);

  await library.downloadManuals('manual');

  expect(library.fileStore.files.size).toBe(0);
});

test('cancelling keeps a download that has already finished', async () => {
  const library = await createTestLibrary();
  await library.downloadManuals('manual');

  await cancelDownloads(library.database, [await library.getDocument('manual')]);

  expect(await library.readDocument('manual')).toBe('%PDF-manual');
});

test('a failed download does not stop the next', async () => {
  const library = await createTestLibrary([{ id: 'a' }, { id: 'b' }]);
  library.api.documentFiles.delete('/documents/a/file');

  await library.downloadManuals('a', 'b');

  expect(await library.readDocument('b')).toBe('%PDF-b');
});

test('requeueNetworkFailures queues a download that lost its connection', async () => {
  const library = await createTestLibrary();
  library.network.setSwitch('failDownloadMidway', true);
  await library.downloadManuals('manual');

  await requeueNetworkFailures(library.database);

  expect(await library.getDocument('manual')).toMatchObject({ downloadState: 'queued', failure: null });
});

test('a failed database write does not leave a document downloading', async () => {
  const library = await createTestLibrary();
  await sql`CREATE TRIGGER fail BEFORE INSERT ON document_copies BEGIN SELECT RAISE(FAIL, 'disk full'); END`.execute(
    library.database,
  );
  await expect(library.downloadManuals('manual')).rejects.toThrow('disk full');

  await library.processDownloads();

  expect(await library.getDocument('manual')).toMatchObject({ downloadState: 'failed' });
});
