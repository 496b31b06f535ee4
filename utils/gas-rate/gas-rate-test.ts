import { z } from 'zod';
import { gasTypeSchema } from '@/utils/catalogue/boiler-model';

export const meterTypeSchema = z.enum(['metric', 'imperial']);
export type MeterType = z.infer<typeof meterTypeSchema>;

export const TEST_DIAL_VOLUMES_FT3 = [0.5, 1, 2, 5];

/** A gas rate with every input behind it. */
const gasRateResultSchema = z.object({
  /** When it was measured, which can be long before it is saved. */
  createdAt: z.iso.datetime(),
  meterType: meterTypeSchema,
  /** Decimal text in the meter's unit. Both readings are null for a test dial. */
  startReading: z.string().nullable(),
  endReading: z.string().nullable(),
  dialVolumeFt3: z.number().nullable(),
  durationSec: z.number().positive(),
  gasType: gasTypeSchema,
  cvMJ: z.number(),
  m3PerHour: z.number(),
  grossKw: z.number(),
  netKw: z.number(),
  expectedNetKw: z.number().nullable(),
  /** False while `expectedNetKw` is the catalogue's figure and the engineer has not checked it against the badge. */
  isExpectedRateConfirmed: z.boolean(),
  deviationPct: z.number().nullable(),
});
export type GasRateResult = z.infer<typeof gasRateResultSchema>;

/** A result that was saved to a job. */
export const gasRateTestSchema = gasRateResultSchema.extend({
  id: z.string().min(1),
  jobId: z.string().min(1),
});
export type GasRateTest = z.infer<typeof gasRateTestSchema>;
