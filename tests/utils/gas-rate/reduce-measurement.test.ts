import fc from 'fast-check';
import { EMPTY_MEASUREMENT } from '@/utils/gas-rate/measurement';
import { isStartReadingExpired, reduceMeasurement } from '@/utils/gas-rate/reduce-measurement';

const START_TYPED = { type: 'START_TYPED', text: '48.104' };
const START_PHOTO = { type: 'START_PHOTOGRAPHED', text: '48.104', shutterAtMs: 2000 };
const TIMER_STARTED = { type: 'TIMER_STARTED', nowMs: 10_000, timerDurationSec: 60 };
const ZERO_ON_SCREEN = { type: 'ZERO_SEEN' };
const LATE_RETURN = { type: 'ZERO_MISSED', notifiedAtMs: null };
const END_PHOTO = { type: 'END_PHOTOGRAPHED', text: '48.156', shutterAtMs: 74_300 };

function applyEvents(...events) {
  return events.reduce(reduceMeasurement, { ...EMPTY_MEASUREMENT, durationSec: '60' });
}

describe('Start timer', () => {
  test('with a typed reading, starts at the tap', () => {
    expect(applyEvents(START_TYPED, TIMER_STARTED)).toMatchObject({
      phase: 'COUNTDOWN',
      startedAtMs: 10_000,
      alertAtMs: 70_000,
    });
  });

  test('with a photographed reading, starts at the shutter', () => {
    expect(applyEvents(START_PHOTO, TIMER_STARTED)).toMatchObject({ startedAtMs: 2000, alertAtMs: 62_000 });
  });

  test('after the photographed reading is retyped, starts at the tap', () => {
    expect(applyEvents(START_PHOTO, START_TYPED, TIMER_STARTED).startedAtMs).toBe(10_000);
  });

  test('after a duration is typed, still starts at the shutter', () => {
    expect(applyEvents(START_PHOTO, { type: 'DURATION_TYPED', text: '60' }, TIMER_STARTED).startedAtMs).toBe(2000);
  });

  test('clears the earlier end reading and duration', () => {
    const measurement = applyEvents(START_TYPED, { type: 'END_TYPED', text: '48.2' }, TIMER_STARTED);

    expect(measurement).toMatchObject({ endReading: '', durationSec: '' });
  });
});

describe('zero on screen', () => {
  test("ends the test at zero's time, not the time of the tick", () => {
    const measurement = applyEvents(START_TYPED, TIMER_STARTED, ZERO_ON_SCREEN);

    expect(measurement).toMatchObject({ phase: 'END_PROMPT', endedAtMs: 70_000, durationSec: '60' });
  });

  test('leaving the prompt before typing counts as a return after zero', () => {
    expect(applyEvents(START_TYPED, TIMER_STARTED, ZERO_ON_SCREEN, { type: 'SCREEN_LEFT' }).endedAtMs).toBeNull();
  });

  test('"Reading it now" moves the end to the tap', () => {
    const measurement = applyEvents(START_TYPED, TIMER_STARTED, ZERO_ON_SCREEN, { type: 'READING_NOW', nowMs: 72_349 });

    expect(measurement.durationSec).toBe('62.3');
  });
});

describe('a return after zero', () => {
  test('prompts with no end time and no duration', () => {
    expect(applyEvents(START_TYPED, TIMER_STARTED, LATE_RETURN)).toMatchObject({
      phase: 'END_PROMPT',
      endedAtMs: null,
      durationSec: '',
    });
  });

  test('cannot leave the prompt before a choice is made', () => {
    expect(applyEvents(START_TYPED, TIMER_STARTED, LATE_RETURN, { type: 'END_CONFIRMED' }).phase).toBe('END_PROMPT');
  });

  test('"I read it at the alert" ends the test at zero', () => {
    expect(applyEvents(START_TYPED, TIMER_STARTED, LATE_RETURN, { type: 'READ_AT_ALERT' }).durationSec).toBe('60');
  });

  test('"Reading it now" ends the test at the tap', () => {
    expect(
      applyEvents(START_TYPED, TIMER_STARTED, LATE_RETURN, { type: 'READING_NOW', nowMs: 80_000 }).durationSec,
    ).toBe('70');
  });
});

