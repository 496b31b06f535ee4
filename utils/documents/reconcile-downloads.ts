import type { AppDatabase } from '@/utils/database/app-database';
import { getDownloadPath, type DocumentStorage } from './document-storage';
import { enqueueDownloads } from './download-repository';

/** Points each document whose latest version is ready at that file. Returns the hashes that they pointed at before. */
async function updateCopies(transaction: AppDatabase): Promise<string[]> {
  const changedDocuments = transaction
    .selectFrom('documentDownloads')
    .innerJoin('documents', 'documents.contentHash', 'documentDownloads.contentHash')
    .leftJoin('documentCopies', 'documentCopies.documentId', 'documents.id')
    .where('downloadState', '=', 'ready')
    .whereRef('documentCopies.contentHash', 'is not', 'documents.contentHash');

  const oldCopies = await changedDocuments.select('documentCopies.contentHash').distinct().execute();
  await transaction
    .replaceInto('documentCopies')
    .columns(['documentId', 'contentHash'])
    .expression(changedDocuments.select(['documents.id', 'documents.contentHash']))
    .execute();
  return oldCopies.flatMap((copy) => copy.contentHash ?? []);
}

/** Deletes the rows among `contentHashes` that no document uses any more, and returns their hashes. */
async function deleteUnusedDownloads(transaction: AppDatabase, contentHashes: string[]): Promise<string[]> {
  const unusedHashes = transaction
    .selectFrom('libraryDocuments')
    .select('contentHash')
    .where('origin', '=', 'withdrawn');
  const rows = await transaction
    .deleteFrom('documentDownloads')
    .where('contentHash', 'in', contentHashes)
    .where('contentHash', 'in', unusedHashes)
    .returning('contentHash')
    .execute();
  return rows.map((row) => row.contentHash);
}

/** A request for a file that has left the catalogue moves to its document's new version, if there is one. */
async function replaceObsoleteRequests(transaction: AppDatabase): Promise<void> {
  const requests = await transaction
    .deleteFrom('documentDownloads')
    .where('downloadState', 'in', ['queued', 'failed'])
    .where('contentHash', 'not in', transaction.selectFrom('documents').select('contentHash'))
    .returning('documentId')
    .execute();
  if (requests.length === 0) return;

  const ids = requests.map((request) => request.documentId);
  const documents = await transaction.selectFrom('libraryDocuments').selectAll().where('id', 'in', ids).execute();
  await enqueueDownloads(transaction, documents);
}

/** Brings the downloads in line with the catalogue. It deletes a file only when its newer version is ready. */
export async function reconcileDownloads({ database, fileStore }: DocumentStorage): Promise<void> {
  const replacedHashes = await database.transaction().execute(async (transaction) => {
    await replaceObsoleteRequests(transaction);
    return deleteUnusedDownloads(transaction, await updateCopies(transaction));
  });
  for (const contentHash of replacedHashes) fileStore.deleteFile(getDownloadPath(contentHash));
}
