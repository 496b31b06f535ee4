import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useServices } from '@/hooks/use-services';
import type { FullJob } from '@/utils/jobs/job';
import { createJobAutosaver } from '@/utils/jobs/job-autosaver';
import { copyJobFormValues, type JobFormValues } from '@/utils/jobs/job-form';
import { useInvalidateJobs } from './use-jobs';

export interface JobForm extends Pick<UseFormReturn<JobFormValues>, 'control' | 'getValues' | 'setValue'> {
  /** True from a failed write until a later one succeeds. */
  hasSaveFailed: boolean;
  /** Resolves to whether every edit is stored. Call it to retry, and before an action that reads the stored job. */
  saveEdits: () => Promise<boolean>;
  discardEdits: () => void;
}

/** The form of an open job, which stores itself on every change. Remount it when the job's type changes. */
export function useJobForm(job: FullJob): JobForm {
  const services = useServices();
  const invalidateJobs = useInvalidateJobs();
  const { control, getValues, setValue, reset, subscribe } = useForm({ defaultValues: copyJobFormValues(job) });
  const [autosaver] = useState(() => createJobAutosaver(services, job, getValues));
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const saveEdits = useCallback(async () => {
    const isSaved = await autosaver.saveEdits();
    setHasSaveFailed(!isSaved);
    return isSaved;
  }, [autosaver]);

  useEffect(() => {
    function handleEdit(): void {
      autosaver.journalEdits();
      void saveEdits();
    }
    return subscribe({ formState: { values: true }, callback: handleEdit });
  }, [autosaver, saveEdits, subscribe]);

  useEffect(() => {
    if (autosaver.acceptStoredJob(job)) reset(copyJobFormValues(job));
  }, [autosaver, job, reset]);

  // The screens that list this job refetch when the engineer leaves, not at each keystroke.
  useFocusEffect(useCallback(() => () => void saveEdits().then(invalidateJobs), [saveEdits, invalidateJobs]));

  return { control, getValues, setValue, hasSaveFailed, saveEdits, discardEdits: autosaver.discardEdits };
}
