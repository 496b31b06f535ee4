import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { QueryFallback } from '@/components/ui/query-fallback';
import { Screen } from '@/components/ui/screen';
import { useDocument } from '@/hooks/documents/use-documents';
import { isStored } from '@/utils/documents/library-document';
import { NotDownloadedScreen } from './not-downloaded-screen';
import { PdfReaderScreen } from './pdf-reader-screen';

export function ManualViewerScreen({ documentId }: { documentId: string | undefined }): ReactElement {
  const documentQuery = useDocument(documentId);
  const document = documentQuery.data;

  if (document === undefined) {
    return (
      <Screen title="Manual">
        <QueryFallback query={documentQuery} errorTitle="Couldn't load this manual" />
      </Screen>
    );
  }
  if (document === null) {
    return <NotFoundScreen title="Manual not found" detail="Any copy that is still on this phone is in Downloads." />;
  }
  if (!isStored(document)) return <NotDownloadedScreen document={document} />;
  return <PdfReaderScreen key={document.storedHash} document={document} />;
}
