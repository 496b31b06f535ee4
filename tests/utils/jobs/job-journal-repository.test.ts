import releasedJournal from '@/tests/fixtures/job-journal-1.0.json';
import { setReadOnly } from '@/tests/support/database-controls';
import { createJobServices, storeCompletedJob, storeOpenJob } from '@/tests/support/job-builders';
import { replayJobJournals, writeJournal } from '@/utils/jobs/job-journal-repository';
import { findFullJob, findJob } from '@/utils/jobs/job-repository';

let services;

beforeEach(async () => {
  services = await createJobServices();
});

function journalNotes(job, notes) {
  return writeJournal(services.settingsStorage, job.id, { ...job, notes });
}

test('stores an edit that never reached the database', async () => {
  const job = await storeOpenJob(services);
  await journalNotes(job, 'Uncommitted');

  await replayJobJournals(services);

  expect((await findJob(services.database, job.id)).notes).toBe('Uncommitted');
});

test('deletes a replayed journal and no other key', async () => {
  await services.settingsStorage.setItem('settings', '{}');
  await journalNotes(await storeOpenJob(services), 'Uncommitted');

  await replayJobJournals(services);

  expect(await services.settingsStorage.getAllKeys()).toEqual(['settings']);
});

test('does not alter a completed job', async () => {
  const job = await storeCompletedJob(services);
  await journalNotes(job, 'Uncommitted');

  await replayJobJournals(services);

  expect((await findJob(services.database, job.id)).notes).toBe('');
});

test('keeps the journal and resolves when the database write fails', async () => {
  await journalNotes(await storeOpenJob(services), 'Uncommitted');
  await setReadOnly(services.database, true);

  await replayJobJournals(services);

  expect(await services.settingsStorage.getAllKeys()).toEqual(['jobJournal:id-1']);
});

test('deletes a damaged journal', async () => {
  await services.settingsStorage.setItem('jobJournal:id-1', '{"notes":');

  await replayJobJournals(services);

  expect(await services.settingsStorage.getAllKeys()).toEqual([]);
});

test("replays version 1.0's journal whole", async () => {
  const { id } = await storeOpenJob(services);
  await services.settingsStorage.setItem(`jobJournal:${id}`, JSON.stringify(releasedJournal));

  await replayJobJournals(services);

  expect(await findFullJob(services.database, id)).toMatchObject({
    ...releasedJournal,
    entries: expect.arrayContaining([expect.objectContaining({ itemId: 'flue', result: 'fail', note: 'Seal split' })]),
  });
});
