import type { BoilerModel } from './boiler-model';

export type ProductionYears = Pick<BoilerModel, 'yearFrom' | 'yearTo'>;

/** An unknown first or last year sets no limit. */
export function isInProductionYears(year: number, years: ProductionYears | null): boolean {
  return year >= (years?.yearFrom ?? -Infinity) && year <= (years?.yearTo ?? Infinity);
}
