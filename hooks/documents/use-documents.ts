import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { DOCUMENTS_KEY } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import type { BoilerModel } from '@/utils/catalogue/boiler-model';
import { listAttachablePdfs } from '@/utils/documents/added-pdfs';
import { getDownloadsOverview, type DownloadsOverview } from '@/utils/documents/downloads-overview';
import type { LibraryDocument } from '@/utils/documents/library-document';
import { findDocument, listModelDocuments } from '@/utils/documents/library-repository';
import { markMissingFiles } from '@/utils/documents/recover-documents';

const LIST_KEY = [DOCUMENTS_KEY, 'list'];

export function useModelDocuments(boilerModelId: string): UseQueryResult<LibraryDocument[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...LIST_KEY, 'model', boilerModelId],
    queryFn: () => listModelDocuments(database, boilerModelId),
  });
}

export function useAttachablePdfs({ id, manufacturer }: BoilerModel): UseQueryResult<LibraryDocument[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: [...LIST_KEY, 'attachable', id, manufacturer],
    queryFn: () => listAttachablePdfs(database, { id, manufacturer }),
  });
}

export function useDownloadsOverview(): UseQueryResult<DownloadsOverview> {
  const { database } = useServices();
  return useQuery({ queryKey: [...LIST_KEY, 'overview'], queryFn: () => getDownloadsOverview(database) });
}

/** A document to read, after checking that its file is still there. Null for an unknown id. */
export function useDocument(id: string | undefined): UseQueryResult<LibraryDocument | null> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [DOCUMENTS_KEY, 'detail', id],
    queryFn: async () => {
      if (await markMissingFiles(services)) void queryClient.invalidateQueries({ queryKey: LIST_KEY });
      return id === undefined ? null : findDocument(services.database, id);
    },
    // The viewer opens at the first lastPage that it receives, which must not come from the cache.
    gcTime: 0,
  });
}

/** Null until known. It is read again when the engineer returns from freeing space in another app. */
export function useFreeBytes(): number | null {
  const { fileStore } = useServices();
  const freeBytesQuery = useQuery({
    queryKey: [DOCUMENTS_KEY, 'freeBytes'],
    queryFn: () => fileStore.getFreeBytes(),
    refetchOnWindowFocus: true,
  });
  return freeBytesQuery.data ?? null;
}
