import { compact } from 'es-toolkit';
import { getAddedPdfPath, getDownloadPath, listDocumentFiles, type DocumentStorage } from './document-storage';
import type { LibraryDocument } from './library-document';

// Files are deleted before their rows: on a full phone, SQLite needs the space to delete a row.

/** Removes the document's file from the phone, for every model that it covers. */
export async function deleteDocument(
  { database, fileStore }: DocumentStorage,
  document: LibraryDocument,
): Promise<void> {
  if (document.origin === 'added') {
    fileStore.deleteFile(getAddedPdfPath(document.contentHash));
    await database.deleteFrom('userDocuments').where('id', '=', document.id).execute();
    return;
  }
  const contentHashes = compact([document.contentHash, document.storedHash]);
  for (const contentHash of contentHashes) fileStore.deleteFile(getDownloadPath(contentHash));
  await database.deleteFrom('documentDownloads').where('contentHash', 'in', contentHashes).execute();
}

/** Removes a document from one model. Other models that share its file keep it, and the file goes with the last. */
export function detachDocument(storage: DocumentStorage, document: LibraryDocument): Promise<void> {
  return document.origin === 'added' ? detachAddedPdf(storage, document) : detachDownload(storage, document);
}

async function detachAddedPdf(storage: DocumentStorage, document: LibraryDocument): Promise<void> {
  const { database } = storage;
  const otherLink = await database
    .selectFrom('userDocumentLinks')
    .select('boilerModelId')
    .where('userDocumentId', '=', document.id)
    .where('boilerModelId', '!=', document.boilerModelId)
    .executeTakeFirst();
  if (!otherLink) return deleteDocument(storage, document);

  await database
    .deleteFrom('userDocumentLinks')
    .where('userDocumentId', '=', document.id)
    .where('boilerModelId', '=', document.boilerModelId)
    .execute();
}

async function detachDownload(storage: DocumentStorage, document: LibraryDocument): Promise<void> {
  const { database } = storage;
  const { id, storedHash } = document;
  const otherDocument = await database
    .selectFrom('libraryDocuments')
    .select('id')
    .where('origin', '=', 'catalogue')
    .where('storedHash', '=', storedHash)
    .where('id', '!=', id)
    .executeTakeFirst();
  if (!otherDocument || storedHash === null) return deleteDocument(storage, document);

  await database.replaceInto('detachedDocuments').values({ documentId: id, contentHash: storedHash }).execute();
}

/** Removes every download and added PDF. The catalogue's documents stay, as not downloaded. */
export async function deleteAllDocuments({ database, fileStore }: DocumentStorage): Promise<void> {
  for (const localPath of listDocumentFiles(fileStore)) fileStore.deleteFile(localPath);
  await database.deleteFrom('documentDownloads').execute();
  await database.deleteFrom('userDocuments').execute();
}
