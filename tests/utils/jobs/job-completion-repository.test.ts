import { buildBoilerModel } from '@/tests/support/build-boiler-model';
import {
  buildCombustionMeasurements,
  createJobServices,
  storeCompletedJob,
  storeOpenJob,
} from '@/tests/support/job-builders';
import { clearCatalogue, upsertBoilerModels, upsertFdRules } from '@/utils/catalogue/catalogue-repository';
import { completeJob, reopenJob } from '@/utils/jobs/job-completion-repository';
import { saveJobEdits } from '@/utils/jobs/job-edit-repository';
import { findJob } from '@/utils/jobs/job-repository';
import { WORCESTER_FD_RULE } from '@/utils/manufacture-date/worcester-fd-rule';

const AT_RISK = { classification: 'at_risk', action: 'turned_off' };
let services;

beforeEach(async () => {
  services = await createJobServices();
});

test('returns INCOMPLETE with the counts and the first unmarked item', async () => {
  const entries = { flue: { result: 'unset' }, serviceLog: { result: 'unset' } };
  const job = await storeOpenJob(services, { result: 'pass', entries });

  expect(await completeJob(services, job.id, null)).toEqual({
    kind: 'INCOMPLETE',
    unmarkedCount: 2,
    unmarkedSafetyCount: 1,
    firstUnmarkedItemId: 'flue',
  });
});

test('returns INVALID_MEASUREMENT for a value that is not a number', async () => {
  const entries = { combustionAtMinimum: { measurements: buildCombustionMeasurements('4o', '9') } };
  const job = await storeOpenJob(services, { result: 'pass', entries });

  expect(await completeJob(services, job.id, null)).toMatchObject({
    kind: 'INVALID_MEASUREMENT',
    entry: { itemId: 'combustionAtMinimum' },
  });
});

test('returns OUTCOME_REQUIRED after a failed safety item', async () => {
  const job = await storeOpenJob(services, { result: 'pass', entries: { flue: { result: 'fail' } } });

  expect((await completeJob(services, job.id, null)).kind).toBe('OUTCOME_REQUIRED');
});

test('needs no outcome after a failed item that is not a safety item', async () => {
  expect((await storeCompletedJob(services, { entries: { hotWater: { result: 'fail' } } })).status).toBe('completed');
});

test('a reopened job keeps its safety outcome', async () => {
  const job = await storeCompletedJob(services, { entries: { flue: { result: 'fail' } }, safetyOutcome: AT_RISK });

  await reopenJob(services, job.id);

  expect(await findJob(services.database, job.id)).toMatchObject({ status: 'in_progress', safetyOutcome: AT_RISK });
});

test('completing again with no failed safety item clears the outcome', async () => {
  const job = await storeCompletedJob(services, { entries: { flue: { result: 'fail' } }, safetyOutcome: AT_RISK });
  await reopenJob(services, job.id);
  await saveJobEdits(services, job.id, { entries: job.entries.map((entry) => ({ ...entry, result: 'pass' })) });

  expect((await completeJob(services, job.id, AT_RISK)).job.safetyOutcome).toBeNull();
});

test('the first completion sets no amendedAt', async () => {
  expect((await storeCompletedJob(services)).amendedAt).toBeNull();
});

test('completing again keeps completedAt and sets amendedAt', async () => {
  services.clock.nowMs = Date.parse('2026-06-15T10:00Z');
  const job = await storeCompletedJob(services);
  services.clock.nowMs = Date.parse('2026-07-01T08:00Z');
  await reopenJob(services, job.id);

  const result = await completeJob(services, job.id, null);

  expect(result.job).toMatchObject({ completedAt: '2026-06-15T10:00:00.000Z', amendedAt: '2026-07-01T08:00:00.000Z' });
});

describe('a job completed in June 2026 on a boiler with FD code 503', () => {
  const boilerModel = buildBoilerModel({ fdRuleId: WORCESTER_FD_RULE.id });
  const expectedAge = { dates: [{ madeIn: 'March 2025', age: '1 year 3 months' }] };
  let job;

  beforeEach(async () => {
    await upsertFdRules(services.database, [WORCESTER_FD_RULE]);
    await upsertBoilerModels(services.database, [boilerModel]);
    job = await storeCompletedJob(services, { boilerModel, fields: { fdCode: '503' } });
  });

  test('keeps its boiler and age when the catalogue is replaced', async () => {
    await clearCatalogue(services.database);
    await upsertBoilerModels(services.database, [{ ...boilerModel, model: 'Renamed' }]);

    expect(await findJob(services.database, job.id)).toMatchObject({
      boiler: { model: 'Combi 30' },
      boilerAge: expectedAge,
    });
  });

  test('keeps its age when amended eleven years later', async () => {
    services.clock.nowMs = Date.parse('2037-06-15');
    await reopenJob(services, job.id);

    expect((await completeJob(services, job.id, null)).job.boilerAge).toMatchObject(expectedAge);
  });
});
