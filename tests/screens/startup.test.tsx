import { screen } from '@testing-library/react-native';
import { sql } from 'kysely';
import { createInMemoryDatabase } from '@/dev/fakes/in-memory-database';
import { createInMemoryStorage } from '@/tests/support/create-in-memory-storage';
import { setReadOnly } from '@/tests/support/database-controls';
import { createTestServices } from './support/create-test-services';
import { renderApp } from './support/render-app';
import { tapControl } from './support/user-actions';

test('refuses a database from a newer app version', async () => {
  const services = await createTestServices();
  await sql`PRAGMA user_version = 999`.execute(services.database);

  await renderApp('/', services);

  expect(screen.getByText('Update Flueprint to open your records')).toBeOnTheScreen();
});

test('"Try again" opens the app once the database can be written', async () => {
  const services = { ...(await createTestServices()), database: createInMemoryDatabase() };
  await setReadOnly(services.database, true);
  await renderApp('/', services);
  await setReadOnly(services.database, false);

  await tapControl('Try again');

  expect(screen.getByLabelText('Scan Badge')).toBeOnTheScreen();
});

test('opens Gas Rate with defaults when the stored settings and draft are damaged', async () => {
  const settingsStorage = createInMemoryStorage({ settings: '{"defa', gasRateDraft: '{"cvMJ":7}' });

  await renderApp('/gas-rate', { ...(await createTestServices()), settingsStorage });

  expect(screen.getByLabelText('Calorific value')).toHaveDisplayValue('38.76');
});

test.each([
  ['/no-such-page', 'Page not found'],
  ['/boilers/no-such-boiler', 'Boiler not found'],
  ["/boilers/'%20OR%201=1--", 'Boiler not found'],
  ['/scan-result?scanRecordId=a&scanRecordId=b', 'Enter boiler'],
  ['/gas-rate?boilerModelId=no-such-boiler', 'Start timer'],
])('the link %s shows "%s"', async (route, expectedText) => {
  await renderApp(route);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a render error shows the error screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const generateId = () => {
    throw new Error('generateId failed');
  };

  await renderApp('/scan-result', { ...(await createTestServices()), generateId });
  consoleError.mockRestore();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
