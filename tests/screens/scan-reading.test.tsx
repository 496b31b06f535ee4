import { screen } from '@testing-library/react-native';
import recordedLines from '@/dev/samples/recorded-badge-lines.json';
import { createTestServices } from './support/create-test-services';
import { renderApp } from './support/render-app';
import { advanceTime, tapControl } from './support/user-actions';

// The fake API reads a Worcester badge and the device a Vaillant, so the GC number shows which engine was used.
const DEVICE_LINES = recordedLines['badge-vaillant.jpg'];
const DEVICE_GC_NUMBER = '47-044-41';

async function photographBadge(switchName = undefined, recognizeLines = async () => DEVICE_LINES) {
  const services = await createTestServices();
  services.textRecognizer.recognizeLines.mockImplementation(recognizeLines);
  if (switchName) services.network.setSwitch(switchName, true);
  await renderApp('/scan', services);
  await tapControl('Take photo');
  return services;
}

test('says that the server read the badge', async () => {
  await photographBadge();

  expect(screen.getByText('Read online')).toBeOnTheScreen();
});

test.each(['offline', 'networkError', 'serverError'])('reads on the device after %s', async (switchName) => {
  await photographBadge(switchName);

  expect(screen.getByText('Read on this phone')).toBeOnTheScreen();
  expect(screen.getByLabelText('GC number')).toHaveDisplayValue(DEVICE_GC_NUMBER);
});

test('waits 10 s for a slow server, then reads on the device', async () => {
  await photographBadge('delay');

  await advanceTime(9900);
  expect(screen.getByText('Reading badge…')).toBeOnTheScreen();

  await advanceTime(100);
  expect(screen.getByLabelText('GC number')).toHaveDisplayValue(DEVICE_GC_NUMBER);
});

test('"Read on this phone instead" does not wait for the server', async () => {
  await photographBadge('delay');

  await tapControl('Read on this phone instead');

  expect(screen.getByLabelText('GC number')).toHaveDisplayValue(DEVICE_GC_NUMBER);
});

test('Cancel stays on the camera', async () => {
  await photographBadge('delay');

  await tapControl('Cancel');
  await advanceTime(30_000);

  expect(screen.getByLabelText('Take photo')).toBeOnTheScreen();
});

test('reads on the device in a build with no API address', async () => {
  await renderApp('/scan', { ...(await createTestServices()), apiClient: null });

  await tapControl('Take photo');

  expect(screen.getByText('Nothing could be read on this phone')).toBeOnTheScreen();
});

test('turns the photo until the device finds a field', async () => {
  await photographBadge('offline', async (uri) => (uri.includes('rotated-270') ? DEVICE_LINES : []));

  expect(screen.getByLabelText('GC number')).toHaveDisplayValue(DEVICE_GC_NUMBER);
});

test('shows the photo to type from when the device fails too', async () => {
  await photographBadge('offline', () => Promise.reject(new Error('Text recognition failed')));

  expect(screen.getByLabelText('Your photo of the data badge')).toBeOnTheScreen();
});

test('deletes its photos when the scan ends', async () => {
  const { imageProcessor } = await photographBadge('offline', async () => []);

  await tapControl('Back');

  expect([...imageProcessor.photoUris]).toEqual([]);
});
