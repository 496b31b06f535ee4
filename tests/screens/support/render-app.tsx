import { renderRouter } from 'expo-router/testing-library';
import { ServicesContext } from '@/hooks/use-services';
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
