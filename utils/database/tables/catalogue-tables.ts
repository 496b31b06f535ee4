import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import type { CatalogueDocument } from '@/utils/documents/catalogue-document';

export interface BoilerModelRow extends Omit<BoilerModel, 'barcodeCodes'> {
  /** JSON array. */
  barcodeCodes: string;
  searchText: string;
  /** 1 after the server deleted the model. The row stays, because a user's row may refer to it. */
  isHidden: 0 | 1;
}

/** These tables hold only what a sync can rebuild. */
export interface CatalogueTables {
  boilerModels: BoilerModelRow;
  documents: CatalogueDocument;
  fdRules: { id: string; ruleJson: string; updatedAt: string };
}
