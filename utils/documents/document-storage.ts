import type { AppDatabase } from '@/utils/database/app-database';
import type { FileStore } from './file-store';
import type { StoredDocument } from './library-document';

/** A file is written before the row that calls it ready and deleted after it, so a crash leaves only an orphan file. */
export interface DocumentStorage {
  database: AppDatabase;
  fileStore: FileStore;
}

// app.json names both directories, to keep them out of Android's cloud backup.
export const DOWNLOADS_DIRECTORY = 'manuals';
export const ADDED_PDFS_DIRECTORY = 'added-pdfs';

export const LOW_STORAGE_BYTES = 200_000_000;

export function getDownloadPath(contentHash: string): string {
  return `${DOWNLOADS_DIRECTORY}/${contentHash}.pdf`;
}

export function getAddedPdfPath(contentHash: string): string {
  return `${ADDED_PDFS_DIRECTORY}/${contentHash}.pdf`;
}

export function getLocalPath({ origin, storedHash }: StoredDocument): string {
  return origin === 'added' ? getAddedPdfPath(storedHash) : getDownloadPath(storedHash);
}

export function listDocumentFiles(fileStore: FileStore): string[] {
  return [DOWNLOADS_DIRECTORY, ADDED_PDFS_DIRECTORY].flatMap((directoryName) => fileStore.listFiles(directoryName));
}
