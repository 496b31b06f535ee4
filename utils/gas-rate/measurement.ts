import { z } from 'zod';

/** The meter readings of one test, as typed, and the times that they were taken. */
export const measurementSchema = z.object({
  phase: z.enum(['IDLE', 'COUNTDOWN', 'END_PROMPT', 'STOPWATCH', 'CLOCK_CHANGED']),
  startReading: z.string(),
  endReading: z.string(),
  /** Typed, or endedAtMs − startedAtMs. Empty while a timed test has no end, so that it has no result. */
  durationSec: z.string(),
  /** Kept when a reading is retyped and the times are discarded, in case that only corrected a digit. */
  lastTimedDurationSec: z.string().nullable(),
  startedAtMs: z.number().nullable(),
  /** When the countdown reaches zero or, if its notification came late, when that appeared. */
  alertAtMs: z.number().nullable(),
  endedAtMs: z.number().nullable(),
  isStartPhotographed: z.boolean(),
  isEndPhotographed: z.boolean(),
});
export type Measurement = z.infer<typeof measurementSchema>;

export const EMPTY_MEASUREMENT: Measurement = {
  phase: 'IDLE',
  startReading: '',
  endReading: '',
  durationSec: '',
  lastTimedDurationSec: null,
  startedAtMs: null,
  alertAtMs: null,
  endedAtMs: null,
  isStartPhotographed: false,
  isEndPhotographed: false,
};

export function isTestRunning({ phase }: Measurement): boolean {
  return phase === 'COUNTDOWN' || phase === 'END_PROMPT' || phase === 'STOPWATCH';
}
