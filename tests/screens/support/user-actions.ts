import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

// Each action returns once the app has finished reacting, so a test asserts with getBy… and needs no waitFor.

/** More than the longest chain of query, render and dependent query. */
const SETTLE_ROUND_COUNT = 8;

/** Runs everything that is due now, without moving the clock. */
export async function settleApp() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round++) await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Moves the clock and runs its timers. The app renders once, at the end. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await settleApp();
}

let tapTimeMs = 0;

/**
 * Taps a button, a choice or a switch. Of several with this label, the last is the topmost.
 * Every tap is on one spot, `delayMs` after the last by its own timestamp; the clock does not move.
 */
export async function tapControl(label, delayMs = 1000) {
  const controls = screen.getAllByLabelText(label).filter(({ props }) => /^(button|radio|switch)$/.test(props.role));
  await tapElement(controls.at(-1), delayMs);
}

export async function tapControls(...labels) {
  for (const label of labels) await tapControl(label);
}

export async function tapElement(element, delayMs = 1000) {
  tapTimeMs += delayMs;
  fireEvent.press(element, { nativeEvent: { timestamp: tapTimeMs, pageX: 0, pageY: 0 } });
  await settleApp();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

export async function typeReadings(startReading, endReading) {
  await typeText('Start reading', startReading);
  await typeText('End reading', endReading);
}

export async function setAppState(state) {
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  await settleApp();
}
