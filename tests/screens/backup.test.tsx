import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import backupFixture from '@/tests/fixtures/backup-version-1.json';
import { buildScanRecord, storeOpenJob } from '@/tests/support/job-builders';
import { createTestServices } from './support/create-test-services';
import { renderApp } from './support/render-app';
import { settleApp, tapControl, typeText } from './support/user-actions';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await storeOpenJob(services, { scanRecord: buildScanRecord({ id: 'scan-1', serial: 'AB1' }) });
  jest.advanceTimersByTime(1000);
  await renderApp('/settings', services);
});

async function restoreText(text) {
  const file = { sizeBytes: text.length, readText: async () => text, deleteCopy: jest.fn() };
  services.filePicker.pickFile.mockResolvedValue(file);
  await tapControl('Restore');
  return file;
}

async function openRoute(route) {
  act(() => router.push(route));
  await settleApp();
}

async function deleteAllData() {
  await tapControl('Delete all data');
  await tapControl('Delete everything');
}

test('Back up shares one dated JSON file', async () => {
  await tapControl('Back up');

  expect(services.fileExporter.sharedFiles).toEqual([
    { fileName: 'Flueprint backup 2026-06-15 1000.json', content: expect.stringContaining('"serial":"AB1"') },
  ]);
});

test.each([
  ['Saved', '0 jobs'],
  ['Not saved', '1 job'],
])('answering %p after Back up leaves %s to back up', async (answer, expectedCount) => {
  await tapControl('Back up');

  await tapControl(answer);

  expect(screen.getByText(expectedCount)).toBeOnTheScreen();
});

test('Restore says what it changed', async () => {
  await restoreText(JSON.stringify(backupFixture));

  expect(screen.getByText('3 jobs added. Your default calorific value is 39.5 MJ/m³.')).toBeOnTheScreen();
});

test("Restore fills in the engineer's empty details", async () => {
  await restoreText(JSON.stringify(backupFixture));
  await tapControl('Close');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Test Engineer');
});

test.each([
  ['%PDF-1.7', "That file isn't a Flueprint backup"],
  ['{"format":"flueprint-backup","ver', 'That backup is damaged'],
  ['{"format":"flueprint-backup","version":2}', 'That backup is from a newer Flueprint'],
])('restoring %p shows %p', async (text, expectedTitle) => {
  await restoreText(text);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('Restore deletes its copy of the picked file', async () => {
  expect((await restoreText('')).deleteCopy).toHaveBeenCalled();
});

test('"Delete all data" clears the jobs', async () => {
  await deleteAllData();

  expect(screen.getByText('0 jobs')).toBeOnTheScreen();
});

test('"Delete all data" clears the details on Settings', async () => {
  await typeText('Your name', 'Test Engineer');

  await deleteAllData();

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('');
});

test('"Delete all data" offers a backup, then deletes the exported copy', async () => {
  await tapControl('Delete all data');
  await tapControl('Back up first');
  await tapControl('Saved');
  expect(services.fileExporter.sharedFiles).toHaveLength(1);

  await tapControl('Delete everything');

  expect(services.fileExporter.sharedFiles).toEqual([]);
});

test('"Delete all data" leaves no scan in the query cache', async () => {
  const scanRoute = '/boilers/worcester-bosch-greenstar-25cdi?scanRecordId=scan-1';
  await openRoute(scanRoute);
  await tapControl('Back');

  await deleteAllData();
  await openRoute(scanRoute);

  expect(screen.getByLabelText('Serial number')).toHaveDisplayValue('');
});

test('"Delete all data" clears an unsaved gas rate test', async () => {
  await openRoute('/gas-rate');
  await typeText('Start reading', '100.000');
  await tapControl('Back');

  await deleteAllData();
  await openRoute('/gas-rate');

  expect(screen.getByLabelText('Start reading')).toHaveDisplayValue('');
});
