import { setReadOnly } from '@/tests/support/database-controls';
import { createJobServices, storeOpenJob } from '@/tests/support/job-builders';
import { createJobAutosaver } from '@/utils/jobs/job-autosaver';
import { saveJobEdits } from '@/utils/jobs/job-edit-repository';
import { copyJobFormValues } from '@/utils/jobs/job-form';
import { deleteJob, findFullJob } from '@/utils/jobs/job-repository';

let services, job, formValues, autosaver;

beforeEach(async () => {
  services = await createJobServices();
  job = await storeOpenJob(services);
  formValues = copyJobFormValues(job);
  autosaver = createJobAutosaver(services, job, () => formValues);
});

const readStoredJob = () => findFullJob(services.database, job.id);
const saveExternalEdit = (fields) => saveJobEdits(services, job.id, { fields, entries: [] });

function editForm(fields) {
  Object.assign(formValues, fields);
  autosaver.journalEdits();
  return autosaver.saveEdits();
}

test('writes nothing when the form is unchanged', async () => {
  await autosaver.saveEdits();

  expect(await readStoredJob()).toEqual(job);
});

test('also writes an edit made during a write before it resolves', async () => {
  jest.spyOn(services.clock, 'getNowMs').mockImplementationOnce(() => {
    formValues.notes = 'AB';
    return services.clock.nowMs;
  });

  await editForm({ notes: 'A' });

  expect((await readStoredJob()).notes).toBe('AB');
});

test('deletes the journal once the edit is stored', async () => {
  await editForm({ notes: 'A' });

  expect(await services.settingsStorage.getAllKeys()).toEqual([]);
});

test('stores an edit whose journal write fails', async () => {
  jest.spyOn(services.settingsStorage, 'setItem').mockRejectedValue(new Error('full'));

  expect(await editForm({ notes: 'A' })).toBe(true);
});

test('resolves to false when the write fails', async () => {
  await setReadOnly(services.database, true);

  expect(await editForm({ notes: 'A' })).toBe(false);
});

test('resolves to false when the job has been deleted', async () => {
  await deleteJob(services.database, job.id);

  expect(await editForm({ notes: 'A' })).toBe(false);
});

test('the next edit also writes an edit that failed', async () => {
  await setReadOnly(services.database, true);
  await editForm({ notes: 'Failed once' });
  await setReadOnly(services.database, false);

  await editForm({ serial: 'AB1' });

  expect(await readStoredJob()).toMatchObject({ notes: 'Failed once', serial: 'AB1' });
});

test('does not overwrite a field that only another screen changed', async () => {
  await saveExternalEdit({ serial: 'AB1' });

  await editForm({ notes: 'A' });

  expect((await readStoredJob()).serial).toBe('AB1');
});

test('accepts a job that another screen changed', async () => {
  await saveExternalEdit({ serial: 'AB1' });

  expect(autosaver.acceptStoredJob(await readStoredJob())).toBe(true);
});

test('rejects a stored job while the form has an unsaved edit', async () => {
  await saveExternalEdit({ serial: 'AB1' });
  formValues.notes = 'Unsaved';

  expect(autosaver.acceptStoredJob(await readStoredJob())).toBe(false);
});

test('rejects a stored job that was read before its last write', async () => {
  await saveExternalEdit({ serial: 'AB1' });
  const staleJob = await readStoredJob();
  await editForm({ notes: 'A' });

  expect(autosaver.acceptStoredJob(staleJob)).toBe(false);
});
