import { pick } from 'es-toolkit';
import { z } from 'zod';
import { badgeFieldsSchema } from '@/utils/badge/badge-fields';
import { gasTypeSchema, type BoilerModel } from '@/utils/catalogue/boiler-model';
import { hasFuelConflict } from '@/utils/scan/has-fuel-conflict';
import type { ScanRecord } from '@/utils/scan/scan-record';

/** What a gas rate draft stores about its boiler. Never the serial number. */
export const draftBoilerSchema = badgeFieldsSchema
  .pick({ manufacturer: true, model: true, gcNumber: true })
  .extend({ fuel: gasTypeSchema.nullable(), expectedNetKw: z.number().nullable() });
export type DraftBoiler = z.infer<typeof draftBoilerSchema>;

export function toDraftBoiler(boilerModel: BoilerModel | null, scanRecord: ScanRecord | null): DraftBoiler | null {
  const boiler = boilerModel ?? scanRecord;
  if (!boiler) return null;

  return {
    ...pick(boiler, ['manufacturer', 'model', 'gcNumber']),
    fuel: boilerModel && !hasFuelConflict(boilerModel, scanRecord) ? boilerModel.fuel : null,
    expectedNetKw: boilerModel?.expectedNetKw ?? null,
  };
}
