import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '@/utils/documents/pdf-view-props';

export function PdfView({ uri }: PdfViewProps): ReactElement {
  return <Pdf source={{ uri }} style={{ flex: 1 }} />;
}
