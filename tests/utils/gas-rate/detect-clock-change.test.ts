import { hasClockChanged } from '@/utils/gas-rate/detect-clock-change';

const EARLIER = { nowMs: 100_000, monotonicMs: 0 };

test.each([
  ['both clocks advance alike', false, { nowMs: 105_000, monotonicMs: 5000 }, true],
  ['the wall clock jumps forward in the foreground', true, { nowMs: 110_000, monotonicMs: 100 }, true],
  ['the monotonic clock paused in the background', false, { nowMs: 160_000, monotonicMs: 100 }, false],
  ['the wall clock went back in the background', true, { nowMs: 110_000, monotonicMs: 30_000 }, false],
])('when %s, returns %s', (_situation, expectedResult, later, hasStayedInForeground) => {
  expect(hasClockChanged(EARLIER, later, hasStayedInForeground)).toBe(expectedResult);
});
