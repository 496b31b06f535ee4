import { pick } from 'es-toolkit';
import { EMPTY_MEASUREMENT, type Measurement } from './measurement';

export type MeasurementEvent =
  | { type: 'START_TYPED' | 'END_TYPED' | 'DURATION_TYPED'; text: string }
  | { type: 'START_PHOTOGRAPHED' | 'END_PHOTOGRAPHED'; text: string; shutterAtMs: number }
  | { type: 'TIMER_STARTED'; nowMs: number; timerDurationSec: number }
  /** The countdown reached zero on screen. */
  | { type: 'ZERO_SEEN' }
  /** The engineer returned after zero. `notifiedAtMs` is the time of the latest notification, if known. */
  | { type: 'ZERO_MISSED'; notifiedAtMs: number | null }
  | { type: 'READING_NOW' | 'STOPWATCH_STARTED' | 'STOPWATCH_STOPPED'; nowMs: number }
  | { type: 'READ_AT_ALERT' | 'END_CONFIRMED' | 'DURATION_CLEARED' | 'CANCELLED' | 'SCREEN_LEFT' | 'CLOCK_CHANGED' };

const MAX_ZERO_DELAY_MS = 1000;

/** False when the countdown reached zero while the engineer was not looking. */
export function isZeroOnTime(alertAtMs: number, seenAtMs: number): boolean {
  return seenAtMs - alertAtMs <= MAX_ZERO_DELAY_MS;
}

/** True when the meter has passed the start reading, so that a timer started at `nowMs` could not count from it. */
export function isStartReadingExpired(state: Measurement, timerDurationSec: number, nowMs: number): boolean {
  if (state.startedAtMs === null) return false;
  return !state.isStartPhotographed || nowMs - state.startedAtMs >= timerDurationSec * 1000;
}

/** The meter never stops, so a reading is only as good as its time. Every rule on when a test starts and ends is here. */
export function reduceMeasurement(state: Measurement, event: MeasurementEvent): Measurement {
  switch (event.type) {
    case 'START_TYPED':
      return { ...(state.startedAtMs === null ? state : clearTimes(state)), phase: 'IDLE', startReading: event.text };
    case 'END_TYPED':
      return { ...(state.isEndPhotographed ? setEndTime(state, null) : state), endReading: event.text };
    case 'DURATION_TYPED':
      return { ...clearDuration(state), durationSec: event.text, lastTimedDurationSec: null };
    case 'DURATION_CLEARED':
      return clearDuration(state);

    case 'START_PHOTOGRAPHED':
      return {
        ...EMPTY_MEASUREMENT,
        startReading: event.text,
        startedAtMs: event.shutterAtMs,
        isStartPhotographed: true,
      };
    case 'END_PHOTOGRAPHED':
      if (state.startedAtMs === null) return { ...state, endReading: event.text };
      return {
        ...setEndTime(state, event.shutterAtMs),
        phase: 'IDLE',
        endReading: event.text,
        isEndPhotographed: true,
      };

    case 'TIMER_STARTED': {
      const startedAtMs = (state.isStartPhotographed ? state.startedAtMs : null) ?? event.nowMs;
      const alertAtMs = startedAtMs + event.timerDurationSec * 1000;
      return {
        ...EMPTY_MEASUREMENT,
        ...pick(state, ['startReading', 'isStartPhotographed']),
        phase: 'COUNTDOWN',
        startedAtMs,
        alertAtMs,
      };
    }
    case 'ZERO_SEEN':
      return state.phase === 'COUNTDOWN' ? { ...setEndTime(state, state.alertAtMs), phase: 'END_PROMPT' } : state;
    case 'ZERO_MISSED':
      if (state.phase !== 'COUNTDOWN' || state.alertAtMs === null) return state;
      // Android can deliver the notification late. An earlier time is the previous test's notification.
      return { ...state, phase: 'END_PROMPT', alertAtMs: Math.max(state.alertAtMs, event.notifiedAtMs ?? 0) };
    case 'SCREEN_LEFT':
      // Clears `endedAtMs` while `endReading` is empty, so that the prompt asks when the meter was read.
      return state.phase === 'END_PROMPT' && state.endReading === '' && !hasOwnEndTime(state)
        ? setEndTime(state, null)
        : state;
    case 'READ_AT_ALERT':
      return setEndTime(state, state.alertAtMs);
    case 'READING_NOW':
      // A reading typed after an earlier "Reading it now" belongs to that time.
      return { ...setEndTime(state, event.nowMs), endReading: hasOwnEndTime(state) ? '' : state.endReading };
    case 'END_CONFIRMED':
      return state.endedAtMs === null ? state : { ...state, phase: 'IDLE' };

    case 'STOPWATCH_STARTED':
      return { ...clearTimes(state), phase: 'STOPWATCH', startedAtMs: event.nowMs };
    case 'STOPWATCH_STOPPED':
      return state.phase === 'STOPWATCH' ? { ...setEndTime(state, event.nowMs), phase: 'IDLE' } : state;

    case 'CANCELLED':
      // The start reading goes too: the meter has passed it.
      return EMPTY_MEASUREMENT;
    case 'CLOCK_CHANGED':
      return { ...EMPTY_MEASUREMENT, phase: 'CLOCK_CHANGED' };
  }
}

/** True when the test ends at a tap on "Reading it now", and not at the alert. */
function hasOwnEndTime({ endedAtMs, alertAtMs }: Measurement): boolean {
  return endedAtMs !== null && endedAtMs !== alertAtMs;
}

function clearTimes(state: Measurement): Measurement {
  return { ...EMPTY_MEASUREMENT, ...pick(state, ['startReading', 'endReading', 'lastTimedDurationSec']) };
}

/** A start photo's shutter time is kept: a timer started later must still count from it. */
function clearDuration(state: Measurement): Measurement {
  return state.isStartPhotographed ? setEndTime(state, null) : clearTimes(state);
}

function setEndTime(state: Measurement, endedAtMs: number | null): Measurement {
  const { startedAtMs } = state;
  const durationSec =
    startedAtMs === null || endedAtMs === null ? '' : String(Math.round((endedAtMs - startedAtMs) / 100) / 10);
  const lastTimedDurationSec = durationSec || state.lastTimedDurationSec;
  return { ...state, endedAtMs, durationSec, lastTimedDurationSec, isEndPhotographed: false };
}
