import { screen } from '@testing-library/react-native';
import { buildBoilerModel } from '@/tests/support/build-boiler-model';
import { upsertBoilerModels } from '@/utils/catalogue/catalogue-repository';
import { createTestServices } from './support/create-test-services';
import { renderApp } from './support/render-app';
import { tapControl, typeText } from './support/user-actions';

async function openBoiler(overrides) {
  const services = await createTestServices();
  await upsertBoilerModels(services.database, [buildBoilerModel({ id: 'test', ...overrides })]);
  await renderApp('/boilers/test', services);
}

test('shows the heating output as a range', async () => {
  await openBoiler({ minKw: 7.2, maxKw: 24 });

  expect(screen.getByText('7.2–24 kW')).toBeOnTheScreen();
});

test('leaves an unknown fact off the screen', async () => {
  await openBoiler({ fuel: null });

  expect(screen.queryByText('Fuel')).toBeNull();
});

test('has no FD code field for a model without an FD rule', async () => {
  await openBoiler({ fdRuleId: null });

  expect(screen.queryByLabelText('FD code')).toBeNull();
});

test("offers a Worcester serial number's second group as the FD code", async () => {
  await renderApp('/boilers/worcester-bosch-greenstar-30i-erp');
  await typeText('Serial number', '0000-957-000001-7733600005');

  await tapControl('Use FD code 957 from the serial number');

  expect(screen.getByText('September 2019')).toBeOnTheScreen();
});

test('says when a serial number holds no readable date', async () => {
  await openBoiler({ manufacturer: 'Ideal' });

  await typeText('Serial number', 'ABC 123456 000001');

  expect(screen.getByText("Can't read a date from this serial number")).toBeOnTheScreen();
});

test("flags a serial number that holds another model's product number", async () => {
  await openBoiler({ barcodeCodes: ['7733600005'] });

  await typeText('Serial number', '0000-957-000001-7733600032');

  expect(screen.getByText(/another model's product number/)).toBeOnTheScreen();
});

test('Start job offers the open job that already has this boiler', async () => {
  await openBoiler();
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
