import { screen } from '@testing-library/react-native';
import { createTestServices } from './support/create-test-services';
import { renderApp } from './support/render-app';
import { advanceTime, setAppState, tapControl, tapControls, typeReadings, typeText } from './support/user-actions';

async function startTimer(existingServices = undefined) {
  const services = await renderApp('/gas-rate', existingServices);
  await typeText('Start reading', '100.000');
  await tapControl('Start timer');
  return services;
}

test('acceptance check 4: a backgrounded timer has a notification due at zero, and prompts on return', async () => {
  const { timerAlerter, clock } = await startTimer();

  await setAppState('background');
  await advanceTime(60_000);
  expect(timerAlerter.notificationAtMs).toBe(clock.getNowMs());

  await advanceTime(8000);
  await setAppState('active');
  expect(screen.getByText('The timer ended 8 s ago')).toBeOnTheScreen();
  expect(screen.getByLabelText('End reading')).toBeOnTheScreen();
});

test('asks for permissions when Gas Rate opens, before any test', async () => {
  const { timerAlerter } = await renderApp('/gas-rate');

  expect(timerAlerter.prepareAlerts).toHaveBeenCalledTimes(1);
});

test('does not start without a start reading', async () => {
  await renderApp('/gas-rate');

  await tapControl('Start timer');

  expect(screen.getByText('Enter the start reading')).toBeOnTheScreen();
});

test('keeps the screen awake during the countdown', async () => {
  const { timerAlerter } = await startTimer();

  expect(timerAlerter.isScreenAwake).toBe(true);
});

test('beeps at 3, 2 and 1', async () => {
  const { timerAlerter } = await startTimer();

  for (const durationMs of [56_000, 1000, 500, 500, 1000, 1000]) await advanceTime(durationMs);

  expect(timerAlerter.playCountdownBeep).toHaveBeenCalledTimes(3);
});

test('beeps and vibrates at zero with notifications denied', async () => {
  const services = await createTestServices();
  services.timerAlerter.hasNotificationPermission.mockResolvedValue(false);
  await startTimer(services);

  await advanceTime(60_000);

  expect(services.timerAlerter.playEndAlert).toHaveBeenCalledTimes(1);
});

test('the end reading taken at zero gives a 60 s result, however long it takes to type', async () => {
  await startTimer();
  await advanceTime(60_000);

  await advanceTime(9000);
  await typeText('End reading', '100.030');
  await tapControl('Show result');

  expect(screen.getByText('17.46 kW')).toBeOnTheScreen();
});

test('"Reading it now" lengthens the test', async () => {
  await startTimer();
  await advanceTime(60_000);
  await advanceTime(2500);

  await tapControl('Reading it now');

  expect(screen.getByText('62.5 s')).toBeOnTheScreen();
});

test('after a late return there is no way to a result before a choice', async () => {
  await startTimer();
  await setAppState('background');
  await advanceTime(68_000);
  await setAppState('active');

  await typeText('End reading', '100.030');

  expect(screen.queryByLabelText('Show result')).toBeNull();
});

test('a relaunch at the empty end prompt asks when the meter was read', async () => {
  const services = await startTimer();
  await advanceTime(60_000);

  screen.unmount();
  await renderApp('/', services);

  expect(screen.getByRole('radio', { name: 'I read it at the alert' })).not.toBeChecked();
});

test('Cancel leaves no pending notification', async () => {
  const { timerAlerter } = await startTimer();
  await advanceTime(5000);

  await tapControl('Cancel');

  expect(timerAlerter.notificationAtMs).toBeNull();
});

test('readings typed after Cancel give no result without a duration', async () => {
  await startTimer();
  await advanceTime(5000);
  await tapControl('Cancel');

  await typeReadings('100.000', '100.030');

  expect(screen.queryByText('Net heat input')).toBeNull();
});

test('a double tap on Start timer does not hit Cancel', async () => {
  await startTimer();

  await tapControl('Cancel', 150);

  expect(screen.getByLabelText('60 seconds left')).toBeOnTheScreen();
});

test('Back asks before it stops a running test', async () => {
  await startTimer();

  await tapControl('Back');

  expect(screen.getByText('Discard the running test?')).toBeOnTheScreen();
});

test('a relaunch returns to the running countdown', async () => {
  const services = await startTimer();
  screen.unmount();
  jest.advanceTimersByTime(20_000);

  await renderApp('/', services);

  expect(screen.getByLabelText('40 seconds left')).toBeOnTheScreen();
});

test.each([8000, -3000])('abandons the test when the clock jumps by %d ms', async (jumpMs) => {
  await startTimer();
  await advanceTime(10_000);

  jest.setSystemTime(Date.now() + jumpMs);
  await advanceTime(200);

  expect(screen.getByText("The phone's clock changed during the test")).toBeOnTheScreen();
});

test('the stopwatch times one turn of the test dial', async () => {
  await renderApp('/gas-rate');
  await tapControls('Imperial ft³', 'Test dial', '1 ft³', 'Start stopwatch');

  await advanceTime(33_000);
  await tapControl('Stop');

  expect(screen.getByText('29.96 kW')).toBeOnTheScreen();
});

test('offers the exact alarm setting where the system has one', async () => {
  const services = await createTestServices();
  services.timerAlerter.openExactAlarmSettings = jest.fn(async () => {});
  await renderApp('/gas-rate', services);

  await tapControl('Allow exact alarms');

  expect(services.timerAlerter.openExactAlarmSettings).toHaveBeenCalled();
});

test('offers the exact alarm setting again after a late notification', async () => {
  const services = await createTestServices();
  services.timerAlerter.openExactAlarmSettings = async () => {};
  await services.settingsStorage.setItem('settings', '{"hasOpenedExactAlarmSettings":true}');
  await startTimer(services);
  await setAppState('background');
  await advanceTime(68_000);
  services.timerAlerter.getNotificationTimeMs.mockResolvedValue(Date.now());

  await setAppState('active');
  await tapControl('Start again');

  expect(screen.getByLabelText('Allow exact alarms')).toBeOnTheScreen();
});

test('a mistyped start reading can be corrected after the timer', async () => {
  await renderApp('/gas-rate');
  await typeText('Start reading', '900.000');
  await tapControl('Start timer');
  await advanceTime(60_000);
  await typeText('End reading', '100.030');
  await tapControl('Show result');

  await typeText('Start reading', '100.000');
  await tapControl('Same test: use the timed 60 s');

  expect(screen.getByText('17.46 kW')).toBeOnTheScreen();
});

test('"Time again" restarts the stopwatch on the same dial', async () => {
  await renderApp('/gas-rate');
  await tapControls('Imperial ft³', 'Test dial', '2 ft³', 'Start stopwatch');
  await advanceTime(3000);

  await tapControls('Stop', 'Time again', 'Start stopwatch');

  expect(screen.getByText('Tap Stop after one full turn of the 2 ft³ dial')).toBeOnTheScreen();
});
