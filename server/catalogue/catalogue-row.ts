import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import type { CatalogueDocument } from '@/utils/documents/catalogue-document';
import type { FdRule } from '@/utils/manufacture-date/fd-rule';

export type SourceModel = Omit<BoilerModel, 'updatedAt'>;
export type SourceFdRule = Omit<FdRule, 'updatedAt'>;
export type LinkedDocument = Omit<CatalogueDocument, 'updatedAt'>;

/** One row of the catalogue that phones copy. `content` is null for a deleted row. */
export type CatalogueRow =
  | { kind: 'fdRule'; id: string; content: SourceFdRule | null }
  | { kind: 'boilerModel'; id: string; content: SourceModel | null }
  | { kind: 'document'; id: string; content: LinkedDocument | null };

/** Each change to a row raises both its `version`, which is unique in the catalogue, and its `updatedAt`. */
export type PublishedRow = CatalogueRow & { version: number; updatedAt: Date };

/** Orders the rows so that each follows the rows that it refers to. */
export function listCatalogueRows(
  fdRules: SourceFdRule[],
  models: SourceModel[],
  documents: LinkedDocument[],
): CatalogueRow[] {
  return [
    ...fdRules.map((content): CatalogueRow => ({ kind: 'fdRule', id: content.id, content })),
    ...models.map((content): CatalogueRow => ({ kind: 'boilerModel', id: content.id, content })),
    ...documents.map((content): CatalogueRow => ({ kind: 'document', id: content.id, content })),
  ];
}
