import { useImperativeHandle, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { MAX_PDF_SCALE, type PdfViewProps } from '@/utils/documents/pdf-view-props';

const FIT_WIDTH_POLICY = 0;

/**
 * Any change to a native prop makes react-native-pdf reload the file, and on iOS return to the `page` prop. So the
 * props change only to zoom, with the page to stay on; page turns use the setPage command; and onPageChanged never
 * feeds `page`, which would reload in the middle of a scroll.
 */
export function PdfView({
  ref,
  uri,
  initialPage,
  onLoad,
  onPageChange,
  onScaleChange,
  onError,
}: PdfViewProps): ReactElement {
  const pdfRef = useRef<ComponentRef<typeof Pdf>>(null);
  const [viewport, setViewport] = useState({ page: initialPage, scale: 1 });
  useImperativeHandle(ref, () => ({ setPage: (page) => pdfRef.current?.setPage(page), setViewport }), []);

  return (
    <Pdf
      ref={pdfRef}
      source={{ uri }}
      page={viewport.page}
      scale={viewport.scale}
      maxScale={MAX_PDF_SCALE}
      fitPolicy={FIT_WIDTH_POLICY}
      style={styles.pdf}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(page) => onPageChange(page)}
      onScaleChanged={onScaleChange}
      onError={onError}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1 },
});
