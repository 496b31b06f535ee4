import { renderRouter } from 'expo-router/testing-library';
import { ServicesContext } from '@/hooks/use-services';
import { buildBoilerModel } from '@/tests/support/build-boiler-model';
import { upsertBoilerModels } from '@/utils/catalogue/catalogue-repository';
import { createTestServices } from './create-test-services';
import { settleApp } from './user-actions';

/** Launches the real app at `route` and returns its services. Pass the same services again to relaunch it. */
export async function renderApp(route = '/', services = undefined) {
  const appServices = services ?? (await createTestServices());
  renderRouter('./app', {
    initialUrl: route,
    wrapper: ({ children }) => <ServicesContext value={appServices}>{children}</ServicesContext>,
  });
  await settleApp();
  return appServices;
}

/** Launches with one of the network switches on. */
export async function renderWithFault(route, switchName) {
  const services = await createTestServices();
  services.network.setSwitch(switchName, true);
  return renderApp(route, services);
}

/** Launches on the Boiler Detail of a fictitious model. */
export async function renderBoiler(overrides) {
  const services = await createTestServices();
  await upsertBoilerModels(services.database, [buildBoilerModel({ id: 'test', ...overrides })]);
  return renderApp('/boilers/test', services);
}
