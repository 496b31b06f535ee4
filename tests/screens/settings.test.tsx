import { screen } from '@testing-library/react-native';
import { loadSettings } from '@/utils/settings/settings-repository';
import { renderApp } from './support/render-app';
import { tapControl, typeText } from './support/user-actions';

async function openGasRate() {
  await tapControl('Back');
  await tapControl('Gas Rate');
}

test('the default calorific value applies to the next test', async () => {
  await renderApp('/settings');

  await typeText('Calorific value', '39,5');
  await openGasRate();

  expect(screen.getByLabelText('Calorific value')).toHaveDisplayValue('39.5');
});

test('the default timer length applies to the next test', async () => {
  await renderApp('/settings');

  await tapControl('120 s');
  await openGasRate();

  expect(screen.getByLabelText('Duration (seconds)')).toHaveDisplayValue('120');
});

test('typing an invalid calorific value stores none of its valid prefixes', async () => {
  const { settingsStorage } = await renderApp('/settings');

  for (const text of ['3', '39', '395']) await typeText('Calorific value', text);

  expect((await loadSettings(settingsStorage)).defaultCv).toBe(38.76);
});

test('turning high contrast off thins the outlines at once', async () => {
  await renderApp('/settings');

  await tapControl('High contrast');

  expect(screen.getByLabelText('High contrast')).toHaveStyle({ borderWidth: 1 });
});
