import Big from 'big.js';
import { calculateGasRate } from './calculate-gas-rate';
import {
  createCvSchema,
  durationSecSchema,
  endReadingSchema,
  expectedKwSchema,
  getFieldError,
  startReadingSchema,
} from './field-schemas';
import type { GasRateDraft } from './gas-rate-draft';
import type { GasRateResult } from './gas-rate-test';

type FieldName = 'startReading' | 'endReading' | 'dialVolumeFt3' | 'durationSec' | 'gasType' | 'cvMJ' | 'expectedKw';
export type GasRateErrors = Partial<Record<FieldName, string>>;

export interface DraftEvaluation {
  /** Null whenever there is an error. */
  result: GasRateResult | null;
  errors: GasRateErrors;
}

interface VolumeEvaluation {
  measured: ({ volume: Big } & Pick<GasRateResult, 'startReading' | 'endReading' | 'dialVolumeFt3'>) | null;
  errors: GasRateErrors;
}

function evaluateTestDial({ dialVolumeFt3 }: GasRateDraft): VolumeEvaluation {
  if (dialVolumeFt3 === null) return { measured: null, errors: { dialVolumeFt3: 'Choose the test dial size' } };
  return { measured: { volume: Big(dialVolumeFt3), startReading: null, endReading: null, dialVolumeFt3 }, errors: {} };
}

function evaluateReadings({ measurement }: GasRateDraft): VolumeEvaluation {
  const start = startReadingSchema.safeParse(measurement.startReading);
  const end = endReadingSchema.safeParse(measurement.endReading);
  if (!start.success || !end.success) {
    return { measured: null, errors: { startReading: getFieldError(start), endReading: getFieldError(end) } };
  }

  const volume = Big(end.data).minus(start.data);
  if (volume.lt(0)) return { measured: null, errors: { endReading: 'End reading must exceed start' } };
  if (volume.eq(0)) return { measured: null, errors: { endReading: 'No gas flow recorded' } };
  return { measured: { volume, startReading: start.data, endReading: end.data, dialVolumeFt3: null }, errors: {} };
}

/** The screen derives its result from this on every render, so no edit can leave an old result showing. */
export function evaluateDraft(draft: GasRateDraft): DraftEvaluation {
  const { meterType, gasType } = draft;
  const { measured, errors: volumeErrors } = draft.isTestDial ? evaluateTestDial(draft) : evaluateReadings(draft);
  const duration = durationSecSchema.safeParse(draft.measurement.durationSec);
  const cv = gasType && createCvSchema(gasType).safeParse(draft.cvMJ);
  const expected = draft.expectedKw.trim() === '' ? null : expectedKwSchema.safeParse(draft.expectedKw);

  if (!measured || !duration.success || !gasType || !cv?.success || expected?.success === false) {
    const errors = {
      ...volumeErrors,
      durationSec: getFieldError(duration),
      gasType: gasType ? undefined : 'Choose the gas type',
      cvMJ: getFieldError(cv),
      expectedKw: getFieldError(expected),
    };
    return { result: null, errors };
  }

  const { volume, ...readings } = measured;
  const expectedRate = expected && { kw: expected.data, isGross: draft.isExpectedGross };
  const result = {
    createdAt: new Date(draft.measuredAtMs).toISOString(),
    meterType,
    ...readings,
    durationSec: Number(duration.data),
    gasType,
    cvMJ: Number(cv.data),
    isExpectedRateConfirmed: expected !== null && draft.expectedSource !== 'CATALOGUE',
    ...calculateGasRate({ meterType, volume, durationSec: duration.data, gasType, cvMJ: cv.data, expectedRate }),
  };
  return { result, errors: {} };
}
