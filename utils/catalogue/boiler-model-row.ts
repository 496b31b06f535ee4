import type { BoilerModelRow } from '@/utils/database/tables/catalogue-tables';
import { boilerModelSchema, type BoilerModel } from './boiler-model';

/** The columns to select for parseBoilerModelRow. */
export const BOILER_MODEL_COLUMNS = boilerModelSchema.keyof().options;

export function parseBoilerModelRow(row: Pick<BoilerModelRow, keyof BoilerModel>): BoilerModel {
  return { ...row, barcodeCodes: JSON.parse(row.barcodeCodes) as string[] };
}
