import type { Services } from '@/utils/services';
import type { SettingsStorage } from '@/utils/settings/settings-storage';
import { parseJson } from '@/utils/text/parse-json';
import { saveJobEdits } from './job-edit-repository';
import { jobFormValuesSchema, type JobFormValues } from './job-form';
import type { JobServices } from './open-job-repository';

// A SQLite transaction takes many native calls and can wait behind a catalogue sync, so the app can be killed before
// an edit commits. Until it does, the journal holds the job's form values, which are stored with one call.

export type JournalServices = JobServices & Pick<Services, 'settingsStorage'>;

const KEY_PREFIX = 'jobJournal:';

export function writeJournal(storage: SettingsStorage, jobId: string, values: JobFormValues): Promise<void> {
  return storage.setItem(KEY_PREFIX + jobId, JSON.stringify(values));
}

export function deleteJournal(storage: SettingsStorage, jobId: string): Promise<void> {
  return storage.multiRemove([KEY_PREFIX + jobId]);
}

export async function replayJournal(services: JournalServices, jobId: string): Promise<void> {
  const values = parseJson(await services.settingsStorage.getItem(KEY_PREFIX + jobId), jobFormValuesSchema);
  if (values) {
    const { entries, ...fields } = values;
    await saveJobEdits(services, jobId, { fields, entries });
  }
  await deleteJournal(services.settingsStorage, jobId);
}

/** Call at launch, before any job is read. A journal that fails to replay is kept, and does not stop the launch. */
export async function replayJobJournals(services: JournalServices): Promise<void> {
  const keys = (await services.settingsStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  await Promise.allSettled(keys.map((key) => replayJournal(services, key.slice(KEY_PREFIX.length))));
}
