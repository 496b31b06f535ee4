import { screen } from '@testing-library/react-native';
import { markItem } from './support/job-actions';
import { renderApp, renderWithFault } from './support/render-app';
import { advanceTime, tapControl, tapControls, typeReadings, typeText } from './support/user-actions';

async function completeAndShareJob({ fileExporter }) {
  await markItem(/^Heat input/, 'Pass');
  await tapControls('Complete', 'Mark the rest N/A', 'Share record', 'Share without details');
  return fileExporter.sharedFiles.at(-1).content;
}

test('a breakdown on a boiler that the catalogue lacks ends in a record with its gas rate', async () => {
  const services = await renderWithFault('/scan-result', 'offline');
  await typeText('Manufacturer', 'Oldmake');
  await typeText('Model', 'Ember 18');
  await tapControls('Gas Rate', 'Natural gas');
  await typeReadings('100.000', '100.030');
  await tapControls('Save to job', 'New job', 'Fault');

  expect(await completeAndShareJob(services)).toMatch(/Fault.*Oldmake Ember 18.*17\.46 kW/s);
});

test('an LPG commission on an imperial meter, killed during the stopwatch, ends in a record with its gas rate', async () => {
  const services = await renderWithFault('/gas-rate', 'offline');
  await tapControls('LPG', 'Imperial ft³', 'Test dial', '1 ft³', 'Start stopwatch');
  screen.unmount();
  await advanceTime(100_000);
  await renderApp('/', services);
  await tapControl('Stop');
  await tapControls('Save to job', 'New job', 'Commission');

  expect(await completeAndShareJob(services)).toMatch(/Commission.*24\.85 kW.*95\.65 MJ/s);
});
