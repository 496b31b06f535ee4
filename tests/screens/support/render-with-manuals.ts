import { act } from '@testing-library/react-native';
import { buildCatalogueChanges } from '@/tests/support/build-catalogue-changes';
import { publishManual } from '@/tests/support/test-manuals';
import { createTestServices } from './create-test-services';
import { renderApp } from './render-app';
import { settleApp } from './user-actions';

const BOILER_MODEL_ID = 'worcester-bosch-greenstar-25cdi';
export const BOILER_ROUTE = `/boilers/${BOILER_MODEL_ID}`;

/** Puts `manuals` in the fake API's catalogue, linked to the boiler at BOILER_ROUTE. */
export function publishManuals({ api }, manuals) {
  const documents = manuals.map((fields) => publishManual(api, { boilerModelId: BOILER_MODEL_ID, ...fields }));
  api.catalogue = buildCatalogueChanges({ documents });
}

/** Launches the app online, so that it syncs `manuals`, and returns its services. */
export async function renderWithManuals(route, manuals = [{ id: 'Servicing' }]) {
  const services = await createTestServices();
  publishManuals(services, manuals);
  await renderApp(route, services);
  await settleApp();
  return services;
}

export async function setOffline({ network }, isOffline) {
  await act(async () => network.setSwitch('offline', isOffline));
  await settleApp();
}
