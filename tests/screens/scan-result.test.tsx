import { screen } from '@testing-library/react-native';
import { listRows } from '@/tests/support/database-controls';
import { renderApp } from './support/render-app';
import { tapControl, tapControls, typeText } from './support/user-actions';

async function photographBadge() {
  const services = await renderApp('/scan');
  await tapControl('Take photo');
  return services;
}

test('stores nothing before Match', async () => {
  const { database } = await photographBadge();

  expect(await listRows(database, 'scanRecords')).toEqual([]);
});

test('Match stores the scan with its edits', async () => {
  const { database } = await photographBadge();
  await typeText('FD code', '656');

  await tapControl('Match');

  expect(await listRows(database, 'scanRecords')).toMatchObject([
    { source: 'badge', engine: 'cloud', fdCode: '656', matchedModelId: 'worcester-bosch-greenstar-30i-erp' },
  ]);
});

test('Boiler Detail shows the age from the scanned FD code', async () => {
  await photographBadge();

  await tapControl('Match');

  expect(screen).toHavePathname('/boilers/worcester-bosch-greenstar-30i-erp');
  expect(screen.getByText('July 2016')).toBeOnTheScreen();
});

test('a GC number that contradicts the model gives the pick list', async () => {
  await photographBadge();
  await typeText('GC number', '47-406-60');

  await tapControl('Match');

  expect(screen.getByText('Which boiler is it?')).toBeOnTheScreen();
});

test('a pick opens that boiler', async () => {
  await photographBadge();
  await typeText('GC number', '47-406-60');
  await tapControl('Match');

  await tapControl(/GC 47-406-60/);

  expect(screen).toHavePathname('/boilers/worcester-bosch-greenstar-25i-erp');
});

test('Save to job keeps the model that was picked', async () => {
  const { database } = await photographBadge();
  await typeText('GC number', '47-406-60');
  await tapControls('Match', /GC 47-406-62/, 'Back');

  await tapControl('Save to job');
  await tapControl('New job');

  expect(await database.selectFrom('jobs').select('boilerModelId').execute()).toEqual([
    { boilerModelId: 'worcester-bosch-greenstar-30i-erp' },
  ]);
});

test('"None of these" withdraws an earlier pick', async () => {
  const { database } = await photographBadge();
  await typeText('GC number', '47-406-60');
  await tapControls('Match', /GC 47-406-62/, 'Back');

  await tapControls('Match', 'None of these', 'Save to job', 'New job');

  expect(await listRows(database, 'jobs')).toMatchObject([{ boilerModelId: null }]);
});

test('a GC number typed by hand without hyphens opens its boiler', async () => {
  await renderApp('/scan-result');
  await typeText('GC number', '4731192');

  await tapControl('Match');

  expect(screen).toHavePathname('/boilers/worcester-bosch-greenstar-25cdi');
});

test('Match explains a malformed GC number', async () => {
  await renderApp('/scan-result');
  await typeText('GC number', '47311');

  await tapControl('Match');

  expect(screen.getByText('A GC number has 7 digits and starts 41, 44 or 47')).toBeOnTheScreen();
});

test('shows the age of a boiler that the catalogue lacks', async () => {
  await renderApp('/scan-result');

  await typeText('Manufacturer', 'baxi');
  await typeText('Serial number', 'XYZ150603772AP');

  expect(screen.getByText('February 2015 (week 6)')).toBeOnTheScreen();
});

test('Back leaves typed details only after Discard', async () => {
  await renderApp('/scan-result');
  await typeText('Model', 'Ember 28');

  await tapControl('Back');
  expect(screen).toHavePathname('/scan-result');

  await tapControl('Discard');
  expect(screen).toHavePathname('/');
});
