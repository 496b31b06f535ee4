import { screen } from '@testing-library/react-native';
import { buildCombustionMeasurements, GAS_RATE_RESULT, storeCompletedJob } from '@/tests/support/job-builders';
import { renderJob } from './support/job-actions';
import { renderApp } from './support/render-app';
import { tapControl, tapControls, tapElement, typeText } from './support/user-actions';

test('acceptance check 10: a job started from a boiler, fully marked and completed, is read-only', async () => {
  await renderApp('/boilers/worcester-bosch-greenstar-25cdi');
  await tapControl('Start job');
  for (const passButton of screen.getAllByLabelText('Pass')) await tapElement(passButton);

  await tapControl('Complete');

  expect(screen.getByText('Completed – read-only')).toBeOnTheScreen();
  expect(screen.getByText('26 passed, 0 failed, 0 N/A')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/^(Pass|Address|Notes)$/)).toHaveLength(0);
});

test('Complete says how many items remain', async () => {
  await renderJob({ entries: { flue: { result: 'pass' } } });

  await tapControl('Complete');

  expect(screen.getByText('25 items still to mark')).toBeOnTheScreen();
});

test('"Mark the rest N/A" completes the job and keeps its marks', async () => {
  await renderJob({ entries: { flue: { result: 'pass' } } });
  await tapControl('Complete');

  await tapControl('Mark the rest N/A');

  expect(screen.getByText('1 passed, 0 failed, 25 N/A')).toBeOnTheScreen();
});

test.each([
  ['a reading', { entries: { combustionAtMaximum: { measurements: buildCombustionMeasurements('1200', '9') } } }],
  ['a gas rate test', { gasRateResult: GAS_RATE_RESULT }],
])('"Mark the rest N/A" leaves an item with %s unmarked', async (_title, options) => {
  await renderJob(options);

  await tapControls('Complete', 'Mark the rest N/A');

  expect(screen.getByText('1 item still to mark')).toBeOnTheScreen();
});

test('Complete stops at a measurement that is not a number', async () => {
  await renderJob({ result: 'pass' });
  await typeText('Inlet (mbar)', '19..5');

  await tapControl('Complete');

  expect(screen.getByText("A reading isn't a number")).toBeOnTheScreen();
});

test.each([
  [['Put right'], 'Safety outcome: Put right'],
  [['Immediately Dangerous', 'Disconnected'], 'Safety outcome: Immediately Dangerous – Disconnected'],
])('after a failed safety item, choosing %j shows %p', async (choices, expectedText) => {
  await renderJob({ result: 'pass', entries: { flue: { result: 'fail' } } });

  await tapControls('Complete', ...choices);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('Reopen makes the job editable', async () => {
  await renderJob({ fields: { notes: 'Left working' } }, storeCompletedJob);

  await tapControl('Reopen');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Left working');
});

test("the first share offers the engineer's details and prints them", async () => {
  const { services } = await renderJob({ fields: { addressLabel: '12 High Street' } }, storeCompletedJob);
  await tapControl('Share record');
  await typeText('Your name', 'Test Engineer');

  await tapControl('Share record');

  expect(services.fileExporter.sharedFiles).toEqual([
    { fileName: 'Service 12 High Street 2026-06-15.pdf', content: expect.stringContaining('Test Engineer') },
  ]);
});

test('a failed export is shown', async () => {
  const { services } = await renderJob({}, storeCompletedJob);
  services.fileExporter.shareHtmlAsPdf = () => Promise.reject(new Error('full'));
  await tapControl('Share record');

  await tapControl('Share without details');

  expect(screen.getByText(/^Couldn't make the PDF/)).toBeOnTheScreen();
});
