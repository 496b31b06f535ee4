import { screen } from '@testing-library/react-native';
import { createPickedFile } from '@/tests/support/test-manuals';
import { createTestServices } from './support/create-test-services';
import { renderApp } from './support/render-app';
import { BOILER_ROUTE, renderWithManuals, setOffline } from './support/render-with-manuals';
import { setAppState, tapControl, tapControls } from './support/user-actions';

const TWO_MANUALS = [
  { id: 'Fitting', content: '%PDF-'.padEnd(1000, 'a') },
  { id: 'Servicing', content: '%PDF-'.padEnd(2000, 'b') },
];

test('a download requested offline shows "Offline"', async () => {
  await setOffline(await renderWithManuals(BOILER_ROUTE), true);

  await tapControls('Download: Servicing');

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('a double tap on Download does not cancel it', async () => {
  const { network } = await renderWithManuals(BOILER_ROUTE);
  network.setSwitch('delay', true);

  await tapControl('Download: Servicing');
  await tapControl('Cancel: Servicing', 150);

  expect(screen.getByLabelText('Download progress')).toBeOnTheScreen();
});

test('Cancel returns an active download to "Not downloaded"', async () => {
  const { network } = await renderWithManuals(BOILER_ROUTE);
  network.setSwitch('delay', true);

  await tapControls('Download: Servicing', 'Cancel: Servicing');

  expect(screen.getByText('Not downloaded')).toBeOnTheScreen();
});

test.each([
  ['Retry', () => tapControls('Retry: Servicing')],
  ['returning to the app', () => setAppState('background').then(() => setAppState('active'))],
])('%s completes a download that lost its connection', async (_description, retryDownload) => {
  const { network } = await renderWithManuals(BOILER_ROUTE);
  network.setSwitch('networkError', true);
  await tapControls('Download: Servicing');
  network.setSwitch('networkError', false);

  await retryDownload();

  expect(screen.getByText('Downloaded')).toBeOnTheScreen();
});

test('"Download all" shows the total size, then stores every manual of the make', async () => {
  await renderWithManuals('/downloads', TWO_MANUALS);

  await tapControls('Download all…', 'Download all: Worcester Bosch, 2 manuals · 3 kB', 'Download all');

  expect(screen.getAllByText('Downloaded')).toHaveLength(2);
});

test('deleting a manual lowers the storage used', async () => {
  await renderWithManuals('/downloads', TWO_MANUALS);
  await tapControls('Download all…', /^Download all: /, 'Download all');

  await tapControls('Delete: Servicing', 'Delete manual');

  expect(screen.getByText('1 kB')).toBeOnTheScreen();
});

test.each([
  [199_999_999, 1],
  [200_000_000, 0],
])('with %i bytes free, the storage warning appears %i times', async (freeBytes, expectedCount) => {
  const services = await createTestServices();
  services.fileStore.capacityBytes = freeBytes;

  await renderApp('/downloads', services);

  expect(screen.queryAllByText('Less than 200 MB free')).toHaveLength(expectedCount);
});

test('"Delete all data" removes downloads and added PDFs', async () => {
  const { fileStore, filePicker } = await renderWithManuals(BOILER_ROUTE);
  filePicker.pickFile.mockResolvedValueOnce(createPickedFile(fileStore));
  await tapControls('Download: Servicing', 'Add a PDF', 'Back', 'Settings');
  expect(fileStore.files.size).toBe(2);

  await tapControls('Delete all data', 'Delete everything');

  expect(fileStore.files.size).toBe(0);
});
