import { screen } from '@testing-library/react-native';
import { renderApp } from './support/render-app';
import { advanceTime, tapControl, typeText } from './support/user-actions';

beforeEach(() => {
  jest.setSystemTime(new Date(2026, 5, 15));
  return renderApp('/fd-decoder');
});

test('acceptance check 5: in June 2026, 503 is March 2025, 1 year 3 months', async () => {
  await typeText('FD code', '503');

  expect(screen.getByText('March 2025')).toBeOnTheScreen();
  expect(screen.getByText('1 year 3 months')).toBeOnTheScreen();
});

test('acceptance check 6: 514 is an invalid FD code', async () => {
  await typeText('FD code', '514');

  expect(screen.getByText('Invalid FD code')).toBeOnTheScreen();
});

test.each([
  ['583', "Estimated from Bosch's factory code table"],
  ['103', 'This code can mean either date'],
])('%s is shown with "%s"', async (fdCode, expectedNote) => {
  await typeText('FD code', fdCode);

  expect(screen.getByText(expectedNote)).toBeOnTheScreen();
});

test('a model picks the decade from its production years', async () => {
  await typeText('FD code', '503');

  await tapControl('Model');
  await typeText('Search boilers', '47-311-92');
  await advanceTime(200);
  await tapControl(/47-311-92/);

  expect(screen.getByText('March 2005')).toBeOnTheScreen();
});

test('dates a Vaillant from its serial number', async () => {
  await tapControl('Manufacturer');
  await tapControl('Vaillant');

  await typeText('Serial number', '21100800100027251300000001N3');

  expect(screen.getByText('February 2010 (week 8)')).toBeOnTheScreen();
});
