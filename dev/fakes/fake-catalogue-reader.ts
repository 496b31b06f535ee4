import type { CatalogueReader } from '@/server/catalogue/catalogue-reader';
import { listCatalogueRows } from '@/server/catalogue/catalogue-row';
import { resolveDocuments } from '@/server/documents/resolve-documents';
import type { SourceDocument } from '@/server/documents/source-document';
import type { SeedCatalogue } from '@/utils/catalogue/seed-catalogue';

/** A fixed catalogue in memory, for development without PostgreSQL. */
export function createFakeCatalogueReader(
  { boilerModels, fdRules }: SeedCatalogue,
  sourceDocuments: SourceDocument[],
  nowMs: number,
): CatalogueReader {
  const documents = resolveDocuments(sourceDocuments, boilerModels);
  const rows = listCatalogueRows(fdRules, boilerModels, documents).map((row, index) => ({
    ...row,
    version: index + 1,
    updatedAt: new Date(nowMs),
  }));
  return {
    hasIssuedVersion: (version) => Promise.resolve(version <= rows.length),
    listRowsSince: (sinceVersion, limit) => Promise.resolve(rows.slice(sinceVersion, sinceVersion + limit)),
    findDocument: (id) => Promise.resolve(documents.find((document) => document.id === id) ?? null),
    checkConnection: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}
