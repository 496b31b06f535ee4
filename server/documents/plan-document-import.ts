import { compact, difference, isEqual } from 'es-toolkit';
import type { SourceModel } from '@/server/catalogue/catalogue-row';
import type { FileInspection } from './inspect-file';
import { matchDocuments, replaceDocument } from './match-documents';
import type { ModelIndex } from './model-index';
import { findLinkedModels } from './resolve-documents';
import { NO_OVERRIDE, type DocumentOverride, type SourceDocument } from './source-document';

export interface PlannedDocument {
  document: SourceDocument;
  status: 'added' | 'changed' | 'unchanged';
  /** Empty when a stored document loses its last link. */
  models: SourceModel[];
  /** The models that had the stored document, and no longer do. */
  unlinkedModels: SourceModel[];
}

export interface DocumentImportPlan {
  documents: PlannedDocument[];
  unlinkedFiles: { filePath: string; reason: string }[];
}

interface PlanInput {
  inspections: FileInspection[];
  overrideByFilePath: Map<string, DocumentOverride>;
  storedDocuments: SourceDocument[];
  modelIndex: ModelIndex;
}

function planDocument(
  document: SourceDocument,
  stored: SourceDocument | undefined,
  modelIndex: ModelIndex,
): PlannedDocument {
  if (!stored) return { document, status: 'added', models: findLinkedModels(document, modelIndex), unlinkedModels: [] };
  const replacement = replaceDocument(stored, document);
  const status = isEqual(replacement, stored) ? 'unchanged' : 'changed';
  const models = findLinkedModels(replacement, modelIndex);
  return {
    document: replacement,
    status,
    models,
    unlinkedModels: difference(findLinkedModels(stored, modelIndex), models),
  };
}

/** A stored document that is not in the directory stays as it is, unless the CSV names it. */
export function planDocumentImport(input: PlanInput): DocumentImportPlan {
  const { inspections, overrideByFilePath, storedDocuments, modelIndex } = input;
  const newDocuments = compact(inspections.map((inspection) => inspection.detectedDocument)).map((document) => ({
    ...document,
    override: overrideByFilePath.get(document.filePath) ?? NO_OVERRIDE,
  }));
  const storedByNewDocument = matchDocuments(newDocuments, storedDocuments, modelIndex);
  const presentDocuments = newDocuments
    .map((document) => planDocument(document, storedByNewDocument.get(document), modelIndex))
    .filter(({ status, models, document }) => status !== 'added' || models.length > 0 || document.links.length > 0);

  const replacedDocuments = new Set(storedByNewDocument.values());
  const presentFilePaths = new Set(newDocuments.map((document) => document.filePath));
  const absentDocuments = storedDocuments.flatMap((stored) => {
    const csvOverride = overrideByFilePath.get(stored.filePath);
    if (!csvOverride || replacedDocuments.has(stored)) return [];
    // When another file has taken the path, the CSV's links and title are that file's. Its removals apply to both.
    const { removedLinks } = csvOverride;
    const override = presentFilePaths.has(stored.filePath) ? { ...NO_OVERRIDE, removedLinks } : csvOverride;
    return [planDocument({ ...stored, override }, stored, modelIndex)];
  });

  const linkedDocuments = presentDocuments.filter(({ models }) => models.length > 0);
  const linkedFilePaths = new Set(linkedDocuments.map(({ document }) => document.filePath));
  const unlinkedFiles = inspections
    .filter(({ filePath }) => !linkedFilePaths.has(filePath))
    .map(({ filePath, reason = 'unlinked by a CSV' }) => ({ filePath, reason }));
  return { documents: [...presentDocuments, ...absentDocuments], unlinkedFiles };
}
