import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { DOCUMENTS_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import type { Services } from '@/utils/services';
import { useProcessDownloads } from './use-download-queue';

/** A change to the documents, after which the screens refresh and the download queue catches up. */
export function useDocumentMutation<Variables = void, Result = void>(
  applyChange: (services: Services, variables: Variables) => Promise<Result>,
  errorMessage: string | null,
): UseMutationResult<Result, Error, Variables> {
  const services = useServices();
  const queryClient = useQueryClient();
  const processDownloads = useProcessDownloads();

  return useMutation({
    mutationFn: (variables) => applyChange(services, variables),
    onSuccess: () => processDownloads(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: [DOCUMENTS_KEY] }),
    meta: { errorMessage },
  });
}
