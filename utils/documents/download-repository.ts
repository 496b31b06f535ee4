import { chunk } from 'es-toolkit';
import { ROWS_PER_STATEMENT, type AppDatabase } from '@/utils/database/app-database';
import type { CatalogueDocument } from './catalogue-document';
import type { DownloadFailure, LibraryDocument } from './library-document';

export type RemoteFile = Pick<CatalogueDocument, 'contentHash' | 'remotePath' | 'sizeBytes'>;

/** The latest request goes first, so that a manual needed now does not wait for a "Download all". */
export async function enqueueDownloads(database: AppDatabase, documents: LibraryDocument[]): Promise<void> {
  const { maxPriority } = await database
    .selectFrom('documentDownloads')
    .select(({ fn }) => fn.max<number | null>('priority').as('maxPriority'))
    .executeTakeFirstOrThrow();
  const queuedState = { downloadState: 'queued', failure: null, priority: (maxPriority ?? 0) + 1 } as const;
  const rows = documents.map(({ id, contentHash, manufacturer, title, sizeBytes }) => ({
    contentHash,
    documentId: id,
    manufacturer,
    title,
    sizeBytes,
    ...queuedState,
  }));

  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    // A requested file is ready on every model that it covers.
    const contentHashes = batch.map((row) => row.contentHash);
    const ids = database.selectFrom('documents').select('id').where('contentHash', 'in', contentHashes);
    await database.deleteFrom('detachedDocuments').where('documentId', 'in', ids).execute();
    await database
      .insertInto('documentDownloads')
      .values(batch)
      .onConflict((conflict) =>
        conflict.column('contentHash').doUpdateSet(queuedState).where('downloadState', 'in', ['queued', 'failed']),
      )
      .execute();
  }
}

export async function requeueNetworkFailures(database: AppDatabase): Promise<void> {
  await database
    .updateTable('documentDownloads')
    .set({ downloadState: 'queued', failure: null })
    .where('failure', '=', 'NETWORK')
    .execute();
}

/** A download that has finished meanwhile is kept, as is an older version. */
export async function cancelDownloads(database: AppDatabase, documents: LibraryDocument[]): Promise<void> {
  const contentHashes = documents.map((document) => document.contentHash);
  await database
    .deleteFrom('documentDownloads')
    .where('contentHash', 'in', contentHashes)
    .where('downloadState', '!=', 'ready')
    .execute();
}

/** Marks the first queued download as downloading, and returns its file. */
export function claimNextDownload(database: AppDatabase): Promise<RemoteFile | null> {
  return database.transaction().execute(async (transaction) => {
    const remoteFile = await transaction
      .selectFrom('documentDownloads')
      .innerJoin('documents', 'documents.contentHash', 'documentDownloads.contentHash')
      .select(['documents.contentHash', 'documents.remotePath', 'documents.sizeBytes'])
      .where('downloadState', '=', 'queued')
      .orderBy('priority', 'desc')
      .orderBy('documentDownloads.title')
      .limit(1)
      .executeTakeFirst();
    if (!remoteFile) return null;

    await transaction
      .updateTable('documentDownloads')
      .set({ downloadState: 'downloading' })
      .where('contentHash', '=', remoteFile.contentHash)
      .execute();
    return remoteFile;
  });
}

export async function hasActiveDownload(database: AppDatabase): Promise<boolean> {
  const row = await database
    .selectFrom('documentDownloads')
    .select('contentHash')
    .where('downloadState', '=', 'downloading')
    .executeTakeFirst();
  return row !== undefined;
}

/** Marks the active download as failed, or as ready when `failure` is null. Returns false if it was cancelled. */
export function finishActiveDownload(database: AppDatabase, failure: DownloadFailure | null): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const copy = await transaction
      .updateTable('documentDownloads')
      .set({ downloadState: failure ? 'failed' : 'ready', failure })
      .where('downloadState', '=', 'downloading')
      .returning(['documentId', 'contentHash'])
      .executeTakeFirst();
    // If a sync changed the document during the download, this row is all that links the file to it.
    if (copy && !failure) await transaction.insertInto('documentCopies').orIgnore().values(copy).execute();
    return copy !== undefined;
  });
}
