import { useEffect, type ReactElement } from 'react';
import { Text } from 'react-native';
import type { PdfViewProps } from '@/utils/documents/pdf-view-props';
import { usePdfViewport } from './use-pdf-viewport';

const PAGE_COUNT = 68;

/** Shows an in-memory file's content as text, with the viewport. It fails on a file that holds the word "damaged". */
export function FakePdfView({ ref, uri, initialPage, onLoad, onError }: PdfViewProps): ReactElement {
  const { page, scale } = usePdfViewport(ref, initialPage);
  const content = atob(uri.slice(uri.indexOf(',') + 1));
  useEffect(() => (content.includes('damaged') ? onError() : onLoad(PAGE_COUNT)), [content, onError, onLoad]);

  return <Text>{`${content}, page ${page}, scale ${scale}`}</Text>;
}
