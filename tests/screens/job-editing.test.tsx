import { fireEvent, screen } from '@testing-library/react-native';
import { setReadOnly } from '@/tests/support/database-controls';
import { GAS_RATE_RESULT } from '@/tests/support/job-builders';
import { markItem, renderJob } from './support/job-actions';
import { renderApp } from './support/render-app';
import { advanceTime, tapControl, typeReadings, typeText } from './support/user-actions';

test('a mark, a measurement and a note are stored with no delay', async () => {
  const { readStoredJob } = await renderJob();

  await markItem(/^Let-by/, 'Fail');
  await typeText('Tightness drop (mbar)', '2,5');
  await typeText('Note', 'Leak at union');

  expect((await readStoredJob()).entries.find((entry) => entry.itemId === 'tightness')).toMatchObject({
    result: 'fail',
    measurements: [{ value: '2,5' }],
    note: 'Leak at union',
  });
});

test('Home shows an address that was typed just before Back', async () => {
  await renderJob();

  fireEvent.changeText(screen.getByLabelText('Address'), '4 Mill Lane');
  await tapControl('Back');

  expect(screen.getByLabelText(/^Continue, 4 Mill Lane/)).toBeOnTheScreen();
});

test('a mark updates the progress', async () => {
  await renderJob();

  await markItem(/^Customer asked/, 'Pass');

  expect(screen.getByText('1 of 26')).toBeOnTheScreen();
});

test('a mark renders no other item', async () => {
  await renderJob();
  const getLastButtonProps = () => screen.getAllByLabelText('Pass').at(-1).props;
  const propsBefore = getLastButtonProps();

  await markItem(/^Customer asked/, 'Pass');

  expect(getLastButtonProps() === propsBefore).toBe(true);
});

test('the ratio and its flag appear once CO and CO₂ are typed', async () => {
  await renderJob();

  fireEvent.changeText(screen.getAllByLabelText('CO (ppm)')[0], '412');
  fireEvent.changeText(screen.getAllByLabelText('CO₂ (%)')[0], '9.1');
  await advanceTime(0);

  expect(screen.getByText('CO/CO₂ ratio 0.0045')).toBeOnTheScreen();
  expect(screen.getByText('Above 0.004 – investigate')).toBeOnTheScreen();
});

describe('after a failed write', () => {
  let app;

  beforeEach(async () => {
    app = await renderJob({ result: 'pass' });
    await setReadOnly(app.services.database, true);
    await typeText('Notes', 'Fan noisy');
  });

  test('the failure replaces Complete', () => {
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Complete')).toBeNull();
  });

  test('the text stays in its field', () => {
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Fan noisy');
  });

  test('"Try saving again" stores the text', async () => {
    await setReadOnly(app.services.database, false);

    await tapControl('Try saving again');

    expect((await app.readStoredJob()).notes).toBe('Fan noisy');
  });

  test('the text survives a relaunch that still cannot write', async () => {
    screen.unmount();
    await renderApp(app.route, app.services);
    await setReadOnly(app.services.database, false);

    await tapControl('Try again');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Fan noisy');
  });

  test('Back asks before leaving', async () => {
    await tapControl('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('the next launch recovers the text', async () => {
    screen.unmount();
    await advanceTime(0);
    await setReadOnly(app.services.database, false);

    await renderApp(app.route, app.services);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Fan noisy');
  });
});

test('changing the type keeps a shared mark without asking', async () => {
  await renderJob();
  await markItem(/^Let-by/, 'Pass');

  await tapControl('Fault');

  expect(screen.getByText('1 of 21')).toBeOnTheScreen();
});

test('changing the type drops a marked item only after confirmation', async () => {
  const { readStoredJob } = await renderJob({ entries: { burner: { result: 'pass' } } });

  await tapControl('Fault');
  expect((await readStoredJob()).type).toBe('service');
  await tapControl('Remove and change');

  expect(screen.getByText('0 of 21')).toBeOnTheScreen();
});

test('"Change boiler" returns to the job with the chosen model', async () => {
  await renderJob();
  await tapControl('Change boiler');
  await typeText('Search boilers', '4731192');
  await advanceTime(500);
  await tapControl(/47-311-92/);

  await tapControl('Use this boiler');

  expect(screen.getByText('Worcester Bosch Greenstar 25CDi')).toBeOnTheScreen();
});

test('a job takes the result back from Gas Rate', async () => {
  const { route } = await renderJob({ boilerModel: null });
  await tapControl('Add gas rate test');
  await tapControl('Natural gas');
  await typeReadings('100.000', '100.030');

  await tapControl('Save to job');

  expect(screen).toHavePathname(route);
  expect(screen.getByText('Latest test 17.46 kW net')).toBeOnTheScreen();
});

test('"Remove test" removes the test after confirmation', async () => {
  await renderJob({ gasRateResult: GAS_RATE_RESULT });

  await tapControl('Remove test');
  await tapControl('Remove');

  expect(screen.queryByText(/17\.46 kW/)).toBeNull();
});

test.each(['/jobs/unknown', '/jobs/unknown/boiler', '/jobs/unknown/share'])(
  '%s shows "Job not found"',
  async (route) => {
    await renderApp(route);

    expect(screen.getByText('Job not found')).toBeOnTheScreen();
  },
);
