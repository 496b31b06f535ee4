import { createFakeApi } from '@/dev/fakes/fake-api';
import { createInMemoryFileStore } from '@/dev/fakes/in-memory-file-store';
import { createNetworkSwitches } from '@/dev/fakes/network-switches';
import { createCatalogueDatabase } from '@/tests/support/create-catalogue-database';
import { createPickedFile, publishManual } from '@/tests/support/test-manuals';
import { createApiClient } from '@/utils/api/api-client';
import { upsertDocuments } from '@/utils/catalogue/catalogue-repository';
import { addPdf } from '@/utils/documents/added-pdfs';
import { getLocalPath } from '@/utils/documents/document-storage';
import { createDownloadQueue } from '@/utils/documents/download-queue';
import { enqueueDownloads } from '@/utils/documents/download-repository';
import { findDocument } from '@/utils/documents/library-repository';

/** A phone with Testmake's Combi 24 and Combi 30, Othermake's System 18, and a catalogue document for each of `manuals`. */
export async function createTestLibrary(manuals = [{ id: 'manual' }]) {
  const database = await createCatalogueDatabase([
    { model: 'Combi 24' },
    { model: 'Combi 30' },
    { model: 'System 18', manufacturer: 'Othermake' },
  ]);
  const api = createFakeApi();
  const network = createNetworkSwitches(api.sendRequest);
  const fileStore = createInMemoryFileStore(network.sendRequest);
  const queueOptions = {
    database,
    fileStore,
    apiClient: createApiClient('https://api.flueprint.test', network.sendRequest),
    isOnline: jest.fn(() => true),
    onChange: jest.fn(),
    onProgress: jest.fn(),
    onInvalidFile: jest.fn(),
  };
  let queue = createDownloadQueue(queueOptions);

  const library = {
    ...queueOptions,
    api,
    network,
    getDocument: (id) => findDocument(database, id),
    publishManuals: (fieldSets) =>
      upsertDocuments(
        database,
        fieldSets.map((fields) => publishManual(api, fields)),
      ),
    enqueueManuals: async (...ids) => enqueueDownloads(database, await Promise.all(ids.map(library.getDocument))),
    processDownloads: () => queue.processDownloads(),
    downloadManuals: (...ids) => library.enqueueManuals(...ids).then(library.processDownloads),
    /** Resolves once half of the file has arrived. No more does, until the download is aborted. */
    startEndlessDownload: (id) =>
      new Promise((resolve) => {
        jest.spyOn(fileStore, 'downloadFile').mockImplementationOnce((_url, localPath, { signal }) => {
          fileStore.files.set(localPath, Buffer.from('%PDF-'));
          resolve();
          return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
        });
        library.downloadManuals(id);
      }),
    relaunchApp: () => {
      queue = createDownloadQueue(queueOptions);
      return queue.processDownloads();
    },
    addPickedFile: ({ id = 'added', boilerModelId = 'Combi 24', ...fileFields } = {}) =>
      addPdf(library, { id, boilerModelId, pickedFile: createPickedFile(fileStore, fileFields) }),
    /** The text of the file that the viewer would open, or null when there is none. */
    readDocument: async (id) => {
      const document = await library.getDocument(id);
      return document.storedHash && Buffer.from(fileStore.files.get(getLocalPath(document))).toString();
    },
  };
  await library.publishManuals(manuals);
  return library;
}