describe('an end photo', () => {
  test('after a timer, ends the test at its shutter', () => {
    expect(applyEvents(START_TYPED, TIMER_STARTED, ZERO_ON_SCREEN, END_PHOTO)).toMatchObject({
      phase: 'IDLE',
      durationSec: '64.3',
    });
  });

  test('after a start photo, times the test from shutter to shutter', () => {
    expect(applyEvents(START_PHOTO, END_PHOTO).durationSec).toBe('72.3');
  });

  test('after a typed start with no timer, keeps the typed duration', () => {
    expect(applyEvents(START_TYPED, END_PHOTO)).toMatchObject({ endedAtMs: null, durationSec: '60' });
  });

  test('loses its shutter time when the reading is retyped', () => {
    expect(applyEvents(START_PHOTO, END_PHOTO, { type: 'END_TYPED', text: '48.2' }).durationSec).toBe('');
  });
});

test('Cancel clears both times, and the start reading that the meter has passed', () => {
  expect(applyEvents(START_TYPED, TIMER_STARTED, ZERO_ON_SCREEN, { type: 'CANCELLED' })).toEqual(EMPTY_MEASUREMENT);
});

test("a new start reading does not inherit the last test's duration", () => {
  const measurement = applyEvents(START_TYPED, TIMER_STARTED, ZERO_ON_SCREEN, END_PHOTO, START_TYPED);

  expect(measurement).toMatchObject({ startedAtMs: null, durationSec: '', lastTimedDurationSec: '64.3' });
});

test('the stopwatch times from tap to tap', () => {
  const measurement = applyEvents(
    { type: 'STOPWATCH_STARTED', nowMs: 1000 },
    { type: 'STOPWATCH_STOPPED', nowMs: 34_250 },
  );

  expect(measurement).toMatchObject({ phase: 'IDLE', durationSec: '33.3' });
});

test('after any events, a timed duration is endedAtMs − startedAtMs', () => {
  const events = [START_TYPED, START_PHOTO, TIMER_STARTED, ZERO_ON_SCREEN, LATE_RETURN, END_PHOTO].concat(
    ['END_TYPED', 'DURATION_TYPED', 'READ_AT_ALERT', 'READING_NOW', 'END_CONFIRMED', 'CANCELLED'].map((type) => ({
      type,
      text: '99',
      nowMs: 90_000,
    })),
  );

  fc.assert(
    fc.property(fc.array(fc.constantFrom(...events)), (sequence) => {
      const { startedAtMs, endedAtMs, durationSec } = applyEvents(...sequence);
      return startedAtMs === null || endedAtMs === null || Number(durationSec) === (endedAtMs - startedAtMs) / 1000;
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ['came 8 s late', 78_000, '68'],
  ["is the previous test's", 5000, '60'],
])(
  '"I read it at the alert", when the notification %s, gives the time to the real alert',
  (_case, notifiedAtMs, expectedDurationSec) => {
    const state = applyEvents(
      START_TYPED,
      TIMER_STARTED,
      { type: 'ZERO_MISSED', notifiedAtMs },
      { type: 'READ_AT_ALERT' },
    );

    expect(state.durationSec).toBe(expectedDurationSec);
  },
);

test.each([
  ['a newly typed reading', [START_TYPED], 500_000, false],
  ['a typed reading that a timer has used', [START_TYPED, TIMER_STARTED], 11_000, true],
  ['a photo taken 59 s ago', [START_PHOTO], 61_000, false],
  ['a photo taken 60 s ago', [START_PHOTO], 62_000, true],
])('isStartReadingExpired for %s, with a 60 s timer', (_case, events, nowMs, isExpired) => {
  expect(isStartReadingExpired(applyEvents(...events), 60, nowMs)).toBe(isExpired);
});

describe('after "Reading it now" at 63 s', () => {
  const events = [START_TYPED, TIMER_STARTED, ZERO_ON_SCREEN, { type: 'READING_NOW', nowMs: 73_000 }];

  test('a second tap clears the typed end reading', () => {
    const state = applyEvents(...events, { type: 'END_TYPED', text: '48.156' }, { type: 'READING_NOW', nowMs: 85_000 });

    expect(state.endReading).toBe('');
  });

  test('leaving the screen keeps the duration', () => {
    expect(applyEvents(...events, { type: 'SCREEN_LEFT' }).durationSec).toBe('63');
  });
});
