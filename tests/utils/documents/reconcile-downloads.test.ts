import { deleteCatalogueDocuments } from '@/utils/catalogue/catalogue-repository';
import { deleteDocument } from '@/utils/documents/delete-documents';
import { getDownloadsOverview } from '@/utils/documents/downloads-overview';
import { isOutdated } from '@/utils/documents/library-document';
import { listModelDocuments } from '@/utils/documents/library-repository';
import { createTestLibrary } from './create-test-library';

const VERSION_1 = { id: 'manual', content: '%PDF-version 1' };
const VERSION_2 = { id: 'manual', content: '%PDF-version 2', version: 2 };
const OTHER_MODEL = { id: 'other', boilerModelId: 'Combi 30' };

let library;
beforeEach(async () => {
  library = await createTestLibrary([VERSION_1]);
});

describe('when a downloaded document gets a new version', () => {
  beforeEach(async () => {
    await library.downloadManuals('manual');
    await library.publishManuals([VERSION_2]);
    await library.relaunchApp();
  });

  test('it is marked for re-download', async () => {
    expect(isOutdated(await library.getDocument('manual'))).toBe(true);
  });

  test('the old copy stays readable after a failed update', async () => {
    library.network.setSwitch('failDownloadMidway', true);

    await library.downloadManuals('manual');

    expect(await library.readDocument('manual')).toBe('%PDF-version 1');
  });

  test('the update replaces the old copy', async () => {
    await library.downloadManuals('manual');

    expect([...library.fileStore.files.values()].map((bytes) => Buffer.from(bytes).toString())).toEqual([
      '%PDF-version 2',
    ]);
  });

  test('a model that only the new version covers does not get the old copy', async () => {
    await library.publishManuals([{ ...VERSION_2, ...OTHER_MODEL }]);

    await library.processDownloads();

    expect(await library.readDocument('other')).toBeNull();
  });

  test('the update keeps the old file for another document that uses it', async () => {
    await library.publishManuals([{ ...VERSION_1, ...OTHER_MODEL }]);

    await library.downloadManuals('manual');

    expect(await library.readDocument('other')).toBe('%PDF-version 1');
  });

  test('deleting it deletes the old copy', async () => {
    await deleteDocument(library, await library.getDocument('manual'));

    expect(library.fileStore.files.size).toBe(0);
  });
});

test('a model linked after the download keeps the old copy through a version change', async () => {
  await library.downloadManuals('manual');
  await library.publishManuals([{ ...VERSION_1, ...OTHER_MODEL }]);
  await library.processDownloads();

  await library.publishManuals([VERSION_2, { ...VERSION_2, ...OTHER_MODEL }]);

  expect(await library.readDocument('other')).toBe('%PDF-version 1');
});

test('a queued request moves to the new version', async () => {
  await library.enqueueManuals('manual');
  await library.publishManuals([VERSION_2]);

  await library.processDownloads();

  expect(await library.readDocument('manual')).toBe('%PDF-version 2');
});

test('a queued document that is withdrawn is not requested', async () => {
  await library.enqueueManuals('manual');
  await deleteCatalogueDocuments(library.database, ['manual']);

  await library.processDownloads();

  expect(library.api.requestedPaths).toEqual([]);
});

test('withdrawing one of two documents that share a file keeps the other readable', async () => {
  await library.publishManuals([{ ...VERSION_1, ...OTHER_MODEL }]);
  await library.downloadManuals('manual');

  await deleteCatalogueDocuments(library.database, ['manual']);
  await library.relaunchApp();

  expect(await library.readDocument('other')).toBe('%PDF-version 1');
});

describe('when a downloaded document is withdrawn', () => {
  let listedDocument;
  beforeEach(async () => {
    await library.downloadManuals('manual');
    await deleteCatalogueDocuments(library.database, ['manual']);
    await library.relaunchApp();
    listedDocument = (await getDownloadsOverview(library.database)).requested[0].documents[0];
  });

  test('it leaves its model', async () => {
    expect(await listModelDocuments(library.database, 'Combi 24')).toEqual([]);
  });

  test('Downloads lists it as withdrawn', () => {
    expect(listedDocument).toMatchObject({ origin: 'withdrawn', manufacturer: 'Testmake', title: 'manual' });
  });

  test('it stays readable', async () => {
    expect(await library.readDocument(listedDocument.id)).toBe('%PDF-version 1');
  });

  test('it can be deleted', async () => {
    await deleteDocument(library, listedDocument);

    expect(library.fileStore.files.size).toBe(0);
  });

  test('it is ready again when the server republishes its file under another id', async () => {
    await library.publishManuals([{ ...VERSION_1, id: 'republished' }]);

    expect(await library.readDocument('republished')).toBe('%PDF-version 1');
  });
});
