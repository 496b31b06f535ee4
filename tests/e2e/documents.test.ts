import { launchApp } from './support/launch-app';

const MANUAL_CARD = /^Sample manual \(development only\), Installation manual/;

test('acceptance check 9: a manual from the real server opens offline once downloaded', async () => {
  const { page, tapControl, waitForText, consoleErrors } = await launchApp();
  await page.goto('/boilers/worcester-bosch-greenstar-25cdi');
  await waitForText('Not downloaded');
  await page.context().setOffline(true);
  await tapControl(MANUAL_CARD);
  await waitForText('Not downloaded – available when online');
  await tapControl('Back');

  await page.context().setOffline(false);
  await waitForText('Downloaded');
  await page.context().setOffline(true);
  await tapControl(MANUAL_CARD);

  await waitForText('1 of 4');
  expect(consoleErrors).toEqual([]);
});
