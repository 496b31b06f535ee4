import { z } from 'zod';

export const gasTypeSchema = z.enum(['natural gas', 'LPG']);
export type GasType = z.infer<typeof gasTypeSchema>;

/** 'regular or system' is for a source, such as the PCDB, that does not distinguish the two. */
const boilerTypeSchema = z.enum(['combi', 'system', 'regular', 'regular or system', 'back boiler', 'cpsu']);
export type BoilerType = z.infer<typeof boilerTypeSchema>;

const gcNumberSchema = z.string().regex(/^4[147]-\d{3}-\d{2}$/);

export const boilerModelSchema = z.object({
  id: z.string().min(1),
  manufacturer: z.string().min(1),
  model: z.string().min(1),
  gcNumber: gcNumberSchema.nullable(),
  /** Product numbers and EAN codes that identify the model inside a barcode or a serial number. */
  barcodeCodes: z.array(z.string()),
  /** Null when unknown, and for a dual-fuel model. */
  fuel: gasTypeSchema.nullable(),
  boilerType: boilerTypeSchema.nullable(),
  /** minKw and maxKw are central heating output. */
  minKw: z.number().positive().nullable(),
  maxKw: z.number().positive().nullable(),
  /** Maximum net heat input. Never derived from output. */
  expectedNetKw: z.number().positive().nullable(),
  yearFrom: z.int().nullable(),
  /** Null means unknown, not that the model is still in production. */
  yearTo: z.int().nullable(),
  fdRuleId: z.string().nullable(),
  /** In order of precedence. */
  source: z.enum(['operator', 'seed', 'pcdb']),
  updatedAt: z.iso.datetime(),
});
export type BoilerModel = z.infer<typeof boilerModelSchema>;
