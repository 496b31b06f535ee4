import { launchApp } from './support/launch-app';

const WORCESTER_PATH = '/boilers/worcester-bosch-greenstar-30i-erp';

test('acceptance check 8: a photographed badge fills in the GC number and serial, and Match opens Boiler Detail', async () => {
  const { page, tapControl, getField, waitForCamera, waitForText } = await launchApp({
    cameraFileName: 'badge-worcester.jpg',
  });
  await page.goto('/');

  await tapControl('Scan Badge');
  await waitForCamera();
  await tapControl('Take photo');
  await waitForText('Read online');
  expect(await getField('GC number').inputValue()).toBe('47-406-62');
  expect(await getField('Serial number').inputValue()).toBe('5980-655-004255-7733600005');

  await tapControl('Match');
  await waitForText('Boiler Detail');
  expect(new URL(page.url()).pathname).toBe(WORCESTER_PATH);
});

test('a barcode in front of the camera opens Boiler Detail', async () => {
  const { page, tapControl, waitForText } = await launchApp({ cameraFileName: 'barcode-worcester.jpg' });
  await page.goto('/scan');

  await tapControl('Barcode');

  await waitForText('Boiler Detail');
  expect(new URL(page.url()).pathname).toBe(WORCESTER_PATH);
});

test('a sample photo is read on the device while offline', async () => {
  const { page, tapControl, getField, waitForText } = await launchApp({
    appearance: { viewport: { width: 1000, height: 900 } },
  });
  await page.goto('/scan');
  await page.getByRole('checkbox', { name: 'Offline' }).check();

  await tapControl('Choose a photo');
  await tapControl('badge-baxi-two-gases.jpg');

  await waitForText('Read on this phone');
  expect(await getField('GC number').inputValue()).toBe('47-077-28');
});
