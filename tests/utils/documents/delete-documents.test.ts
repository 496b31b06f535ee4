import { deleteAllDocuments, deleteDocument } from '@/utils/documents/delete-documents';
import { getDownloadsOverview } from '@/utils/documents/downloads-overview';
import { createTestLibrary } from './create-test-library';

test('a deleted download can be downloaded again', async () => {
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
