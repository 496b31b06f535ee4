import fc from 'fast-check';
import {
  createJobServices,
  SPECIAL_CHARACTER_TEXT,
  storeCompletedJob,
  storeOpenJob,
} from '@/tests/support/job-builders';
import { saveJobEdits } from '@/utils/jobs/job-edit-repository';
import { countJobs, listJobs, listJobsBySerial, listOpenJobs } from '@/utils/jobs/job-list-repository';
import { startJob } from '@/utils/jobs/save-to-job-repository';

const ALL_JOBS = { status: null, query: '' };
let services;

beforeEach(async () => {
  services = await createJobServices();
});

function storeJobAt(addressLabel, fields = {}) {
  services.clock.nowMs += 60_000;
  return storeOpenJob(services, { fields: { addressLabel, ...fields } });
}

async function searchAddresses(query) {
  return (await listJobs(services.database, { status: null, query })).map((job) => job.addressLabel);
}

test('lists the newest job first', async () => {
  await storeJobAt('Older');
  await storeJobAt('Newer');

  expect(await searchAddresses('')).toEqual(['Newer', 'Older']);
});

test('filters by status', async () => {
  await storeOpenJob(services);
  const { id } = await storeCompletedJob(services);

  expect(await listJobs(services.database, { status: 'completed', query: '' })).toMatchObject([{ id }]);
});

test('two pages list each of 35 jobs with the same date once', async () => {
  for (let index = 0; index < 35; index++) await startJob(services, { boilerModel: null, scanRecord: null });

  const pages = [await listJobs(services.database, ALL_JOBS), await listJobs(services.database, ALL_JOBS, 30)];

  expect(pages.map((page) => page.length)).toEqual([30, 5]);
  expect(new Set(pages.flat().map((job) => job.id)).size).toBe(35);
});

test.each(['12 st john', 'ROAD, 12', 'johns', "john's", 'ty', 'laka', 'sy81bs', 'sy8 1bs', 'AB-77', 'ab77'])(
  'the query %p finds "Tŷ Łąka, 12 St John’s Road SY8 1BS" with serial AB-77',
  async (query) => {
    await storeJobAt('Tŷ Łąka, 12 St John’s Road SY8 1BS', { serial: 'AB-77' });
    await storeJobAt('112 Station Road');

    expect(await searchAddresses(query)).toEqual(['Tŷ Łąka, 12 St John’s Road SY8 1BS']);
  },
);

test.each(['testmake combi', '47-999-01', '4799901', '47 999'])(
  'the query %p finds a job by its boiler',
  async (query) => {
    await storeJobAt('With boiler');
    await storeOpenJob(services, { boilerModel: null });

    expect(await searchAddresses(query)).toEqual(['With boiler']);
  },
);

test.each(['<script>', '"', "'", '%', '_', '/', '\\', '🔥', SPECIAL_CHARACTER_TEXT])(
  'the query %p matches only as text',
  async (query) => {
    await storeJobAt(SPECIAL_CHARACTER_TEXT);
    await storeJobAt('1 Mill Lane');

    expect(await searchAddresses(query)).toEqual([SPECIAL_CHARACTER_TEXT]);
  },
);

test('a query of 5,000 words returns no job', async () => {
  await storeJobAt('1 Mill Lane');

  expect(await searchAddresses(Array.from({ length: 5000 }, (_, index) => `w${index}`).join(' '))).toEqual([]);
});

test('any address finds its own job', async () => {
  const { id } = await storeJobAt('');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme' }), async (addressLabel) => {
      await saveJobEdits(services, id, { fields: { addressLabel }, entries: [] });
      expect(await searchAddresses(addressLabel)).toEqual([addressLabel]);
    }),
  );
});

test('listOpenJobs puts the job changed last first', async () => {
  const olderJob = await storeJobAt('Older');
  await storeJobAt('Newer');
  services.clock.nowMs += 60_000;

  await saveJobEdits(services, olderJob.id, { fields: { notes: 'Back on site' }, entries: [] });

  expect(await listOpenJobs(services.database)).toMatchObject([{ addressLabel: 'Older' }, { addressLabel: 'Newer' }]);
});

test('listOpenJobs omits a completed job', async () => {
  await storeCompletedJob(services);

  expect(await listOpenJobs(services.database)).toEqual([]);
});

test('listJobsBySerial ignores case and separators', async () => {
  await storeJobAt('Same', { serial: 'ab-12 34' });
  await storeJobAt('Other', { serial: 'AB12345' });

  expect(await listJobsBySerial(services.database, 'AB1234')).toMatchObject([{ addressLabel: 'Same' }]);
});

test('listJobsBySerial matches no job for a blank serial number', async () => {
  await storeJobAt('No serial');

  expect(await listJobsBySerial(services.database, ' - ')).toEqual([]);
});

test('countJobs counts only the jobs changed after a time', async () => {
  const { updatedAt } = await storeJobAt('Before');
  await storeJobAt('After');

  expect(await countJobs(services.database, updatedAt)).toBe(1);
});
