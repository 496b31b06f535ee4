import { useCallback, useRef, useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { MessageState } from '@/components/ui/message-state';
import { Screen } from '@/components/ui/screen';
import { useShareDocument } from '@/hooks/documents/use-open-externally';
import { usePdfPosition } from '@/hooks/documents/use-pdf-position';
import { useServices } from '@/hooks/use-services';
import { getLocalPath } from '@/utils/documents/document-storage';
import type { StoredDocument } from '@/utils/documents/library-document';
import type { PdfViewHandle } from '@/utils/documents/pdf-view-props';
import { GoToPageForm } from './go-to-page-form';
import { PdfControls } from './pdf-controls';
import { PdfTitleBar } from './pdf-title-bar';

export function PdfReaderScreen({ document }: { document: StoredDocument }): ReactElement {
  const { PdfView, fileStore } = useServices();
  const viewRef = useRef<PdfViewHandle>(null);
  const position = usePdfPosition(document, viewRef);
  const shareDocument = useShareDocument();
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [isEnteringPage, setIsEnteringPage] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);

  if (hasFailed) {
    return (
      <Screen
        title="Manual"
        footer={
          <Button variant="main" icon="export-variant" label="Open in…" onPress={() => shareDocument(document)} />
        }
      >
        <MessageState
          icon="file-alert-outline"
          title="Couldn't show this PDF"
          detail="It may be damaged or need a password. Try opening it in another app."
        />
      </Screen>
    );
  }

  return (
    <Screen title="Manual" isScrollable={false}>
      <PdfTitleBar document={document} />
      <PdfView
        ref={viewRef}
        uri={fileStore.getUri(getLocalPath(document))}
        initialPage={document.lastPage}
        onLoad={setPageCount}
        onPageChange={position.recordPage}
        onScaleChange={position.recordScale}
        onError={handleError}
      />
      {/* Not the Screen's footer, which would rise with the keyboard and cover the page number field. */}
      <PdfControls
        position={position}
        pageCount={pageCount}
        onEnterPage={() => setIsEnteringPage(true)}
        onShare={() => shareDocument(document)}
      />
      {isEnteringPage && pageCount !== null && (
        <GoToPageForm pageCount={pageCount} onSubmit={position.goToPage} onClose={() => setIsEnteringPage(false)} />
      )}
    </Screen>
  );
}
