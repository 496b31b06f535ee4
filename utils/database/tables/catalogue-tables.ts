import type { Generated } from 'kysely';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import type { SearchColumns } from '@/utils/catalogue/search-columns';
import type { CatalogueDocument } from '@/utils/documents/catalogue-document';

export interface BoilerModelRow extends Omit<BoilerModel, 'barcodeCodes'>, SearchColumns {
  /** JSON array. */
  barcodeCodes: string;
  /** 1 after the server deleted the model. The row stays, because a user's row may refer to it. */
  isHidden: 0 | 1;
}

export interface CatalogueState {
  /** The version of the last page applied; 0 before the first. */
  catalogueVersion: number;
  seedRevision: string | null;
  /** When a sync last reached its final page. */
  syncedAt: string | null;
}

/** These tables hold only what a sync can rebuild. */
export interface CatalogueTables {
  boilerModels: BoilerModelRow & { rowId: Generated<number> };
  /** A view of the boilerModels that are not hidden. */
  visibleBoilerModels: CatalogueTables['boilerModels'];
  /** The inverted index of searchText, which triggers keep up to date. */
  searchTokens: { token: string; modelRowId: number };
  documents: CatalogueDocument;
  fdRules: { id: string; ruleJson: string; updatedAt: string };
  /** Always exactly one row. */
  catalogueState: CatalogueState;
}
