import { screen } from '@testing-library/react-native';
import { renderApp, renderBoiler } from './support/render-app';
import { tapControl, typeReadings, typeText } from './support/user-actions';

async function openFromBoiler(overrides) {
  await renderBoiler(overrides);
  await tapControl('Gas Rate');
}

test('acceptance check 2: 100.000 to 100.030 m³ in 60 s is 19.38 kW gross and 17.46 kW net', async () => {
  await renderApp('/gas-rate');

  await typeReadings('100.000', '100.030');

  expect(screen.getByText('19.38 kW')).toBeOnTheScreen();
  expect(screen.getByText('17.46 kW')).toBeOnTheScreen();
});

test('acceptance check 3: an end reading below the start gives an error and no result', async () => {
  await renderApp('/gas-rate');

  await typeReadings('100.000', '99.990');

  expect(screen.getByText('End reading must exceed start')).toBeOnTheScreen();
  expect(screen.queryByText('Net heat input')).toBeNull();
});

test('an invalid edit removes the result', async () => {
  await renderApp('/gas-rate');
  await typeReadings('100.000', '100.030');

  await typeText('Calorific value', '3');

  expect(screen.queryByText(/17\.46/)).toBeNull();
});

test('choosing LPG sets its calorific value', async () => {
  await renderApp('/gas-rate');

  await tapControl('LPG');

  expect(screen.getByLabelText('Calorific value')).toHaveDisplayValue('95.65');
});

test("choosing a dial size gives no result from the timer's default duration", async () => {
  await renderApp('/gas-rate');

  await tapControl('Imperial ft³');
  await tapControl('Test dial');
  await tapControl('1 ft³');

  expect(screen.queryByText('Net heat input')).toBeNull();
});

test("Boiler Detail opens it with the model's gas type", async () => {
  await openFromBoiler({ fuel: 'LPG' });

  expect(screen.getByRole('radio', { name: 'LPG' })).toBeChecked();
});

test("Boiler Detail opens it with the model's expected rate", async () => {
  await openFromBoiler({ expectedNetKw: 30.5 });

  expect(screen.getByLabelText('Expected net kW')).toHaveDisplayValue('30.5');
});

test('a boiler of unknown fuel gives no result until the gas type is chosen', async () => {
  await openFromBoiler({ fuel: null });

  await typeReadings('100.000', '100.030');

  expect(screen.queryByText('Net heat input')).toBeNull();
});

test('finished readings that only lack a gas type are not offered a new timer', async () => {
  await openFromBoiler({ fuel: null });

  await typeReadings('100.000', '100.030');

  expect(screen.queryByLabelText('Start timer')).toBeNull();
});

test('flags an LPG model that is rated as natural gas', async () => {
  await openFromBoiler({ fuel: 'LPG' });
  await typeReadings('100.000', '100.030');

  await tapControl('Natural gas');

  expect(screen.getByText('Rated as natural gas, but this model is listed for LPG')).toBeOnTheScreen();
});

test('"In tolerance" appears only after "Matches the badge"', async () => {
  await openFromBoiler({ expectedNetKw: 17.5 });
  await typeReadings('100.000', '100.030');
  expect(screen.queryByText('In tolerance')).toBeNull();

  await tapControl('Matches the badge');

  expect(screen.getByText('In tolerance')).toBeOnTheScreen();
});

test('"Badge figure is gross" shows a boiler that is 15 % over', async () => {
  await renderApp('/gas-rate');
  await typeReadings('100.000', '100.030');
  await typeText('Expected net kW', '16.85');

  await tapControl('Badge figure is gross');

  expect(screen.getByText('More than 10 % above the expected rate')).toBeOnTheScreen();
});

test('an unsaved result survives the app being killed', async () => {
  const services = await renderApp('/gas-rate');
  await typeReadings('100.000', '100.030');

  screen.unmount();
  await renderApp('/gas-rate', services);

  expect(screen.getByText('17.46 kW')).toBeOnTheScreen();
});

test('opening it for a boiler asks what to do with an unsaved test', async () => {
  const services = await renderApp('/gas-rate');
  await typeReadings('100.000', '100.030');

  screen.unmount();
  await renderApp('/gas-rate?boilerModelId=worcester-bosch-greenstar-25cdi', services);

  expect(screen.getByText('You have an unsaved test')).toBeOnTheScreen();
});

test('"New test" clears the readings after asking', async () => {
  await renderApp('/gas-rate');
  await typeReadings('100.000', '100.030');

  await tapControl('New test');
  await tapControl('Discard and start new');

  expect(screen.getByLabelText('Start reading')).toHaveDisplayValue('');
});
