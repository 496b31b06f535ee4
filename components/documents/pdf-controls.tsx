import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { layoutStyles } from '@/components/ui/layout-styles';
import { SPACING } from '@/components/ui/theme';
import type { PdfPosition } from '@/hooks/documents/use-pdf-position';
import { MAX_PDF_SCALE } from '@/utils/documents/pdf-view-props';

const SCALE_STEP = 0.5;

interface PdfControlsProps {
  position: PdfPosition;
  /** Null until the PDF has loaded. */
  pageCount: number | null;
  onEnterPage: () => void;
  onShare: () => void;
}

export function PdfControls({ position, pageCount, onEnterPage, onShare }: PdfControlsProps): ReactElement {
  const { page, scale, goToPage, zoomToScale } = position;
  const isLoading = pageCount === null;
  const pageLabel = isLoading ? 'Opening…' : `${page} of ${pageCount}`;

  return (
    <View style={styles.controls}>
      <View style={layoutStyles.row}>
        <IconButton
          icon="magnify-minus-outline"
          label="Zoom out"
          isDisabled={scale <= 1}
          onPress={() => zoomToScale(scale - SCALE_STEP)}
        />
        <Button icon="export-variant" label="Open in…" style={layoutStyles.fill} onPress={onShare} />
        <IconButton
          icon="magnify-plus-outline"
          label="Zoom in"
          isDisabled={isLoading || scale >= MAX_PDF_SCALE}
          onPress={() => zoomToScale(scale + SCALE_STEP)}
        />
      </View>
      <View style={layoutStyles.row}>
        <IconButton
          icon="chevron-left"
          label="Previous page"
          tone="primary"
          isRepeatable
          isDisabled={isLoading || page <= 1}
          onPress={() => goToPage(page - 1)}
        />
        <Button
          icon="dialpad"
          label={pageLabel}
          aria-label={`Go to page: ${pageLabel}`}
          isDisabled={isLoading}
          style={layoutStyles.fill}
          onPress={onEnterPage}
        />
        <IconButton
          icon="chevron-right"
          label="Next page"
          tone="primary"
          isRepeatable
          isDisabled={isLoading || page >= pageCount}
          onPress={() => goToPage(page + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.small, paddingHorizontal: SPACING.medium, paddingVertical: SPACING.small },
});
