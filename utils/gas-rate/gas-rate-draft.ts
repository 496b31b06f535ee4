import { z } from 'zod';
import { gasTypeSchema, type BoilerModel, type GasType } from '@/utils/catalogue/boiler-model';
import { timerDurationSecSchema, type Settings } from '@/utils/settings/settings';
import { GAS_PROPERTIES } from './gas-properties';
import { meterTypeSchema } from './gas-rate-test';
import { EMPTY_MEASUREMENT, measurementSchema } from './measurement';

/** What a test is for. All are absent when Gas Rate was opened from Home. */
const gasRateSubjectSchema = z.object({
  boilerModelId: z.string().optional(),
  scanRecordId: z.string().optional(),
  jobId: z.string().optional(),
});
export type GasRateSubject = z.infer<typeof gasRateSubjectSchema>;

/** Everything on the Gas Rate screen, as typed. It is stored on each change, so it survives the app being killed. */
export const gasRateDraftSchema = z.object({
  subject: gasRateSubjectSchema,
  boilerName: z.string().nullable(),
  createdAtMs: z.number(),
  meterType: meterTypeSchema,
  isTestDial: z.boolean(),
  dialVolumeFt3: z.number().positive().nullable(),
  timerDurationSec: timerDurationSecSchema,
  measurement: measurementSchema,
  /** Null until the engineer chooses, for a boiler whose fuel is unknown. */
  gasType: gasTypeSchema.nullable(),
  cvMJ: z.string(),
  isCvTyped: z.boolean(),
  expectedKw: z.string(),
  isExpectedGross: z.boolean(),
  isExpectedConfirmed: z.boolean(),
});
export type GasRateDraft = z.infer<typeof gasRateDraftSchema>;

export interface GasRateContext extends Pick<GasRateDraft, 'subject' | 'boilerName'> {
  boilerModel: Pick<BoilerModel, 'fuel' | 'expectedNetKw'> | null;
}

export const NO_BOILER: GasRateContext = { subject: {}, boilerName: null, boilerModel: null };

export function hasSubject(subject: GasRateSubject): boolean {
  return Object.values(subject).some((id) => id !== undefined);
}

export function getDefaultCv(gasType: GasType, settings: Settings): string {
  return String(gasType === 'natural gas' ? settings.defaultCv : GAS_PROPERTIES[gasType].defaultCvMJ);
}

export function createGasRateDraft(context: GasRateContext, settings: Settings, nowMs: number): GasRateDraft {
  const { subject, boilerName, boilerModel } = context;
  const gasType = hasSubject(subject) ? (boilerModel?.fuel ?? null) : 'natural gas';
  return {
    subject,
    boilerName,
    createdAtMs: nowMs,
    meterType: 'metric',
    isTestDial: false,
    dialVolumeFt3: null,
    timerDurationSec: settings.defaultDurationSec,
    measurement: { ...EMPTY_MEASUREMENT, durationSec: String(settings.defaultDurationSec) },
    gasType,
    cvMJ: gasType ? getDefaultCv(gasType, settings) : '',
    isCvTyped: false,
    expectedKw: String(boilerModel?.expectedNetKw ?? ''),
    isExpectedGross: false,
    isExpectedConfirmed: false,
  };
}

export function hasMeasurement({ measurement, isTestDial }: GasRateDraft): boolean {
  const { startReading, endReading, durationSec, startedAtMs } = measurement;
  return startReading !== '' || endReading !== '' || startedAtMs !== null || (isTestDial && durationSec !== '');
}
