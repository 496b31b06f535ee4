import { PDFDocument } from 'pdf-lib/dist/pdf-lib.min.js';
import { useEffect, useState, type ReactElement } from 'react';
import { usePdfViewport } from '@/dev/fakes/use-pdf-viewport';
import type { PdfViewProps } from '@/utils/documents/pdf-view-props';

async function loadPdf(uri: string): Promise<{ objectUrl: string; pageCount: number }> {
  const blob = await (await fetch(uri)).blob();
  const pdf = await PDFDocument.load(await blob.arrayBuffer(), { ignoreEncryption: true });
  return { objectUrl: URL.createObjectURL(blob), pageCount: pdf.getPageCount() };
}

/** The browser's own PDF viewer. It reads its position only on loading, and does not report scrolling. */
export function IframePdfView({ ref, uri, initialPage, onLoad, onError }: PdfViewProps): ReactElement {
  const { page, scale } = usePdfViewport(ref, initialPage);
  const [objectUrl, setObjectUrl] = useState<string | null>(null);

  useEffect(() => {
    loadPdf(uri).then((pdf) => {
      setObjectUrl(pdf.objectUrl);
      onLoad(pdf.pageCount);
    }, onError);
  }, [uri, onLoad, onError]);

  return (
    <div style={{ flex: 1, display: 'flex', overflow: 'auto hidden' }}>
      {objectUrl !== null && (
        <iframe
          key={`${page} ${scale}`}
          title="PDF"
          src={`${objectUrl}#page=${page}&view=FitH&toolbar=0`}
          style={{ flex: `0 0 ${scale * 100}%`, border: 0 }}
        />
      )}
    </div>
  );
}
