import { difference } from 'es-toolkit';
import { listDocumentFiles, type DocumentStorage } from './document-storage';
import { listStoredFiles } from './library-repository';

/** A phone restored from a backup has the rows without their files. Returns whether any file was missing. */
export async function markMissingFiles({ database, fileStore }: DocumentStorage): Promise<boolean> {
  const expectedFiles = await listStoredFiles(database);
  const existingPaths = new Set(listDocumentFiles(fileStore));
  const missingFiles = expectedFiles.filter((file) => !existingPaths.has(file.localPath));

  for (const { contentHash, isAdded } of missingFiles) {
    if (isAdded) {
      await database
        .updateTable('userDocuments')
        .set({ isMissing: 1 })
        .where('contentHash', '=', contentHash)
        .execute();
    } else {
      await database
        .updateTable('documentDownloads')
        .set({ downloadState: 'failed', failure: 'FILE_MISSING' })
        .where('contentHash', '=', contentHash)
        .execute();
    }
  }
  return missingFiles.length > 0;
}

/** Makes the rows and the files agree. It deletes partial files too, so it runs only at launch. */
export async function recoverDocuments(storage: DocumentStorage): Promise<void> {
  const { database, fileStore } = storage;
  await markMissingFiles(storage);
  const expectedPaths = (await listStoredFiles(database)).map((file) => file.localPath);
  for (const orphanPath of difference(listDocumentFiles(fileStore), expectedPaths)) fileStore.deleteFile(orphanPath);
}
