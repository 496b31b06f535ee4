import { pick } from 'es-toolkit';
import { EMPTY_MEASUREMENT, type Measurement } from './measurement';

export type MeasurementEvent =
  | { type: 'START_TYPED' | 'END_TYPED' | 'DURATION_TYPED'; text: string }
  | { type: 'START_PHOTOGRAPHED' | 'END_PHOTOGRAPHED'; text: string; shutterAtMs: number }
  | { type: 'TIMER_STARTED'; nowMs: number; timerDurationSec: number }
  /** The countdown is on screen, and `nowMs` is at or after zero. */
  | { type: 'ZERO_SEEN'; nowMs: number }
  | { type: 'READING_NOW' | 'STOPWATCH_STARTED' | 'STOPWATCH_STOPPED'; nowMs: number }
  | { type: 'READ_AT_ALERT' | 'END_CONFIRMED' | 'CANCELLED' | 'SCREEN_LEFT' | 'CLOCK_CHANGED' };

const MAX_ZERO_DELAY_MS = 1000;

/** False when the countdown reached zero while the engineer was not looking. */
export function isZeroOnTime(alertAtMs: number, seenAtMs: number): boolean {
  return seenAtMs - alertAtMs <= MAX_ZERO_DELAY_MS;
}

/** The meter never stops, so a reading is only as good as its time. Every rule on when a test starts and ends is here. */
export function reduceMeasurement(state: Measurement, event: MeasurementEvent): Measurement {
  switch (event.type) {
    case 'START_TYPED':
      return { ...(state.startedAtMs === null ? state : clearTimes(state)), phase: 'IDLE', startReading: event.text };
    case 'END_TYPED':
      return { ...(state.isEndPhotographed ? setEndTime(state, null) : state), endReading: event.text };
    case 'DURATION_TYPED':
      // The start photo's shutter time is kept: a timer started later must still count from it.
      return {
        ...(state.isStartPhotographed ? setEndTime(state, null) : clearTimes(state)),
        durationSec: event.text,
        lastTimedDurationSec: null,
      };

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
    case 'ZERO_SEEN': {
      if (state.phase !== 'COUNTDOWN' || state.alertAtMs === null) return state;
      const isOnTime = isZeroOnTime(state.alertAtMs, event.nowMs);
      return { ...setEndTime(state, isOnTime ? state.alertAtMs : null), phase: 'END_PROMPT' };
    }
    case 'SCREEN_LEFT':
      // With nothing typed yet, coming back to the prompt is a return after zero.
      return state.phase === 'END_PROMPT' && state.endReading === '' ? setEndTime(state, null) : state;
    case 'READ_AT_ALERT':
      return setEndTime(state, state.alertAtMs);
    case 'READING_NOW':
      return setEndTime(state, event.nowMs);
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

function clearTimes(state: Measurement): Measurement {
  return { ...EMPTY_MEASUREMENT, ...pick(state, ['startReading', 'endReading', 'lastTimedDurationSec']) };
}

function setEndTime(state: Measurement, endedAtMs: number | null): Measurement {
  const { startedAtMs } = state;
  const durationSec =
    startedAtMs === null || endedAtMs === null ? '' : String(Math.round((endedAtMs - startedAtMs) / 100) / 10);
  const lastTimedDurationSec = durationSec || state.lastTimedDurationSec;
  return { ...state, endedAtMs, durationSec, lastTimedDurationSec, isEndPhotographed: false };
}
