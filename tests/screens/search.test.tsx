import { screen } from '@testing-library/react-native';
import { createInMemoryDatabase } from '@/dev/fakes/in-memory-database';
import { createTestServices } from './support/create-test-services';
import { renderApp } from './support/render-app';
import { advanceTime, tapControl, typeText } from './support/user-actions';

async function typeSearchQuery(query) {
  await typeText('Search boilers', query);
  await advanceTime(200);
}

test('acceptance check 1: a fresh install lists the models for "47-311" offline, 200 ms after typing', async () => {
  const services = { ...(await createTestServices()), database: createInMemoryDatabase() };
  services.network.setSwitch('offline', true);
  await renderApp('/search', services);

  await typeSearchQuery('47-311');

  const rowLabels = screen.getAllByLabelText(/GC \d/).map((row) => row.props.accessibilityLabel);
  expect(rowLabels.filter((label) => !label.includes('GC 47-311-'))).toEqual([]);
});

test('says how many models match when more than 50 do', async () => {
  await renderApp('/search');

  await typeSearchQuery('greenstar');

  expect(screen.getByText(/^Showing 50 of \d+ – keep typing$/)).toBeOnTheScreen();
});

test('shows the no-result message for an unknown GC number', async () => {
  await renderApp('/search');

  await typeSearchQuery('47-999-99');

  expect(screen.getByText('No boiler found – check GC number')).toBeOnTheScreen();
});

test('"Did you mean" searches for the corrected make', async () => {
  await renderApp('/search');
  await typeSearchQuery('worchester 25 cdi');

  await tapControl(/Did you mean/);
  await advanceTime(200);

  expect(screen.getByLabelText(/47-311-92/)).toBeOnTheScreen();
});

test('the manufacturer filter hides other makes', async () => {
  await renderApp('/search');
  await typeSearchQuery('4731192');

  await tapControl('Manufacturer');
  await tapControl('Baxi');

  expect(screen.queryByLabelText(/47-311-92/)).toBeNull();
});

test('a result opens its Boiler Detail', async () => {
  await renderApp('/search');
  await typeSearchQuery('4731192');

  await tapControl(/47-311-92/);

  expect(screen).toHavePathname('/boilers/worcester-bosch-greenstar-25cdi');
});

test('"Enter boiler by hand" opens empty fields', async () => {
  await renderApp('/search');
  await typeSearchQuery('47-999-99');

  await tapControl('Enter boiler by hand');

  expect(screen.getByLabelText('GC number')).toHaveDisplayValue('');
});
