import { useEffect, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS_DP = 32;

/** The last tap anywhere in the app. */
let lastTap = { timeMs: -Infinity, pageX: 0, pageY: 0, hasChangedControls: false };

function recordControlChange(): void {
  lastTap.hasChangedControls = true;
}

/** Records the tap, and returns whether the last one put another control under the finger just before it. */
function recordTap(timeMs: number, pageX: number, pageY: number): boolean {
  const isNear = Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP_RADIUS_DP;
  const isSecondTap =
    lastTap.hasChangedControls && isNear && Math.abs(timeMs - lastTap.timeMs) < DOUBLE_TAP_INTERVAL_MS;
  if (!isSecondTap) lastTap = { timeMs, pageX, pageY, hasChangedControls: false };
  return isSecondTap;
}

/**
 * A gloved finger bounces. The returned function is true for the second tap of a double tap, whether it hits the same
 * control or one that has taken its position, as Cancel takes Start timer's.
 */
export function useDoubleTapGuard(isRepeatable: boolean): (event: GestureResponderEvent) => boolean {
  const lastOwnTapMsRef = useRef(-Infinity);

  useEffect(() => {
    recordControlChange();
    return recordControlChange;
  }, []);

  return ({ nativeEvent, timeStamp }) => {
    // A touch has its own time, which a busy JavaScript thread does not stretch. A key press or a click has none.
    const timeMs = nativeEvent.timestamp || timeStamp;
    if (recordTap(timeMs, nativeEvent.pageX, nativeEvent.pageY)) return true;
    if (!isRepeatable && Math.abs(timeMs - lastOwnTapMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return true;
    lastOwnTapMsRef.current = timeMs;
    return false;
  };
}
