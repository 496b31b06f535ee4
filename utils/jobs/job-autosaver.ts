import { limitAsync, noop } from 'es-toolkit';
import type { FullJob } from './job';
import { saveJobEdits } from './job-edit-repository';
import { copyJobFormValues, getJobEdits, type JobFormValues } from './job-form';
import { deleteJournal, writeJournal, type JournalServices } from './job-journal-repository';

interface JobAutosaver {
  /** Call at each edit, before saveEdits. */
  journalEdits: () => void;
  /** Writes what is unsaved. Resolves to true once the database matches the form, or to false if a write fails. */
  saveEdits: () => Promise<boolean>;
  /** Keeps the next launch from replaying the edits that failed to save. */
  discardEdits: () => void;
  /**
   * Returns true if another screen has changed the job and the form has nothing unsaved.
   * The caller must then reset the form to `storedJob`.
   */
  acceptStoredJob: (storedJob: FullJob) => boolean;
}

/**
 * Keeps a job in the database equal to its form, with one write at a time and no delay. Keystrokes made during a
 * write go into the next one together. A failed edit still differs from the saved values, so each later save retries it.
 */
export function createJobAutosaver(
  services: JournalServices,
  job: FullJob,
  getFormValues: () => JobFormValues,
): JobAutosaver {
  const { settingsStorage } = services;
  let saved = { values: copyJobFormValues(job), updatedAt: job.updatedAt };
  const hasUnsavedEdits = (): boolean => getJobEdits(saved.values, getFormValues()) !== null;

  async function writeUnsavedEdits(): Promise<boolean> {
    const values = copyJobFormValues(getFormValues());
    const edits = getJobEdits(saved.values, values);
    if (edits) {
      const result = await saveJobEdits(services, job.id, edits);
      if (result.kind !== 'SAVED') return false;
      saved = { values, updatedAt: result.job.updatedAt };
    }
    // The engineer can type during either await.
    if (!hasUnsavedEdits()) await deleteJournal(settingsStorage, job.id);
    return hasUnsavedEdits() ? writeUnsavedEdits() : true;
  }

  return {
    // The database write that follows decides whether the edit is reported as saved.
    journalEdits: () => void writeJournal(settingsStorage, job.id, getFormValues()).catch(noop),

    saveEdits: limitAsync(() => writeUnsavedEdits().catch(() => false), 1),

    discardEdits: () => void deleteJournal(settingsStorage, job.id).catch(noop),

    acceptStoredJob: (storedJob) => {
      if (storedJob.updatedAt <= saved.updatedAt || hasUnsavedEdits()) return false;
      saved = { values: copyJobFormValues(storedJob), updatedAt: storedJob.updatedAt };
      return true;
    },
  };
}
