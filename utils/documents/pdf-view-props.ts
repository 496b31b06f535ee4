import type { Ref } from 'react';

/** Pages count from 1. At scale 1 a page fits the view's width. */
export interface PdfViewport {
  page: number;
  scale: number;
}

export const MAX_PDF_SCALE = 4;

export interface PdfViewHandle {
  setPage: (page: number) => void;
  /** Slower than setPage: it reloads the file. */
  setViewport: (viewport: PdfViewport) => void;
}

/** The view owns its position, as a scroll view does: move it through `ref`. */
export interface PdfViewProps {
  ref: Ref<PdfViewHandle>;
  uri: string;
  initialPage: number;
  onLoad: (pageCount: number) => void;
  onPageChange: (page: number) => void;
  /** Reports a pinch or a double tap. */
  onScaleChange: (scale: number) => void;
  onError: () => void;
}
