import path from 'node:path';
import { groupBy, isSubset } from 'es-toolkit';
import type { ModelIndex } from './model-index';
import { getTitleAndKind, mergeOverrides, type ModelLink, type SourceDocument } from './source-document';

interface MatchRule {
  getKey: (document: SourceDocument) => string;
  needsSameModels: boolean;
  /** Limits the rule to some of the new documents. */
  isApplicable?: (newDocument: SourceDocument) => boolean;
}

/**
 * How a file is recognised as a stored document, strongest evidence first. A path alone is not enough: two makes'
 * directories can each hold a manual.pdf.
 */
const MATCH_RULES: MatchRule[] = [
  // Unchanged.
  { getKey: ({ contentHash, filePath }) => `${contentHash} ${filePath}`, needsSameModels: false },
  // Moved or renamed.
  { getKey: ({ contentHash }) => contentHash, needsSameModels: true },
  // A new edition.
  {
    getKey: (document) => `${getTitleAndKind(document).kind} ${path.basename(document.filePath)}`,
    needsSameModels: true,
  },
  // A new edition of a document whose kind an earlier CSV corrected.
  {
    getKey: ({ kind, filePath }) => `${kind} ${path.basename(filePath)}`,
    needsSameModels: true,
    isApplicable: ({ override }) => override.kind === null,
  },
];

/** An edition may add models or drop them. A file that does both is another manual. */
function coversSameModels(first: SourceDocument, second: SourceDocument, modelIndex: ModelIndex): boolean {
  const listLinks = ({ links, override }: SourceDocument): ModelLink[] => [...links, ...(override.links ?? [])];
  const firstModels = modelIndex.findByLinks(listLinks(first));
  const secondModels = modelIndex.findByLinks(listLinks(second));
  if (firstModels.length === 0 || secondModels.length === 0) return false;
  return isSubset(firstModels, secondModels) || isSubset(secondModels, firstModels);
}

/** Pairs each newly read document with the stored one that it replaces, if any. None is replaced twice. */
export function matchDocuments(
  newDocuments: SourceDocument[],
  storedDocuments: SourceDocument[],
  modelIndex: ModelIndex,
): Map<SourceDocument, SourceDocument> {
  const storedByNewDocument = new Map<SourceDocument, SourceDocument>();
  const unmatchedDocuments = new Set(storedDocuments);
  for (const { getKey, needsSameModels, isApplicable } of MATCH_RULES) {
    const candidatesByKey = groupBy(storedDocuments, getKey);
    for (const document of newDocuments.filter((newDocument) => !storedByNewDocument.has(newDocument))) {
      if (isApplicable && !isApplicable(document)) continue;
      const match = candidatesByKey[getKey(document)]?.find(
        (candidate) =>
          unmatchedDocuments.has(candidate) && (!needsSameModels || coversSameModels(document, candidate, modelIndex)),
      );
      if (!match) continue;
      storedByNewDocument.set(document, match);
      unmatchedDocuments.delete(match);
    }
  }
  return storedByNewDocument;
}

/** Keeps the stored document's id and overrides, and raises its version if the file changed. */
export function replaceDocument(stored: SourceDocument, replacement: SourceDocument): SourceDocument {
  return {
    ...replacement,
    id: stored.id,
    version: replacement.contentHash === stored.contentHash ? stored.version : stored.version + 1,
    override: mergeOverrides(stored.override, replacement.override),
  };
}
