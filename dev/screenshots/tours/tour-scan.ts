import type { Tour } from '@/dev/screenshots/tour';

export const tourScan: Tour = async ({ page, tapControl, getField, waitForCamera, waitForText }, captureState) => {
  await page.goto('/scan');
  await waitForCamera();
  await captureState('badge-mode');
  await tapControl('Take photo');
  await waitForText('Read online');
  await captureState('result');

  await getField('GC number').fill('47-406-60');
  await tapControl('Back');
  await captureState('discard-edits');
  await tapControl('Stay here');
  await tapControl('Match');
  await waitForText('Which boiler is it?');
  await captureState('pick-list');
  await tapControl(/47-406-62/);
  await waitForText('Heating output');
  await captureState('boiler-detail');

  // The request is never answered, so the reading waits.
  await page.route('**/scan/badge', () => undefined);
  await page.context().clearPermissions();
  await page.goto('/scan');
  await waitForText('Camera access is off');
  await captureState('permission-denied');
  await tapControl('Choose a photo');
  await tapControl('badge-unknown-make.jpg');
  await waitForText('Reading badge…');
  await captureState('reading');
  await tapControl('Read on this phone instead');
  await waitForText('Read on this phone');
  await tapControl('Enlarge photo');
  await captureState('result-unlisted-boiler');

  await page.goto('/scan-result');
  await getField('GC number').fill('47 311');
  await tapControl('Match');
  await captureState('by-hand');
  await getField('GC number').fill('47 888 88');
  await tapControl('Match');
  await waitForText('No boiler found – check GC number');
  await captureState('no-match');
};
