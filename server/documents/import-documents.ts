import { mapAsync } from 'es-toolkit';
import { changeCatalogue, type ChangeOptions } from '@/server/catalogue/change-catalogue';
import { resolveModels } from '@/server/catalogue/resolve-models';
import { readSources, saveSourceDocuments } from '@/server/catalogue/source-repository';
import type { ServerDatabase } from '@/server/database/server-database';
import { OperatorError, rethrowAsOperatorError } from '@/server/operator-error';
import { storeFile } from './document-files';
import { inspectFile, listPdfFiles, type FileInspection } from './inspect-file';
import { createModelIndex } from './model-index';
import { parseLinksCsv } from './parse-links-csv';
import type { PdfReader } from './pdf-reader';
import { planDocumentImport, type DocumentImportPlan } from './plan-document-import';
import type { DocumentOverride } from './source-document';

const CONCURRENT_FILE_COUNT = 4;

interface DocumentImportOptions extends ChangeOptions {
  sourceDirectory: string;
  documentsDirectory: string;
  linksCsv?: Uint8Array;
  onProgress?: (progress: { filePath: string; fileNumber: number; fileCount: number }) => void;
}

async function storePlannedFiles(
  plan: DocumentImportPlan,
  inspections: FileInspection[],
  documentsDirectory: string,
): Promise<void> {
  const plannedHashes = new Set(plan.documents.map(({ document }) => document.contentHash));
  for (const { filePath, absolutePath, detectedDocument } of inspections) {
    if (!detectedDocument || !plannedHashes.has(detectedDocument.contentHash)) continue;
    await storeFile(absolutePath, detectedDocument.contentHash, documentsDirectory).catch(
      rethrowAsOperatorError(`Nothing was imported. Cannot copy ${filePath} to ${documentsDirectory}`),
    );
  }
}

/** Files are stored before the one transaction that publishes them, so no phone learns of a file that is missing. */
export async function importDocuments(
  database: ServerDatabase,
  pdfReader: PdfReader,
  options: DocumentImportOptions,
): Promise<DocumentImportPlan> {
  const files = await listPdfFiles(options.sourceDirectory);
  const { models, deletedModelIds, documents: storedDocuments } = await readSources(database);
  const modelIndex = createModelIndex(resolveModels(models, deletedModelIds).models);

  const knownFilePaths = new Set([...files, ...storedDocuments].map(({ filePath }) => filePath));
  const csv = options.linksCsv && parseLinksCsv(options.linksCsv, knownFilePaths, modelIndex);
  if (csv?.kind === 'REFUSED') throw new OperatorError(`Nothing was imported. Correct the links CSV:\n${csv.reason}`);
  const overrideByFilePath = csv?.overrideByFilePath ?? new Map<string, DocumentOverride>();

  const inspections = await mapAsync(
    files,
    (file, index) => {
      options.onProgress?.({ filePath: file.filePath, fileNumber: index + 1, fileCount: files.length });
      return inspectFile(file, pdfReader, modelIndex);
    },
    { concurrency: CONCURRENT_FILE_COUNT },
  );

  const plan = planDocumentImport({ inspections, overrideByFilePath, storedDocuments, modelIndex });
  if (options.isDryRun) return plan;
  await storePlannedFiles(plan, inspections, options.documentsDirectory);
  const documents = plan.documents.map(({ document }) => document);
  await changeCatalogue(database, options, (transaction) => saveSourceDocuments(transaction, documents));
  return plan;
}
