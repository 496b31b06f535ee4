import { cropImage, type GrayscaleImage } from './grayscale-image';
import { normalizeContrast } from './normalize-contrast';
import type { Rectangle } from './rectangle';

const ROW_COUNT = 6;
/** The band about the centre line that every character crosses. */
const BAND_HEIGHT_FRACTION = 0.35;
const COLUMNS_PER_LINE_HEIGHT = 24;
const MAX_COLUMN_COUNT = 1600;
/** A smaller swing of normalised brightness is noise. */
const MIN_SWING = 0.15;

/** Returns the mean number of strokes that a path along the text in `box` crosses, a measure of its character count. */
export function countStrokes(image: GrayscaleImage, box: Rectangle): number {
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.ceil((COLUMNS_PER_LINE_HEIGHT * box.width) / box.height));
  const band = cropImage(image, { ...box, height: BAND_HEIGHT_FRACTION * box.height }, columnCount, ROW_COUNT);

  let edgeCount = 0;
  let direction = 1;
  let extreme = 0;
  for (const value of normalizeContrast(band)) {
    const change = (value - extreme) * direction;
    if (change < -MIN_SWING) {
      edgeCount++;
      direction = -direction;
    }
    if (change > 0 || change < -MIN_SWING) extreme = value;
  }
  return edgeCount / 2 / ROW_COUNT;
}
