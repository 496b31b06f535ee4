import { fireEvent, screen } from '@testing-library/react-native';
import { listRows } from '@/tests/support/database-controls';
import { fakeCamera } from './support/fake-camera';
import { renderApp } from './support/render-app';
import { setAppState, settleApp, tapControl } from './support/user-actions';

const WORCESTER_SERIAL = '5980-655-004255-7733600005';

async function scanBarcode(payload) {
  const services = await renderApp('/scan');
  await tapControl('Barcode');
  fireEvent(screen.getByTestId('camera'), 'barcodeScanned', { data: payload });
  await settleApp();
  return services;
}

test('acceptance check 7: with the camera denied, Scan explains, offers settings and links to Search', async () => {
  fakeCamera.isGranted = false;
  await renderApp('/scan');
  expect(screen.getByText(/Flueprint needs the camera/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Open settings')).toBeOnTheScreen();

  await tapControl('Search');

  expect(screen).toHavePathname('/search');
});

test("shows the camera on return from allowing it in the phone's settings", async () => {
  fakeCamera.isGranted = false;
  await renderApp('/scan');

  fakeCamera.isGranted = true;
  await setAppState('active');

  expect(screen.getByLabelText('Take photo')).toBeEnabled();
});

test('with no camera, reads a chosen photo', async () => {
  fakeCamera.isPresent = false;
  const { filePicker } = await renderApp('/scan');
  filePicker.pickPhoto.mockResolvedValue('file:///chosen.jpg');

  await tapControl('Choose a photo');

  expect(screen.getByLabelText('GC number')).toHaveDisplayValue('47-406-62');
});

test('a barcode with a known product number opens its Boiler Detail', async () => {
  await scanBarcode(WORCESTER_SERIAL);

  expect(screen).toHavePathname('/boilers/worcester-bosch-greenstar-30i-erp');
});

test('a matched barcode stores no scan record', async () => {
  const { database } = await scanBarcode(WORCESTER_SERIAL);

  expect(await listRows(database, 'scanRecords')).toEqual([]);
});

test('a barcode that fits several models gives the pick list', async () => {
  await scanBarcode('7731600098');

  expect(screen.getByText('Which boiler is it?')).toBeOnTheScreen();
});

test('an unmatched barcode opens Search with its text', async () => {
  await scanBarcode('ZX81-0042');

  expect(screen.getByLabelText('Search boilers')).toHaveDisplayValue('ZX81-0042');
});

test("a barcode's text stays out of the route parameters", async () => {
  await scanBarcode('ZX81-0042');

  expect(JSON.stringify(screen.getRouterState())).not.toContain('ZX81');
});
