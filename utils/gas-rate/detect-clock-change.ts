export interface ClockSample {
  nowMs: number;
  monotonicMs: number;
}

const MAX_DRIFT_MS = 1000;

/**
 * Whether the wall clock was changed between two samples. The monotonic clock pauses while the phone sleeps,
 * so a jump forward proves a change only if the app stayed in the foreground.
 */
export function hasClockChanged(earlier: ClockSample, later: ClockSample, hasStayedInForeground: boolean): boolean {
  const driftMs = later.nowMs - earlier.nowMs - (later.monotonicMs - earlier.monotonicMs);
  return driftMs < -MAX_DRIFT_MS || (hasStayedInForeground && driftMs > MAX_DRIFT_MS);
}
