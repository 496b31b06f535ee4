import { screen } from '@testing-library/react-native';
import { listRows } from '@/tests/support/database-controls';
import { GAS_RATE_RESULT, storeCompletedJob, storeOpenJob } from '@/tests/support/job-builders';
import { createTestServices } from './support/create-test-services';
import { renderApp } from './support/render-app';
import { advanceTime, tapControl, tapControls, typeReadings, typeText } from './support/user-actions';

test('a fresh install shows the empty state', async () => {
  await renderApp('/jobs');

  expect(screen.getByText('No jobs yet – start one from a boiler')).toBeOnTheScreen();
});

describe('with an open job at 4 Mill Lane and an At Risk job at 12 High Street', () => {
  let services;

  beforeEach(async () => {
    services = await createTestServices();
    await storeOpenJob(services, {
      fields: { addressLabel: '4 Mill Lane', serial: 'AB1' },
      gasRateResult: GAS_RATE_RESULT,
    });
    await storeCompletedJob(services, {
      fields: { addressLabel: '12 High Street', serial: 'AB2' },
      entries: { flue: { result: 'fail' } },
      safetyOutcome: { classification: 'at_risk', action: 'turned_off' },
    });
  });

  const listAddresses = () =>
    screen.queryAllByText(/^(4 Mill Lane|12 High Street)$/).map((text) => text.props.children);

  test('acceptance check 11: deleting a job removes it and its test from every list', async () => {
    await renderApp('/jobs', services);
    await tapControl(/^4 Mill Lane/);

    await tapControl('Delete job');
    await tapControl('Delete');

    expect(listAddresses()).toEqual(['12 High Street']);
    await tapControl('Back');
    expect(screen.queryByText('Continue')).toBeNull();
    expect(await listRows(services.database, 'gasRateTests')).toEqual([]);
  });

  test('a row has the address, boiler, type, date, status and safety outcome', async () => {
    await renderApp('/jobs', services);

    expect(
      screen.getByLabelText(
        '12 High Street, Testmake Combi 30, Service · 15 Jun 2026, Completed, At Risk – Turned off',
      ),
    ).toBeOnTheScreen();
  });

  test('the status filter hides other jobs', async () => {
    await renderApp('/jobs', services);

    await tapControl('Status');
    await tapControl('In progress');

    expect(listAddresses()).toEqual(['4 Mill Lane']);
  });

  test('a search hides other jobs', async () => {
    await renderApp('/jobs', services);

    await typeText('Search jobs', 'high');
    await advanceTime(200);

    expect(listAddresses()).toEqual(['12 High Street']);
  });

  test('Boiler Detail lists the earlier jobs on its serial number', async () => {
    await renderApp('/boilers/worcester-bosch-greenstar-25cdi', services);

    await typeText('Serial number', 'ab-2');

    expect(listAddresses()).toEqual(['12 High Street']);
  });

  describe("saving another boiler's gas rate", () => {
    beforeEach(async () => {
      await renderApp('/gas-rate?boilerModelId=worcester-bosch-greenstar-25cdi', services);
      await typeReadings('100.000', '100.040');
      await tapControl('Save to job');
    });

    test('offers only the open job', () => {
      expect(listAddresses()).toEqual(['4 Mill Lane']);
    });

    test.each([
      ["Save and keep the job's boiler", 'Testmake Combi 30'],
      ["Save and replace the job's boiler", 'Worcester Bosch Greenstar 25CDi'],
    ])('%p files the result under %s', async (choice, expectedBoiler) => {
      await tapControl(/^4 Mill Lane/);

      await tapControl(choice);

      expect(screen.getByText(expectedBoiler)).toBeOnTheScreen();
      expect(screen.getByText('Latest test 23.28 kW net')).toBeOnTheScreen();
    });
  });
});

test('opening a job again from its boiler leaves one screen that edits it', async () => {
  await renderApp('/boilers/worcester-bosch-greenstar-25cdi');
  await typeText('Serial number', 'AB1');
  await tapControl('Start job');
  await typeText('Notes', 'Fan noisy');
  await tapControl('Manuals');

  await tapControl(/^No address/);

  expect(screen.getByLabelText('Notes', { includeHiddenElements: true })).toHaveDisplayValue('Fan noisy');
});

describe("editing an unlisted boiler's name from its job", () => {
  beforeEach(async () => {
    await renderApp('/scan-result');
    await typeText('Model', 'Embr 18');
    await typeText('Serial number', 'WRONG1');
    await tapControls('Save to job', 'New job');
    await typeText('Serial number', 'RIGHT2');
    await tapControl('Edit boiler details');
    await typeText('Model', 'Ember 18');
    await tapControls('Save to job', /^No address/, "Save and replace the job's boiler");
  });

  test('returns to the job with the new name', () => {
    expect(screen.getByRole('heading', { name: 'Ember 18' })).toBeOnTheScreen();
  });

  test('keeps the serial number that was corrected on the job', () => {
    expect(screen.getByLabelText('Serial number')).toHaveDisplayValue('RIGHT2');
  });
});
