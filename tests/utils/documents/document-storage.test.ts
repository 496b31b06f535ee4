import appConfig from '@/app.json';
import { ADDED_PDFS_DIRECTORY, DOWNLOADS_DIRECTORY } from '@/utils/documents/document-storage';

test("app.json excludes both document directories from Android's cloud backup", () => {
  expect(appConfig.expo.plugins).toContainEqual([
    './plugins/with-backup-exclusions',
    { directories: [DOWNLOADS_DIRECTORY, ADDED_PDFS_DIRECTORY] },
  ]);
});
