import { screen } from '@testing-library/react-native';
import { renderApp, renderBoiler } from './support/render-app';
import { tapControl, typeText } from './support/user-actions';

test('shows the heating output as a range', async () => {
  await renderBoiler({ minKw: 7.2, maxKw: 24 });

  expect(screen.getByText('7.2–24 kW')).toBeOnTheScreen();
});

test('leaves an unknown fact off the screen', async () => {
  await renderBoiler({ fuel: null });

  expect(screen.queryByText('Fuel')).toBeNull();
});

test('has no FD code field for a model without an FD rule', async () => {
  await renderBoiler({ fdRuleId: null });

  expect(screen.queryByLabelText('FD code')).toBeNull();
});

test("offers a Worcester serial number's second group as the FD code", async () => {
  await renderApp('/boilers/worcester-bosch-greenstar-30i-erp');
  await typeText('Serial number', '0000-957-000001-7733600005');

  await tapControl('Use FD code 957 from the serial number');

  expect(screen.getByText('September 2019')).toBeOnTheScreen();
});

test('says when a serial number holds no readable date', async () => {
  await renderBoiler({ manufacturer: 'Ideal' });

  await typeText('Serial number', 'ABC 123456 000001');

  expect(screen.getByText("Can't read a date from this serial number")).toBeOnTheScreen();
});

test("flags a serial number that holds another model's product number", async () => {
  await renderBoiler({ barcodeCodes: ['7733600005'] });

  await typeText('Serial number', '0000-957-000001-7733600032');

  expect(screen.getByText(/another model's product number/)).toBeOnTheScreen();
});

test('Start job offers the open job that already has this boiler', async () => {
  await renderBoiler();
  await tapControl('Start job');
  await tapControl('Back');

  await tapControl('Start job');

  expect(screen.getByText('Save to which job?')).toBeOnTheScreen();
});

test('the boiler is listed on Home afterwards', async () => {
  await renderApp('/boilers/worcester-bosch-greenstar-25cdi');

  await tapControl('Back');

  expect(screen.getByLabelText(/GC 47-311-92/)).toBeOnTheScreen();
});
