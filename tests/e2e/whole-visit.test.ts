import { readFile } from 'node:fs/promises';
import { launchApp } from './support/launch-app';

test('a whole visit, from the badge photo to the shared record', async () => {
  const { page, tapControl, getField, waitForCamera, waitForText } = await launchApp({
    cameraFileName: 'badge-worcester.jpg',
  });
  await page.goto('/');

  await tapControl('Scan Badge');
  await waitForCamera();
  for (const label of ['Take photo', 'Match', 'Start job']) await tapControl(label);
  await getField('Address').fill('12 High Street');

  await tapControl('Add gas rate test');
  await getField('Start reading').fill('48.104');
  await getField('End reading').fill('48.156');
  await tapControl('Matches the badge');
  await tapControl('Save to job');

  await getField('Address').waitFor();
  for (const passChoice of await page.getByRole('radio', { name: 'Pass' }).all()) await passChoice.click();
  await tapControl('Complete');
  await waitForText('Completed – read-only');

  await tapControl('Share record');
  await getField('Your name').fill('Test Engineer');
  const downloadPromise = page.waitForEvent('download');
  await tapControl('Share record');
  const record = await readFile(await (await downloadPromise).path(), 'utf8');

  const expectedTexts = [
    '12 High Street',
    'Test Engineer',
    '47-406-62',
    '5980-655-004255-7733600005',
    'July 2016',
    '30.26 kW',
    'In tolerance',
  ];
  expect(expectedTexts.filter((text) => !record.includes(text))).toEqual([]);
});
