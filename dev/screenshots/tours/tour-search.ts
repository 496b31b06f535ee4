import type { Tour } from '@/dev/screenshots/tour';

export const tourSearch: Tour = async ({ page, tapControl, getField, waitForText }, captureState) => {
  await page.goto('/');
  await waitForText(/Scan a badge or search/);
  await captureState('home-first-run');

  await tapControl('Search');
  await getField('Search boilers').fill('greenstar');
  await waitForText(/^Greenstar/);
  await captureState('results');

  await tapControl('Manufacturer');
  await captureState('manufacturer-filter');
  await tapControl('All makes');

  await getField('Search boilers').fill('valiant 831');
  await waitForText('No boiler found – check GC number');
  await captureState('no-results');

  await tapControl(/Did you mean/);
  await tapControl(/47-044-41/);
  await waitForText('Heating output');
  await captureState('boiler-detail');

  await tapControl('Back');
  await tapControl('Back');
  await waitForText('ecoTEC plus 831');
  await page.context().setOffline(true);
  await waitForText('Offline');
  await captureState('home-offline');
  await page.context().setOffline(false);

  await page.goto('/boilers/unknown');
  await waitForText('Boiler not found');
  await captureState('boiler-not-found');

  await page.goto('/unknown');
  await waitForText('Page not found');
  await captureState('page-not-found');
};
