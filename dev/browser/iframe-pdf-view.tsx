import type { ReactElement } from 'react';
import type { PdfViewProps } from '@/utils/documents/pdf-view-props';

export function IframePdfView({ uri }: PdfViewProps): ReactElement {
  return <iframe title="PDF" src={uri} style={{ flex: 1, border: 0 }} />;
}
