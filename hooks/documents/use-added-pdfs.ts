import type { UseMutationResult } from '@tanstack/react-query';
import { addPdf, attachPdf, type AddPdfResult } from '@/utils/documents/added-pdfs';
import type { LibraryDocument } from '@/utils/documents/library-document';
import { useDocumentMutation } from './use-document-mutation';

/** Opens the phone's file picker. The result is null when the engineer cancels it. */
export function useAddPdf(boilerModelId: string): UseMutationResult<AddPdfResult | null, Error, void> {
  return useDocumentMutation(async (services) => {
    const pickedFile = await services.filePicker.pickFile('application/pdf');
    return pickedFile && addPdf(services, { id: services.generateId(), boilerModelId, pickedFile });
  }, "Couldn't add that PDF – check the phone's free storage and try again");
}

export function useAttachPdf(boilerModelId: string): (document: LibraryDocument) => void {
  return useDocumentMutation(
    ({ database }, document: LibraryDocument) => attachPdf(database, document.id, boilerModelId),
    "Couldn't attach that PDF – check the phone's free storage and try again",
  ).mutate;
}
