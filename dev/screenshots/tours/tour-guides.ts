import type { Tour } from '@/dev/screenshots/tour';

export const tourGuides: Tour = async ({ page, tapControl, waitForText }, captureState) => {
  for (const guideId of ['annual-service', 'gas-rating']) {
    await page.goto(`/guides/${guideId}`);
    await waitForText('General guidance');
    await captureState(`${guideId}-steps`);

    await tapControl('Tables');
    await captureState(`${guideId}-tables`);
  }
};
