import { isEqual, pick } from 'es-toolkit';
import { hasMeasurement, hasSubject, type GasRateDraft } from './gas-rate-draft';
import { isTestRunning } from './measurement';

/** An older draft may belong to the previous job. */
const MAX_RESUME_AGE_MS = 15 * 60 * 1000;

const EXPECTED_RATE_FIELDS = ['expectedKw', 'expectedSource', 'isExpectedGross'] as const;
const GAS_FIELDS = ['gasType', 'cvMJ', 'isCvTyped'] as const;

function isSameBoiler(first: GasRateDraft, second: GasRateDraft): boolean {
  const idNames = ['boilerModelId', 'scanRecordId', 'jobId'] as const;
  return idNames.every((name) => first.subject[name] === second.subject[name]) && isEqual(first.boiler, second.boiler);
}

/**
 * Returns the draft that Gas Rate opens with, given the stored one and a new one for the route.
 * Null means ask first: readings are never dropped, or taken for another boiler's, silently.
 */
export function resumeDraft(storedDraft: GasRateDraft, newDraft: GasRateDraft): GasRateDraft | null {
  if (isTestRunning(storedDraft.measurement)) return storedDraft;

  const isRecent = Math.abs(newDraft.measuredAtMs - storedDraft.measuredAtMs) <= MAX_RESUME_AGE_MS;
  const isSame = isSameBoiler(storedDraft, newDraft);
  if (hasMeasurement(storedDraft)) return isRecent && (isSame || !hasSubject(newDraft.subject)) ? storedDraft : null;
  if (!isRecent || !isSame) return newDraft;

  // Settings may have changed the defaults meanwhile.
  const hasDefaultCv = !storedDraft.isCvTyped && storedDraft.gasType === newDraft.gasType;
  return {
    ...storedDraft,
    ...(hasDefaultCv && pick(newDraft, ['cvMJ'])),
    ...(!storedDraft.isTimerChosen && pick(newDraft, ['timerDurationSec'])),
    ...(!storedDraft.isTimerChosen && !storedDraft.isTestDial && pick(newDraft, ['measurement'])),
  };
}

/** Gives the stored test to the boiler of `newDraft`, if it has one, with that boiler's expected rate. */
export function moveMeasurement(storedDraft: GasRateDraft, newDraft: GasRateDraft): GasRateDraft {
  if (!hasSubject(newDraft.subject)) return storedDraft;

  const isSameModel = storedDraft.boiler === null || isEqual(storedDraft.boiler, newDraft.boiler);
  const isFromThisBadge = isSameModel && storedDraft.expectedSource !== 'CATALOGUE' && storedDraft.expectedKw !== '';
  // Natural gas on a test from Home is only the default, so a boiler of unknown fuel still asks.
  const isGasAssumed =
    !hasSubject(storedDraft.subject) && storedDraft.gasType === 'natural gas' && !storedDraft.isCvTyped;
  const needsGas = storedDraft.gasType === null || (isGasAssumed && newDraft.gasType === null);
  return {
    ...storedDraft,
    ...pick(newDraft, ['subject', 'boiler']),
    ...(!isFromThisBadge && pick(newDraft, EXPECTED_RATE_FIELDS)),
    ...(needsGas && pick(newDraft, GAS_FIELDS)),
  };
}
