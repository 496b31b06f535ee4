import { act, screen } from '@testing-library/react-native';
import { buildBoilerModel } from '@/tests/support/build-boiler-model';
import { renderApp, renderWithFault } from './support/render-app';
import { advanceTime, settleApp, tapControl, typeText } from './support/user-actions';

function publishModel(api) {
  api.catalogue = {
    ...api.catalogue,
    catalogueVersion: 2,
    boilerModels: [buildBoilerModel({ gcNumber: '47-999-01' })],
  };
}

test('Home has no offline badge after a sync', async () => {
  const { api } = await renderApp('/');

  expect(api.requestedPaths).toContain('/catalogue');
  expect(screen.queryByText('Offline')).toBeNull();
});

test.each(['offline', 'networkError', 'serverError'])('Home shows the offline badge after %s', async (switchName) => {
  await renderWithFault('/', switchName);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('Home shows the offline badge when the server has not answered in 15 s', async () => {
  await renderWithFault('/', 'delay');

  await advanceTime(15_000);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('no screen waits for a slow sync', async () => {
  await renderWithFault('/boilers/worcester-bosch-greenstar-25cdi', 'delay');

  expect(screen.getByText('47-311-92')).toBeOnTheScreen();
});

test('a sync on reconnect updates an open search', async () => {
  const { api, network } = await renderWithFault('/search', 'offline');
  await typeText('Search boilers', '47-999-01');
  await advanceTime(200);
  publishModel(api);

  await act(async () => network.setSwitch('offline', false));
  await settleApp();

  expect(screen.getByLabelText(/GC 47-999-01/)).toBeOnTheScreen();
});

test('"Check now" fetches changes', async () => {
  const { api } = await renderApp('/settings');
  publishModel(api);

  await tapControl('Check now');

  expect(screen.getByText('Catalogue updated')).toBeOnTheScreen();
});
