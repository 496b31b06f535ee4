import type { FullJob } from './job';
import { saveJobEdits } from './job-edit-repository';
import { copyJobFormValues, getJobEdits, type JobFormValues } from './job-form';
import type { JobServices } from './open-job-repository';

interface JobAutosaver {
  /** Writes what is unsaved. Resolves to true once the database matches the form, or to false if a write fails. */
  saveEdits: () => Promise<boolean>;
  /**
   * Returns true if another screen has changed the job and the form has nothing unsaved.
   * The caller must then reset the form to `storedJob`.
   */
  acceptStoredJob: (storedJob: FullJob) => boolean;
}

/**
 * Keeps a job in the database equal to its form, with one write at a time and no delay. Keystrokes made during a
 * write go into the next one together. A failed edit still differs from the saved values, so every later save retries it.
 */
export function createJobAutosaver(
  services: JobServices,
  job: FullJob,
  getFormValues: () => JobFormValues,
): JobAutosaver {
  let saved = { values: copyJobFormValues(job), updatedAt: job.updatedAt };
  let lastSave = Promise.resolve(true);

  async function writeUnsavedEdits(): Promise<boolean> {
    const values = copyJobFormValues(getFormValues());
    const edits = getJobEdits(saved.values, values);
    if (!edits) return true;

    const result = await saveJobEdits(services, job.id, edits);
    if (result.kind !== 'SAVED') return false;
    saved = { values, updatedAt: result.job.updatedAt };
    return writeUnsavedEdits();
  }

  return {
    saveEdits: () => {
      lastSave = lastSave.then(writeUnsavedEdits).catch(() => false);
      return lastSave;
    },

    acceptStoredJob: (storedJob) => {
      if (storedJob.updatedAt <= saved.updatedAt || getJobEdits(saved.values, getFormValues())) return false;
      saved = { values: copyJobFormValues(storedJob), updatedAt: storedJob.updatedAt };
      return true;
    },
  };
}
