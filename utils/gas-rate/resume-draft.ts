import { pick } from 'es-toolkit/object';
import { hasMeasurement, hasSubject, type GasRateDraft, type GasRateSubject } from './gas-rate-draft';
import { isTestRunning } from './measurement';

function isSameSubject(first: GasRateSubject, second: GasRateSubject): boolean {
  return (
    first.boilerModelId === second.boilerModelId &&
    first.scanRecordId === second.scanRecordId &&
    first.jobId === second.jobId
  );
}

/**
 * Decides what becomes of the stored draft when Gas Rate opens for `subject`.
 * Readings are never dropped, or compared with another boiler's rate, without asking.
 */
export function getResumeAction(storedDraft: GasRateDraft, subject: GasRateSubject): 'RESUME' | 'REPLACE' | 'ASK' {
  const isSame = isSameSubject(storedDraft.subject, subject);
  if (isTestRunning(storedDraft.measurement)) return 'RESUME';
  if (hasMeasurement(storedDraft)) return isSame || !hasSubject(subject) ? 'RESUME' : 'ASK';
  return isSame && (storedDraft.isCvTyped || storedDraft.isExpectedConfirmed) ? 'RESUME' : 'REPLACE';
}

/** Gives the stored test, as it was measured, to the boiler of `newDraft`. Its expected rate is the new boiler's. */
export function moveMeasurement(storedDraft: GasRateDraft, newDraft: GasRateDraft): GasRateDraft {
  return {
    ...storedDraft,
    ...pick(newDraft, ['subject', 'boilerName', 'expectedKw', 'isExpectedGross', 'isExpectedConfirmed']),
  };
}
