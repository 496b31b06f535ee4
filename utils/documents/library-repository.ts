import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { AppDatabase } from '@/utils/database/app-database';
import { getAddedPdfPath, getDownloadPath } from './document-storage';
import type { LibraryDocument, StoredDocument } from './library-document';

export interface StoredFile {
  localPath: string;
  contentHash: string;
  sizeBytes: number;
  isAdded: boolean;
}

export async function findDocument(database: AppDatabase, id: string): Promise<LibraryDocument | null> {
  return (await database.selectFrom('libraryDocuments').selectAll().where('id', '=', id).executeTakeFirst()) ?? null;
}

/** The manuals that an engineer needs most come first, and added PDFs last. */
export function listModelDocuments(database: AppDatabase, boilerModelId: string): Promise<LibraryDocument[]> {
  return database
    .selectFrom('libraryDocuments')
    .selectAll()
    .where('boilerModelId', '=', boilerModelId)
    .orderBy(sql`CASE kind WHEN 'installation' THEN 0 WHEN 'service' THEN 1 ELSE 2 END`)
    .orderBy('origin', 'desc')
    .orderBy('title')
    .execute();
}

/** One document for each make and file. Where makes share a file, the make that it was requested for comes first. */
export function listDistinctDocuments(database: AppDatabase): Promise<LibraryDocument[]> {
  return database
    .selectFrom('libraryDocuments')
    .selectAll()
    .groupBy(['origin', 'manufacturer', 'contentHash', 'storedHash'])
    .orderBy(sql`max(id IN (SELECT document_id FROM document_downloads))`, 'desc')
    .execute();
}

/** The files that the database expects to be on the phone. */
export async function listStoredFiles(database: AppDatabase): Promise<StoredFile[]> {
  const columns = ['contentHash', 'sizeBytes'] as const;
  const downloads = await database
    .selectFrom('documentDownloads')
    .select(columns)
    .where('downloadState', '=', 'ready')
    .execute();
  const addedPdfs = await database.selectFrom('userDocuments').select(columns).where('isMissing', '=', 0).execute();
  return [
    ...downloads.map((row) => ({ ...row, localPath: getDownloadPath(row.contentHash), isAdded: false })),
    ...addedPdfs.map((row) => ({ ...row, localPath: getAddedPdfPath(row.contentHash), isAdded: true })),
  ];
}

export async function getUsedBytes(database: AppDatabase): Promise<number> {
  return sumBy(await listStoredFiles(database), (file) => file.sizeBytes);
}

export async function saveLastPage(database: AppDatabase, document: StoredDocument, lastPage: number): Promise<void> {
  await database
    .updateTable(document.origin === 'added' ? 'userDocuments' : 'documentDownloads')
    .set({ lastPage })
    .where('contentHash', '=', document.storedHash)
    .execute();
}
