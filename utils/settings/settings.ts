import { z } from 'zod';
import { GAS_PROPERTIES } from '@/utils/gas-rate/gas-properties';

const { minCvMJ, maxCvMJ, defaultCvMJ } = GAS_PROPERTIES['natural gas'];

export const timerDurationSecSchema = z.literal([60, 120]);
export type TimerDurationSec = z.infer<typeof timerDurationSecSchema>;

/** A missing or damaged field takes its default, and the other fields are kept. */
export const settingsSchema = z.object({
  /** Natural gas, in MJ/m³. */
  defaultCv: z.number().min(minCvMJ).max(maxCvMJ).catch(defaultCvMJ),
  defaultDurationSec: timerDurationSecSchema.catch(60),
  highContrast: z.boolean().catch(true),
  engineerName: z.string().catch(''),
  businessName: z.string().catch(''),
  gasSafeNumber: z.string().catch(''),
  lastBackupAt: z.iso.datetime().nullable().catch(null),
  /** Android does not report whether exact alarms are allowed, so Gas Rate offers the setting until it is opened. */
  hasOpenedExactAlarmSettings: z.boolean().catch(false),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
