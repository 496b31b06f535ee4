import { deleteAllDocuments } from '@/utils/documents/delete-documents';
import { useDocumentMutation } from './use-document-mutation';

/** The returned function stops the downloads and removes every downloaded and added PDF. Its caller shows a failure. */
export function useDeleteAllDocuments(): () => Promise<void> {
  return useDocumentMutation<void>(deleteAllDocuments, null).mutateAsync;
}
