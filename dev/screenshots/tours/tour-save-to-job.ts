import type { Tour } from '@/dev/screenshots/tour';

export const tourSaveToJob: Tour = async ({ page, tapControl, getField, waitForText }, captureState) => {
  await page.goto('/boilers/worcester-bosch-greenstar-25cdi');
  await tapControl('Start job');
  await getField('Address').fill('4 Mill Lane, Truro');
  await tapControl('Back');
  await tapControl('Back');
  await waitForText('Continue');
  await captureState('home');

  await page.goto('/gas-rate?boilerModelId=worcester-bosch-greenstar-30i-erp');
  await getField('Start reading').fill('48.104');
  await getField('End reading').fill('48.156');
  await tapControl('Save to job');
  await captureState('open-jobs');
  await tapControl(/^4 Mill Lane/);
  await waitForText('That job has a different boiler');
  await captureState('different-boiler');
  await tapControl("Save and replace the job's boiler");
  await page.getByText('Gas rate tests').evaluate((element) => element.scrollIntoView());
  await captureState('saved-test');
  await tapControl('Remove test');
  await captureState('remove-test');
};
