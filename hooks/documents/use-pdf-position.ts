import { useMutation } from '@tanstack/react-query';
import { clamp } from 'es-toolkit';
import { useState, type RefObject } from 'react';
import { useServices } from '@/hooks/use-services';
import type { StoredDocument } from '@/utils/documents/library-document';
import { saveLastPage } from '@/utils/documents/library-repository';
import { MAX_PDF_SCALE, type PdfViewHandle, type PdfViewport } from '@/utils/documents/pdf-view-props';

export interface PdfPosition extends PdfViewport {
  /** Records a page that the view has scrolled to. */
  recordPage: (page: number) => void;
  recordScale: (scale: number) => void;
  goToPage: (page: number) => void;
  zoomToScale: (scale: number) => void;
}

/** Follows and moves a PDF view, and saves each page as the document's last page. */
export function usePdfPosition(document: StoredDocument, viewRef: RefObject<PdfViewHandle | null>): PdfPosition {
  const { database } = useServices();
  const [page, setPage] = useState(document.lastPage);
  const [scale, setScale] = useState(1);
  const saveMutation = useMutation({
    mutationFn: (lastPage: number) => saveLastPage(database, document, lastPage),
    // On a full phone, a message at every page turn would cover the manual.
    meta: { errorMessage: null },
  });

  function recordPage(newPage: number): void {
    setPage(newPage);
    saveMutation.mutate(newPage);
  }

  return {
    page,
    scale,
    recordPage,
    recordScale: setScale,
    goToPage: (newPage) => {
      recordPage(newPage);
      viewRef.current?.setPage(newPage);
    },
    zoomToScale: (requestedScale) => {
      const newScale = clamp(requestedScale, 1, MAX_PDF_SCALE);
      setScale(newScale);
      viewRef.current?.setViewport({ page, scale: newScale });
    },
  };
}
