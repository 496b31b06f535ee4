import { buildBoilerModel } from '@/tests/support/build-boiler-model';
import { listRows } from '@/tests/support/database-controls';
import {
  buildScanRecord,
  createJobServices,
  GAS_RATE_RESULT,
  storeCompletedJob,
  storeOpenJob,
} from '@/tests/support/job-builders';
import { completeJob } from '@/utils/jobs/job-completion-repository';
import { changeJobBoiler, changeJobType, removeGasRateTest, saveJobEdits } from '@/utils/jobs/job-edit-repository';
import { deleteJob, findFullJob, listEntries } from '@/utils/jobs/job-repository';
import { saveToJob } from '@/utils/jobs/save-to-job-repository';

/** The job takes id-1. */
const FIRST_TEST_ID = 'id-2';
let services;

beforeEach(async () => {
  services = await createJobServices();
});

describe.each([
  ['saveJobEdits', (jobId) => saveJobEdits(services, jobId, { fields: { notes: 'New' }, entries: [] })],
  ['changeJobType', (jobId) => changeJobType(services, jobId, 'fault')],
  ['changeJobBoiler', (jobId) => changeJobBoiler(services, jobId, buildBoilerModel({ id: 'other' }))],
  ['removeGasRateTest', (jobId) => removeGasRateTest(services, jobId, FIRST_TEST_ID)],
  ['saveToJob', (jobId) => saveToJob(services, { jobId, gasRateResult: GAS_RATE_RESULT })],
  ['completeJob', (jobId) => completeJob(services, jobId, null)],
])('%s', (_name, writeJob) => {
  test('leaves a completed job unchanged and returns JOB_COMPLETED', async () => {
    const job = await storeCompletedJob(services, { gasRateResult: GAS_RATE_RESULT });

    expect(await writeJob(job.id)).toEqual({ kind: 'JOB_COMPLETED' });
    expect(await findFullJob(services.database, job.id)).toEqual(job);
  });

  test('returns JOB_NOT_FOUND for an unknown id', async () => {
    expect(await writeJob('unknown')).toEqual({ kind: 'JOB_NOT_FOUND' });
  });

  test('raises updatedAt even when the clock is put back', async () => {
    const job = await storeOpenJob(services, { result: 'pass' });
    services.clock.nowMs -= 3_600_000;

    const result = await writeJob(job.id);

    expect(Date.parse(result.job.updatedAt)).toBeGreaterThan(Date.parse(job.updatedAt));
  });
});

test('a job stays a draft after an address and a note', async () => {
  const job = await storeOpenJob(services, {
    fields: { addressLabel: '1 Mill Lane' },
    entries: { flue: { note: 'Loft' } },
  });

  expect(job.status).toBe('draft');
});

test('the first mark moves a job to in progress', async () => {
  expect((await storeOpenJob(services, { entries: { flue: { result: 'na' } } })).status).toBe('in_progress');
});

test('changeJobType keeps the result and note of a shared item', async () => {
  const job = await storeOpenJob(services, { entries: { tightness: { result: 'fail', note: 'Leak at union' } } });

  await changeJobType(services, job.id, 'fault');

  expect(await listEntries(services.database, job.id)).toContainEqual(
    expect.objectContaining({ itemId: 'tightness', section: 'Repair', result: 'fail', note: 'Leak at union' }),
  );
});

test('changeJobType deletes an item that the new checklist lacks', async () => {
  const job = await storeOpenJob(services, { entries: { burner: { result: 'pass' } } });

  await changeJobType(services, job.id, 'fault');

  expect((await listEntries(services.database, job.id)).map((entry) => entry.itemId)).not.toContain('burner');
});

test('changeJobBoiler keeps the serial number', async () => {
  const job = await storeOpenJob(services, { fields: { serial: 'AB1' } });

  const result = await changeJobBoiler(services, job.id, buildBoilerModel({ id: 'other', model: 'System 18' }));

  expect(result.job).toMatchObject({ boilerModelId: 'other', boiler: { model: 'System 18' }, serial: 'AB1' });
});

test('removeGasRateTest removes only that test', async () => {
  const job = await storeOpenJob(services, { gasRateResult: GAS_RATE_RESULT });
  await saveToJob(services, { jobId: job.id, gasRateResult: { ...GAS_RATE_RESULT, netKw: 20 } });

  await removeGasRateTest(services, job.id, job.gasRateTests[0].id);

  expect(await listRows(services.database, 'gasRateTests')).toMatchObject([{ netKw: 20 }]);
});

test.each(['jobs', 'checklistEntries', 'gasRateTests', 'scanRecords'])('deleteJob empties %s', async (tableName) => {
  const job = await storeCompletedJob(services, { scanRecord: buildScanRecord(), gasRateResult: GAS_RATE_RESULT });

  await deleteJob(services.database, job.id);

  expect(await listRows(services.database, tableName)).toEqual([]);
});

test('deleteJob keeps a scan record that another job has', async () => {
  const job = await storeOpenJob(services, { scanRecord: buildScanRecord() });
  await storeOpenJob(services, { scanRecord: buildScanRecord() });

  await deleteJob(services.database, job.id);

  expect(await listRows(services.database, 'scanRecords')).toHaveLength(1);
});
