import { deleteDocument, detachDocument } from '@/utils/documents/delete-documents';
import { cancelDownloads, enqueueDownloads } from '@/utils/documents/download-repository';
import type { LibraryDocument } from '@/utils/documents/library-document';
import { useDocumentMutation } from './use-document-mutation';

export function useEnqueueDownloads(): (documents: LibraryDocument[]) => void {
  return useDocumentMutation(
    ({ database }, documents: LibraryDocument[]) => enqueueDownloads(database, documents),
    "Couldn't start the download – check the phone's free storage",
  ).mutate;
}

export function useCancelDownloads(): (documents: LibraryDocument[]) => void {
  return useDocumentMutation(
    ({ database }, documents: LibraryDocument[]) => cancelDownloads(database, documents),
    "Couldn't cancel the download – try again",
  ).mutate;
}

export function useDeleteDocument(): (document: LibraryDocument) => void {
  return useDocumentMutation(deleteDocument, "Couldn't delete that – try again").mutate;
}

export function useDetachDocument(): (document: LibraryDocument) => void {
  return useDocumentMutation(detachDocument, "Couldn't remove that PDF – try again").mutate;
}
