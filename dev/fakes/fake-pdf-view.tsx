import type { ReactElement } from 'react';
import { Text } from 'react-native';
import type { PdfViewProps } from '@/utils/documents/pdf-view-props';

export function FakePdfView({ uri }: PdfViewProps): ReactElement {
  return <Text>{uri}</Text>;
}
