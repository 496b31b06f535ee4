import path from 'node:path';
import { isEqual, unionWith } from 'es-toolkit';
import { collapseWhitespace } from '@/server/catalogue-files/normalize-text';
import type { DocumentKind } from '@/utils/documents/catalogue-document';

/**
 * Selects the models that a document covers. A link by GC number follows the boiler when another source's row
 * replaces the one that was listed at import time.
 */
export type ModelLink = { boilerModelId: string } | { manufacturer: string; gcNumber: string };

/** What the operator's CSV files have said about one PDF. Null keeps the detected value. */
export interface DocumentOverride {
  title: string | null;
  kind: DocumentKind | null;
  links: ModelLink[] | null;
  removedLinks: ModelLink[];
}

export const NO_OVERRIDE: DocumentOverride = { title: null, kind: null, links: null, removedLinks: [] };

/** One imported PDF. `title`, `kind` and `links` are as detected, before `override`. */
export interface SourceDocument {
  id: string;
  /** Relative to the directory of its last import, with forward slashes. */
  filePath: string;
  contentHash: string;
  sizeBytes: number;
  version: number;
  title: string;
  kind: DocumentKind;
  links: ModelLink[];
  override: DocumentOverride;
}

/** What `later` leaves unsaid stays as it was. A new list of links cancels the earlier removals. */
export function mergeOverrides(earlier: DocumentOverride, later: DocumentOverride): DocumentOverride {
  return {
    title: later.title ?? earlier.title,
    kind: later.kind ?? earlier.kind,
    links: later.links ?? earlier.links,
    removedLinks: later.links ? later.removedLinks : unionWith(earlier.removedLinks, later.removedLinks, isEqual),
  };
}

export function getTitleAndKind({ title, kind, override }: SourceDocument): Pick<SourceDocument, 'title' | 'kind'> {
  return { title: override.title ?? title, kind: override.kind ?? kind };
}

/** Gives a file on disk and its name in a CSV cell one spelling. */
export function normalizeFilePath(filePath: string): string {
  return path.posix.normalize(collapseWhitespace(filePath).replaceAll('\\', '/')).normalize('NFC');
}
