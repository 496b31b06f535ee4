import { hash } from 'node:crypto';
import { difference, uniqBy } from 'es-toolkit';
import type { LinkedDocument, SourceModel } from '@/server/catalogue/catalogue-row';
import { createModelIndex, type ModelIndex } from './model-index';
import { getTitleAndKind, type SourceDocument } from './source-document';

/** Short, stable and safe in a URL, whatever `parts` hold. */
export function deriveId(...parts: string[]): string {
  return hash('sha256', JSON.stringify(parts)).slice(0, 16);
}

export function findLinkedModels({ links, override }: SourceDocument, modelIndex: ModelIndex): SourceModel[] {
  const removedModels = modelIndex.findByLinks(override.removedLinks);
  return difference(modelIndex.findByLinks(override.links ?? links), removedModels);
}

/** Returns one row for each pair of a document and a model, among `models`, that it covers. */
export function resolveDocuments(documents: SourceDocument[], models: SourceModel[]): LinkedDocument[] {
  const modelIndex = createModelIndex(models);
  const rows = documents.flatMap((document) =>
    findLinkedModels(document, modelIndex).map((model) => {
      const id = deriveId(document.id, model.id);
      return {
        id,
        boilerModelId: model.id,
        ...getTitleAndKind(document),
        remotePath: `/documents/${id}/file`,
        sizeBytes: document.sizeBytes,
        version: document.version,
        contentHash: document.contentHash,
      };
    }),
  );
  // Copies of one file under several names are listed once.
  return uniqBy(rows, (row) => `${row.contentHash} ${row.boilerModelId}`);
}
