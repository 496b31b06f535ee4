import { launchApp } from './support/launch-app';

async function startJob() {
  const app = await launchApp();
  await app.page.goto('/jobs');
  await app.tapControl('New job');
  await app.tapControl('Add the boiler later');
  return app;
}

test('a reload straight after typing keeps every keystroke', async () => {
  const { page, getField } = await startJob();

  await getField('Notes').pressSequentially('Replaced the burner seal and retested');
  await page.reload();

  expect(await getField('Notes').inputValue()).toBe('Replaced the burner seal and retested');
});

test('typing in the middle of a note leaves the cursor in place', async () => {
  const { page, tapControl, getField } = await startJob();
  await tapControl(/^Add note: Customer asked/);
  await getField('Note').pressSequentially('Fan ok');

  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.type('is now ');

  expect(await getField('Note').inputValue()).toBe('Fan is now ok');
});
