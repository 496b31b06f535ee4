import { screen } from '@testing-library/react-native';
import { renderApp } from './support/render-app';
import { advanceTime, tapControl } from './support/user-actions';

async function photographMeter(services, position, recognizedText) {
  services.textRecognizer.recognizeLines.mockResolvedValue([{ text: recognizedText, corners: null }]);
  await tapControl(`Photograph the meter at the ${position}`);
  await tapControl('Take photo');
}

test('a confirmed reading goes into its field', async () => {
  await photographMeter(await renderApp('/gas-rate'), 'start', '00048,104 m3');

  await tapControl('Use reading');

  expect(screen).toHavePathname('/gas-rate');
  expect(screen.getByLabelText('Start reading')).toHaveDisplayValue('00048.104');
});

test('asks where the decimal point is when it was not seen', async () => {
  await photographMeter(await renderApp('/gas-rate'), 'start', '00048104');

  await tapControl('Use reading');

  expect(screen.getByText('Where is the decimal point?')).toBeOnTheScreen();
});

test('the countdown runs from the shutter, not from the confirmation', async () => {
  await photographMeter(await renderApp('/gas-rate'), 'start', '00048.104');
  await advanceTime(8000);
  await tapControl('Use reading');

  await tapControl('Start timer');

  expect(screen.getByLabelText('52 seconds left')).toBeOnTheScreen();
});

test('the timer does not start from a photo that is older than the timer', async () => {
  await photographMeter(await renderApp('/gas-rate'), 'start', '00048.104');
  await advanceTime(75_000);
  await tapControl('Use reading');

  await tapControl('Start timer');

  expect(screen.getByText(/The meter has passed this start reading/)).toBeOnTheScreen();
});

test('two photos time the test from shutter to shutter', async () => {
  const services = await renderApp('/gas-rate');
  await photographMeter(services, 'start', '00048.104');
  await tapControl('Use reading');
  await advanceTime(65_000);

  await photographMeter(services, 'end', '00048156');
  await advanceTime(7000);
  await tapControl('Use reading');
  await tapControl('00048.156');

  expect(screen.getByLabelText('Duration (seconds)')).toHaveDisplayValue('65');
});

test('an unreadable photo stays on screen to type from', async () => {
  await photographMeter(await renderApp('/gas-rate'), 'start', 'Qmax 6 m3/h');

  expect(screen.getByLabelText('Your photo of the meter')).toBeOnTheScreen();
});

test('deletes its photos when the scan ends', async () => {
  const services = await renderApp('/gas-rate');
  await photographMeter(services, 'start', '00048.104');

  await tapControl('Use reading');

  expect([...services.imageProcessor.photoUris]).toEqual([]);
});
