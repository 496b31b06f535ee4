import seedCatalogue from '@/assets/catalogue/seed-catalogue.json';
import type { FdRule } from '@/utils/manufacture-date/fd-rule';
import type { BoilerModel } from './boiler-model';

export interface SeedCatalogue {
  /** A hash of the models and the FD rules. It, and not a row's `updatedAt`, shows that the seed has changed. */
  revision: string;
  boilerModels: BoilerModel[];
  fdRules: FdRule[];
}

/** `npm run catalogue:build` has validated every row, so none is validated at launch. */
export function getSeedCatalogue(): SeedCatalogue {
  return seedCatalogue;
}
