import { deleteAllDocuments, deleteDocument, detachDocument } from '@/utils/documents/delete-documents';
import { getDownloadsOverview } from '@/utils/documents/downloads-overview';
import { createTestLibrary } from './create-test-library';

test('a deleted download returns to downloadState none', async () => {
  const library = await createTestLibrary();
  await library.downloadManuals('manual');

  await deleteDocument(library, await library.getDocument('manual'));

  expect(await library.getDocument('manual')).toMatchObject({ downloadState: 'none', storedHash: null });
});

test.each([
  ['manual', 'added'],
  ['added', 'manual'],
])('deleting the %s document keeps the identical %s one readable', async (deletedId, keptId) => {
  const library = await createTestLibrary([{ id: 'manual', content: '%PDF-same' }]);
  await library.downloadManuals('manual');
  await library.addPickedFile({ id: 'added', content: '%PDF-same' });

  await deleteDocument(library, await library.getDocument(deletedId));

  expect(await library.readDocument(keptId)).toBe('%PDF-same');
});

describe('detachDocument with one downloaded file on two models', () => {
  let library;
  beforeEach(async () => {
    library = await createTestLibrary([
      { id: 'first', boilerModelId: 'Combi 24', content: '%PDF-same' },
      { id: 'second', boilerModelId: 'Combi 30', content: '%PDF-same' },
    ]);
    await library.downloadManuals('first');
    await detachDocument(library, await library.getDocument('first'));
    await library.processDownloads();
  });

  test('returns the document to downloadState none', async () => {
    expect(await library.getDocument('first')).toMatchObject({ downloadState: 'none', storedHash: null });
  });

  test('keeps the other document readable', async () => {
    expect(await library.readDocument('second')).toBe('%PDF-same');
  });

  test('a new request restores the document with no download', async () => {
    await library.enqueueManuals('first');

    expect(await library.readDocument('first')).toBe('%PDF-same');
  });

  test('deletes the file with its last document', async () => {
    await detachDocument(library, await library.getDocument('second'));

    expect(library.fileStore.files.size).toBe(0);
  });
});

describe('deleteAllDocuments with a ready, an added, an active and a queued document', () => {
  let library;
  beforeEach(async () => {
    library = await createTestLibrary([{ id: 'ready' }, { id: 'active' }, { id: 'queued' }]);
    await library.downloadManuals('ready');
    await library.addPickedFile();
    await library.startEndlessDownload('active');
    await library.enqueueManuals('queued');
    await deleteAllDocuments(library);
    await library.processDownloads();
  });

  test('leaves no file', () => {
    expect(library.fileStore.files.size).toBe(0);
  });

  test('leaves nothing in Downloads', async () => {
    expect(await getDownloadsOverview(library.database)).toMatchObject({ usedBytes: 0, requested: [] });
  });
});
