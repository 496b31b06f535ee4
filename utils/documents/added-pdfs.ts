import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import type { AppDatabase } from '@/utils/database/app-database';
import type { PickedFile } from '@/utils/files/file-picker';
import { ADDED_PDFS_DIRECTORY, getAddedPdfPath, type DocumentStorage } from './document-storage';
import { hasPdfHeader } from './has-pdf-header';
import type { LibraryDocument } from './library-document';

export const MAX_ADDED_PDF_BYTES = 500_000_000;

export type AddPdfResult = { kind: 'ADDED' | 'NOT_A_PDF' | 'TOO_LARGE' };

interface AddPdfRequest {
  /** Unused when the same PDF was added before. */
  id: string;
  boilerModelId: string;
  pickedFile: PickedFile;
}

function deriveTitle(fileName: string): string {
  return (
    fileName
      .replace(/\.pdf$/i, '')
      .replace(/[_\s]+/g, ' ')
      .trim() || 'Untitled PDF'
  );
}

/** Takes over the picked copy. A PDF that was added before gains the model, and is not stored again. */
export async function addPdf({ database, fileStore }: DocumentStorage, request: AddPdfRequest): Promise<AddPdfResult> {
  const { id, boilerModelId, pickedFile } = request;
  const temporaryPath = `${ADDED_PDFS_DIRECTORY}/${id}.part`;
  try {
    if (pickedFile.sizeBytes > MAX_ADDED_PDF_BYTES) return { kind: 'TOO_LARGE' };
    await fileStore.importFile(pickedFile.uri, temporaryPath);
    if (!hasPdfHeader(fileStore, temporaryPath)) return { kind: 'NOT_A_PDF' };
    const contentHash = await fileStore.hashFile(temporaryPath);
    await fileStore.moveFile(temporaryPath, getAddedPdfPath(contentHash));

    await database.transaction().execute(async (transaction) => {
      const row = await transaction
        .insertInto('userDocuments')
        .values({ id, contentHash, title: deriveTitle(pickedFile.name), sizeBytes: pickedFile.sizeBytes })
        .onConflict((conflict) => conflict.column('contentHash').doUpdateSet({ isMissing: 0 }))
        .returning('id')
        .executeTakeFirstOrThrow();
      await attachPdf(transaction, row.id, boilerModelId);
    });
    return { kind: 'ADDED' };
  } finally {
    fileStore.deleteFile(temporaryPath);
    pickedFile.deleteCopy();
  }
}

/** The PDFs added to other models of this model's make. */
export function listAttachablePdfs(
  database: AppDatabase,
  { id, manufacturer }: Pick<BoilerModel, 'id' | 'manufacturer'>,
): Promise<LibraryDocument[]> {
  const attachedIds = database.selectFrom('userDocumentLinks').select('userDocumentId').where('boilerModelId', '=', id);
  return database
    .selectFrom('libraryDocuments')
    .selectAll()
    .where('origin', '=', 'added')
    .where('downloadState', '=', 'ready')
    .where('manufacturer', '=', manufacturer)
    .where('id', 'not in', attachedIds)
    .groupBy('id')
    .orderBy('title')
    .execute();
}

export async function attachPdf(database: AppDatabase, userDocumentId: string, boilerModelId: string): Promise<void> {
  await database.replaceInto('userDocumentLinks').values({ userDocumentId, boilerModelId }).execute();
}

/** When another source's row replaces a model, the PDFs added to it follow its make and GC number to that row. */
export async function relinkAddedPdfs(transaction: AppDatabase): Promise<void> {
  const moves = await transaction
    .selectFrom('userDocumentLinks')
    .innerJoin('boilerModels as old', 'old.id', 'boilerModelId')
    .innerJoin('visibleBoilerModels as new', 'new.gcNumber', 'old.gcNumber')
    .where('old.isHidden', '=', 1)
    .whereRef('new.manufacturer', '=', 'old.manufacturer')
    .select(['userDocumentId', 'old.id as oldModelId', 'new.id as newModelId'])
    .execute();
  for (const { userDocumentId, oldModelId, newModelId } of moves) {
    await attachPdf(transaction, userDocumentId, newModelId);
    await transaction.deleteFrom('userDocumentLinks').where('boilerModelId', '=', oldModelId).execute();
  }
}
