import { createTestLibrary } from './create-test-library';

afterEach(() => jest.useRealTimers());

async function downloadWithSwitch(library, switchName) {
  library.network.setSwitch(switchName, true);
  await library.downloadManuals('manual');
  library.network.setSwitch(switchName, false);
}

async function downloadOtherContent(library, content) {
  library.api.documentFiles.set('/documents/manual/file', content);
  await library.downloadManuals('manual');
  library.api.documentFiles.set('/documents/manual/file', '%PDF-manual');
}

async function downloadToFullDisk(library) {
  jest.spyOn(library.fileStore, 'getFreeBytes').mockReturnValueOnce(1000);
  await library.downloadManuals('manual');
}

async function killAppDuringDownload(library) {
  // The killed app's stall timeout must never fire.
  jest.useFakeTimers();
  await library.startEndlessDownload('manual');
  await library.relaunchApp();
}

async function deleteReadyFile(library) {
  await library.downloadManuals('manual');
  library.fileStore.files.clear();
  await library.relaunchApp();
}

describe.each([
  ['the download fails midway', 'NETWORK', (library) => downloadWithSwitch(library, 'failDownloadMidway')],
  ['the server answers 500', 'NETWORK', (library) => downloadWithSwitch(library, 'serverError')],
  ['an HTML page is served', 'INVALID_FILE', (library) => downloadOtherContent(library, '<html>')],
  ['one byte differs', 'INVALID_FILE', (library) => downloadOtherContent(library, '%PDF-manuaX')],
  ['the file ends early', 'INVALID_FILE', (library) => downloadOtherContent(library, '%PDF-man')],
  ['the disk is full', 'STORAGE_FULL', downloadToFullDisk],
  ['the app is killed during the download', 'INTERRUPTED', killAppDuringDownload],
  ['a ready file has gone missing', 'FILE_MISSING', deleteReadyFile],
])('when %s', (_situation, failure, causeFailure) => {
  let library;
  beforeEach(async () => {
    library = await createTestLibrary([{ id: 'manual', content: '%PDF-manual' }]);
    await causeFailure(library);
  });

  test(`the document fails with ${failure}`, async () => {
    expect(await library.getDocument('manual')).toMatchObject({ downloadState: 'failed', failure, storedHash: null });
  });

  test('no file is left', () => {
    expect(library.fileStore.files.size).toBe(0);
  });

  test('a retry succeeds', async () => {
    await library.downloadManuals('manual');

    expect(await library.readDocument('manual')).toBe('%PDF-manual');
  });
});
