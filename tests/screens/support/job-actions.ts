import { screen, within } from '@testing-library/react-native';
import { storeOpenJob } from '@/tests/support/job-builders';
import { findFullJob } from '@/utils/jobs/job-repository';
import { createTestServices } from './create-test-services';
import { renderApp } from './render-app';
import { tapElement } from './user-actions';

/** Stores a job with `storeJob(services, options)`, then launches the app on it. */
export async function renderJob(options = {}, storeJob = storeOpenJob) {
  const services = await createTestServices();
  const { id } = await storeJob(services, options);
  const route = `/jobs/${id}`;
  await renderApp(route, services);
  return { services, route, readStoredJob: () => findFullJob(services.database, id) };
}

export function markItem(itemText, resultLabel) {
  return tapElement(within(screen.getByLabelText(itemText)).getByLabelText(resultLabel));
}
