import { fireEvent, screen, within } from '@testing-library/react-native';
import { storeOpenJob } from '@/tests/support/job-builders';
import { findFullJob } from '@/utils/jobs/job-repository';
import { createTestServices } from './create-test-services';
import { renderApp } from './render-app';
import { advanceTime, settleApp, tapControl } from './user-actions';

/** Stores a job with `storeJob(services, options)`, then launches the app on it. */
export async function renderJob(options = {}, storeJob = storeOpenJob) {
  const services = await createTestServices();
  const { id } = await storeJob(services, options);
  const route = `/jobs/${id}`;
  await renderApp(route, services);
  return { services, route, readStoredJob: () => findFullJob(services.database, id) };
}

export async function markItem(itemText, resultLabel) {
  fireEvent.press(within(screen.getByLabelText(itemText)).getByLabelText(resultLabel));
  await settleApp();
}

/** Taps after the interval in which a tap counts as the rest of a double tap. */
export async function tapAfterPause(label) {
  await advanceTime(500);
  await tapControl(label);
}
