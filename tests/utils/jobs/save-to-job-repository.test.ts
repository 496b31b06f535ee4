import { buildBoilerModel } from '@/tests/support/build-boiler-model';
import { listRows } from '@/tests/support/database-controls';
import { buildScanRecord, createJobServices, GAS_RATE_RESULT, storeOpenJob } from '@/tests/support/job-builders';
import { findFullJob } from '@/utils/jobs/job-repository';
import { saveToJob } from '@/utils/jobs/save-to-job-repository';

const OTHER_MODEL = buildBoilerModel({ id: 'testmake-system-18', model: 'System 18' });
let services;

beforeEach(async () => {
  services = await createJobServices();
});

function saveInput(job, input) {
  return saveToJob(services, { jobId: job.id, boilerModel: null, scanRecord: null, ...input });
}

describe('startJob', () => {
  test('starts a draft', async () => {
    expect((await storeOpenJob(services)).status).toBe('draft');
  });

  test('starts in progress with a gas rate result', async () => {
    const job = await storeOpenJob(services, { gasRateResult: GAS_RATE_RESULT });

    expect(job).toMatchObject({ status: 'in_progress', gasRateTests: [GAS_RATE_RESULT] });
  });

  test('stores an unsaved scan record', async () => {
    await storeOpenJob(services, { scanRecord: buildScanRecord({ serial: 'AB1' }) });

    expect(await listRows(services.database, 'scanRecords')).toMatchObject([{ serial: 'AB1' }]);
  });

  test("takes the snapshot from the scan's fields when there is no model", async () => {
    const scanRecord = buildScanRecord({ manufacturer: 'Oldmake', model: '40F', serial: 'AB1', fdCode: '503' });

    const job = await storeOpenJob(services, { boilerModel: null, scanRecord });

    expect(job).toMatchObject({ boiler: { manufacturer: 'Oldmake', model: '40F' }, serial: 'AB1', fdCode: '503' });
  });

  test("takes the scan's GC number when the model has none", async () => {
    const job = await storeOpenJob(services, {
      boilerModel: buildBoilerModel({ gcNumber: null }),
      scanRecord: buildScanRecord({ gcNumber: '41-999-07' }),
    });

    expect(job.boiler.gcNumber).toBe('41-999-07');
  });

  test("drops the catalogue's fuel and GC number when the badge is set for another gas", async () => {
    const job = await storeOpenJob(services, {
      boilerModel: buildBoilerModel({ fuel: 'natural gas', gcNumber: '47-999-01' }),
      scanRecord: buildScanRecord({ gcNumber: '47-999-02', rawText: 'Set for G31 37 mbar' }),
    });

    expect(job.boiler).toMatchObject({ fuel: null, gcNumber: '47-999-02' });
  });
});

describe('saveToJob', () => {
  test('a gas rate result moves a draft to in progress', async () => {
    const result = await saveInput(await storeOpenJob(services), { gasRateResult: GAS_RATE_RESULT });

    expect(result.job.status).toBe('in_progress');
  });

  test('keeps tests in the order saved when the clock is put back', async () => {
    const job = await storeOpenJob(services, { gasRateResult: GAS_RATE_RESULT });

    await saveInput(job, { gasRateResult: { ...GAS_RATE_RESULT, netKw: 20, createdAt: '2020-01-01T00:00:00.000Z' } });

    expect((await findFullJob(services.database, job.id)).gasRateTests).toMatchObject([
      { netKw: 17.46 },
      { netKw: 20 },
    ]);
  });

  test('gives a boiler to a job that has none, and keeps its typed serial number', async () => {
    const job = await storeOpenJob(services, { boilerModel: null, fields: { serial: 'AB1' } });

    const result = await saveInput(job, { boilerModel: OTHER_MODEL });

    expect(result.job).toMatchObject({ boilerModelId: 'testmake-system-18', serial: 'AB1' });
  });

  test('fills in the serial number of the same model', async () => {
    const job = await storeOpenJob(services);

    const result = await saveInput(job, {
      boilerModel: buildBoilerModel(),
      scanRecord: buildScanRecord({ serial: 'AB1' }),
    });

    expect(result.job.serial).toBe('AB1');
  });

  test("a badge that is set for another gas clears the job's catalogue fuel", async () => {
    const job = await storeOpenJob(services, { scanRecord: buildScanRecord({ serial: 'AB1' }) });
    const scanRecord = buildScanRecord({ id: 'lpg-scan', rawText: 'Set for G31 37 mbar' });

    const result = await saveInput(job, { boilerModel: buildBoilerModel(), scanRecord });

    expect(result.job).toMatchObject({ boiler: { fuel: null }, scanRecordId: 'lpg-scan' });
  });

  test('treats serial numbers that differ only in case and separators as equal', async () => {
    const job = await storeOpenJob(services, { fields: { serial: 'ab-1' } });

    expect((await saveInput(job, { scanRecord: buildScanRecord({ serial: 'AB 1' }) })).kind).toBe('SAVED');
  });

  test.each([
    ['catalogue model', { boilerModel: OTHER_MODEL }],
    ['typed model', { scanRecord: buildScanRecord({ manufacturer: 'Oldmake' }) }],
    ['serial number', { scanRecord: buildScanRecord({ serial: 'AB2' }) }],
    ['FD code', { scanRecord: buildScanRecord({ fdCode: '504' }) }],
  ])('returns DIFFERENT_BOILER for another %s', async (_title, input) => {
    const job = await storeOpenJob(services, { fields: { serial: 'AB1', fdCode: '503' } });

    expect((await saveInput(job, input)).kind).toBe('DIFFERENT_BOILER');
  });

  test('changes nothing for a different boiler', async () => {
    const job = await storeOpenJob(services);

    await saveInput(job, { boilerModel: OTHER_MODEL, gasRateResult: GAS_RATE_RESULT });

    expect(await findFullJob(services.database, job.id)).toEqual(job);
  });

  test("canReplaceBoiler replaces the boiler and clears the old one's serial number", async () => {
    const job = await storeOpenJob(services, { fields: { serial: 'AB1' } });

    const result = await saveInput(job, { boilerModel: OTHER_MODEL, canReplaceBoiler: true });

    expect(result.job).toMatchObject({ boiler: { model: 'System 18' }, serial: '' });
  });
});

describe('replacing a scanned boiler with a scan that has only a serial number', () => {
  let result;
  beforeEach(async () => {
    const job = await storeOpenJob(services, { scanRecord: buildScanRecord({ serial: 'AB1' }) });
    result = await saveInput(job, {
      scanRecord: buildScanRecord({ id: 'scan-2', serial: 'AB2' }),
      canReplaceBoiler: true,
    });
  });

  test("keeps the job's model", () => {
    expect(result.job).toMatchObject({ boiler: { model: 'Combi 30' }, serial: 'AB2' });
  });

  test('deletes the old scan', async () => {
    expect(await listRows(services.database, 'scanRecords')).toMatchObject([{ serial: 'AB2' }]);
  });
});
