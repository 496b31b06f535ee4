import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useDeleteAllDocuments } from '@/hooks/documents/use-delete-all-documents';
import { useGasRateForm } from '@/hooks/gas-rate/use-gas-rate-draft';
import { SCAN_RECORDS_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import { deletePersonalSettings, deleteUserRecords } from '@/utils/backup/user-data-repository';
import { BLANK_DRAFT } from '@/utils/gas-rate/gas-rate-draft';

/** Every step can be repeated, so a run that fails midway is finished by the next. */
export function useDeleteAllData(): UseMutationResult<void, Error, void> {
  const { database, settingsStorage, fileExporter, imageProcessor } = useServices();
  const queryClient = useQueryClient();
  const gasRateForm = useGasRateForm();
  const deleteAllDocuments = useDeleteAllDocuments();

  return useMutation({
    mutationFn: async () => {
      // Files go first: on a full phone, SQLite needs the space to delete rows.
      fileExporter.deleteExportedFiles();
      imageProcessor.deleteAllPhotos();
      await deleteAllDocuments();
      await deleteUserRecords(database);
      gasRateForm.reset(BLANK_DRAFT);
      await deletePersonalSettings(settingsStorage);
    },
    onSettled: () => {
      // An unconfirmed scan exists only in these caches.
      queryClient.removeQueries({ queryKey: [SCAN_RECORDS_KEY] });
      queryClient.removeQueries({ type: 'inactive' });
      queryClient.getMutationCache().clear();
      void queryClient.invalidateQueries();
    },
    meta: { errorMessage: "Couldn't delete everything – try again" },
  });
}
