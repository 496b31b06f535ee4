import { useImperativeHandle, useState, type Ref } from 'react';
import type { PdfViewHandle, PdfViewport } from '@/utils/documents/pdf-view-props';

/** The position of a stand-in PDF view, which `ref` moves. */
export function usePdfViewport(ref: Ref<PdfViewHandle>, initialPage: number): PdfViewport {
  const [viewport, setViewport] = useState({ page: initialPage, scale: 1 });
  useImperativeHandle(ref, () => ({ setPage: (page) => setViewport(({ scale }) => ({ page, scale })), setViewport }));
  return viewport;
}
