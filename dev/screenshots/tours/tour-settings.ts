import type { Tour } from '@/dev/screenshots/tour';

export const tourSettings: Tour = async ({ page, tapControl, getField, waitForText }, captureState) => {
  await page.goto('/settings');
  await waitForText('On this phone');
  await captureState('defaults');

  await getField('Calorific value').fill('95');
  await captureState('invalid-calorific-value');

  await tapControl('About, data sources and privacy');
  await captureState('about');
};
