import { z } from 'zod';
import { gasTypeSchema, type GasType } from '@/utils/catalogue/boiler-model';
import { DEFAULT_SETTINGS, timerDurationSecSchema, type Settings } from '@/utils/settings/settings';
import { draftBoilerSchema } from './draft-boiler';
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
  boiler: draftBoilerSchema.nullable(),
  /** When the measurement last changed; before that, when the draft was created. */
  measuredAtMs: z.number().min(0).max(Date.UTC(9999, 0)),
  meterType: meterTypeSchema,
  isTestDial: z.boolean(),
  dialVolumeFt3: z.number().positive().nullable(),
  timerDurationSec: timerDurationSecSchema,
  /** This and `isCvTyped` are false while the value is the default from Settings. */
  isTimerChosen: z.boolean(),
  measurement: measurementSchema,
  /** Null until the engineer chooses, for a boiler whose fuel is unknown. */
  gasType: gasTypeSchema.nullable(),
  cvMJ: z.string(),
  isCvTyped: z.boolean(),
  expectedKw: z.string(),
  /** CONFIRMED is the catalogue's figure after the engineer has checked it against the badge. */
  expectedSource: z.enum(['CATALOGUE', 'CONFIRMED', 'TYPED']),
  isExpectedGross: z.boolean(),
});
export type GasRateDraft = z.infer<typeof gasRateDraftSchema>;

export type GasRateContext = Pick<GasRateDraft, 'subject' | 'boiler'>;

export const NO_BOILER: GasRateContext = { subject: {}, boiler: null };

export function hasSubject(subject: GasRateSubject): boolean {
  return Object.values(subject).some((id) => id !== undefined);
}

/** Null when the engineer must choose. */
export function getInitialGasType({ subject, boiler }: GasRateContext): GasType | null {
  return hasSubject(subject) ? (boiler?.fuel ?? null) : 'natural gas';
}

export function getDefaultCv(gasType: GasType, settings: Settings): string {
  return String(gasType === 'natural gas' ? settings.defaultCv : GAS_PROPERTIES[gasType].defaultCvMJ);
}

export function createGasRateDraft(context: GasRateContext, settings: Settings, nowMs: number): GasRateDraft {
  const gasType = getInitialGasType(context);
  const expectedKw = String(context.boiler?.expectedNetKw ?? '');
  return {
    ...context,
    measuredAtMs: nowMs,
    meterType: 'metric',
    isTestDial: false,
    dialVolumeFt3: null,
    timerDurationSec: settings.defaultDurationSec,
    isTimerChosen: false,
    measurement: { ...EMPTY_MEASUREMENT, durationSec: String(settings.defaultDurationSec) },
    gasType,
    cvMJ: gasType ? getDefaultCv(gasType, settings) : '',
    isCvTyped: false,
    expectedKw,
    expectedSource: expectedKw === '' ? 'TYPED' : 'CATALOGUE',
    isExpectedGross: false,
  };
}

/** Its `measuredAtMs` is 0, so `resumeDraft` always replaces it. */
export const BLANK_DRAFT = createGasRateDraft(NO_BOILER, DEFAULT_SETTINGS, 0);

export function hasMeasurement({ measurement, isTestDial }: GasRateDraft): boolean {
  const { startReading, endReading, durationSec, startedAtMs } = measurement;
  return startReading !== '' || endReading !== '' || startedAtMs !== null || (isTestDial && durationSec !== '');
}
