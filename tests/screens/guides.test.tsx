import { screen } from '@testing-library/react-native';
import { createInMemoryStorage } from '@/tests/support/create-in-memory-storage';
import { createTestServices } from './support/create-test-services';
import { renderApp, renderWithFault } from './support/render-app';
import { tapControl, tapControls } from './support/user-actions';

test.each(['Annual service', 'Commissioning', 'Fault finding', 'Gas rating'])(
  "the %s guide opens offline from a boiler, and defers to the manufacturer's instructions",
  async (title) => {
    await renderWithFault('/boilers/worcester-bosch-greenstar-25cdi', 'offline');

    await tapControl(`${title} guide`);

    expect(screen.getByText("The manufacturer's instructions come first.")).toBeOnTheScreen();
  },
);

test('the look-up table uses the calorific value from Settings', async () => {
  const settingsStorage = createInMemoryStorage({ settings: '{"defaultCv":40}' });
  await renderApp('/guides/gas-rating', { ...(await createTestServices()), settingsStorage });

  await tapControl('Tables');

  expect(screen.getByLabelText('m³ in 60 s: 0.030, m³/h: 1.80, Gross kW: 20.00, Net kW: 18.02')).toBeOnTheScreen();
});

test('the look-up table follows the chosen gas and meter', async () => {
  await renderApp('/guides/gas-rating');

  await tapControls('Tables', 'LPG', 'Meter and test', 'Imperial, 1 ft³ dial');

  expect(screen.getByLabelText('1 ft³ turn: 100 s, m³/h: 1.02, Gross kW: 27.09, Net kW: 24.85')).toBeOnTheScreen();
});

test("Gas Rate opens the look-up table for its test's gas and meter", async () => {
  await renderApp('/gas-rate');

  await tapControls('LPG', 'Imperial ft³', 'Test dial', '1 ft³', 'Gas rating tables and guide');

  expect(screen.getByLabelText(/^1 ft³ turn: 100 s.*Net kW: 24.85$/)).toBeOnTheScreen();
});

test('an unknown id shows "Guide not found"', async () => {
  await renderApp('/guides/constructor');

  expect(screen.getByText('Guide not found')).toBeOnTheScreen();
});
