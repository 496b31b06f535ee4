import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useInvalidateJobs } from '@/hooks/jobs/use-jobs';
import { useSettings, useUpdateSettings } from '@/hooks/settings/use-settings';
import { useServices } from '@/hooks/use-services';
import { getBackupFileName } from '@/utils/backup/backup-file';
import { createBackup, restoreBackup, type RestoreResult } from '@/utils/backup/backup-repository';
import { mergeSettings } from '@/utils/backup/merge-settings';

/** Its result is the backup's `createdAt`. */
export function useShareBackup(): UseMutationResult<string, Error, void> {
  const { database, fileExporter, clock } = useServices();
  const settings = useSettings();
  return useMutation({
    mutationFn: async () => {
      const backup = await createBackup(database, settings, clock.getNowMs());
      await fileExporter.shareJson(JSON.stringify(backup), getBackupFileName(backup));
      return backup.createdAt;
    },
    meta: { errorMessage: "Couldn't make the backup – check the phone's free storage and try again" },
  });
}

/** Opens the document picker, then restores the chosen file. Its result is null when the engineer cancels. */
export function useRestoreBackup(): UseMutationResult<RestoreResult | null, Error, void> {
  const { database, filePicker } = useServices();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const invalidateJobs = useInvalidateJobs();
  return useMutation({
    mutationFn: async () => {
      // Android greys out a JSON file that the app which saved it gave another MIME type.
      const file = await filePicker.pickFile('*/*');
      return file && restoreBackup(database, file).finally(file.deleteCopy);
    },
    onSuccess: (result) => {
      if (result?.kind !== 'RESTORED') return;
      updateSettings(mergeSettings(settings, result.settings));
      invalidateJobs();
    },
    meta: { errorMessage: null },
  });
}
