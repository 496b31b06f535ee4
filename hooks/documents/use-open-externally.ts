import { useMutation } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { useServices } from '@/hooks/use-services';
import { getLocalPath } from '@/utils/documents/document-storage';
import type { StoredDocument } from '@/utils/documents/library-document';
import { createFileName } from '@/utils/files/create-file-name';

/** The returned function offers the document to the phone's other apps, under its title. */
export function useShareDocument(): (document: StoredDocument) => void {
  const { fileStore, fileExporter } = useServices();
  return useMutation({
    mutationFn: (document: StoredDocument) =>
      fileExporter.sharePdf(fileStore.getUri(getLocalPath(document)), createFileName(document.title, '.pdf')),
    meta: { errorMessage: "Couldn't send it to another app – check the phone's free storage" },
  }).mutate;
}

export function useOpenWebPage(): (url: string) => void {
  return useMutation({
    mutationFn: (url: string) => Linking.openURL(url),
    meta: { errorMessage: "Couldn't open the browser on this phone" },
  }).mutate;
}
