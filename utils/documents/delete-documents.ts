import { compact } from 'es-toolkit';
import { getAddedPdfPath, getDownloadPath, listDocumentFiles, type DocumentStorage } from './document-storage';
import type { LibraryDocument } from './library-document';

/** Removes the document's file from the phone, for every model that it covers. */
export async function deleteDocument(
  { database, fileStore }: DocumentStorage,
  document: LibraryDocument,
): Promise<void> {
  if (document.origin === 'added') {
    await database.deleteFrom('userDocuments').where('id', '=', document.id).execute();
    fileStore.deleteFile(getAddedPdfPath(document.contentHash));
    return;
  }
  const contentHashes = compact([document.contentHash, document.storedHash]);
  await database.deleteFrom('documentDownloads').where('contentHash', 'in', contentHashes).execute();
  for (const contentHash of contentHashes) fileStore.deleteFile(getDownloadPath(contentHash));
}

/** Removes every download and added PDF. The catalogue's documents stay, as not downloaded. */
export async function deleteAllDocuments({ database, fileStore }: DocumentStorage): Promise<void> {
  await database.deleteFrom('documentDownloads').execute();
  await database.deleteFrom('userDocuments').execute();
  for (const localPath of listDocumentFiles(fileStore)) fileStore.deleteFile(localPath);
}
