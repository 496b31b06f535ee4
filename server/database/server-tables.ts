import type { CatalogueRow, SourceFdRule, SourceModel } from '@/server/catalogue/catalogue-row';
import type { SourceDocument } from '@/server/documents/source-document';

/** The `source` tables hold what each import supplied. `publishedRows` is derived from them, and is what phones read. */
export interface ServerTables {
  sourceModels: { source: SourceModel['source']; id: string; content: SourceModel };
  sourceModelDeletions: { id: string };
  sourceFdRules: { id: string; content: SourceFdRule };
  sourceDocuments: { id: string; content: SourceDocument };
  publishedRows: {
    kind: CatalogueRow['kind'];
    id: string;
    content: CatalogueRow['content'];
    version: number;
    updatedAt: Date;
  };
  /** The range of versions that each change to the catalogue used. */
  issuedVersions: { firstVersion: number; lastVersion: number };
}
