import type { GrayscaleImage } from './grayscale-image';

/** About one line height in the input of either model. */
const WINDOW_RADIUS_PX = 24;
/** In grey levels. It keeps the noise of a blank area from being amplified into texture. */
const MIN_DEVIATION = 3;
/** This many standard deviations from the local mean become black or white. */
const FULL_SCALE_DEVIATIONS = 2.5;
/** The windows of neighbouring rows hardly differ. */
const ROWS_PER_MEASUREMENT = 4;

/**
 * Returns each pixel from -1 to 1, relative to the mean and standard deviation of the window around it. Print under
 * glare, shadow or dirt then has the same contrast as the rest.
 */
export function normalizeContrast({ pixels, width, height }: GrayscaleImage): Float32Array {
  const values = new Float32Array(pixels.length);
  const columnSums = new Int32Array(width);
  const columnSquareSums = new Int32Array(width);
  const means = new Float32Array(width);
  const gains = new Float32Array(width);

  function addRow(row: number, sign: 1 | -1): void {
    if (row < 0 || row >= height) return;
    for (let column = 0; column < width; column++) {
      const level = pixels[row * width + column]!;
      columnSums[column]! += sign * level;
      columnSquareSums[column]! += sign * level * level;
    }
  }

  function measureWindows(row: number): void {
    const windowHeight = getWindowLength(row, height);
    let sum = 0;
    let squareSum = 0;
    for (let column = -WINDOW_RADIUS_PX; column < width; column++) {
      if (column + WINDOW_RADIUS_PX < width) {
        sum += columnSums[column + WINDOW_RADIUS_PX]!;
        squareSum += columnSquareSums[column + WINDOW_RADIUS_PX]!;
      }
      if (column > WINDOW_RADIUS_PX) {
        sum -= columnSums[column - WINDOW_RADIUS_PX - 1]!;
        squareSum -= columnSquareSums[column - WINDOW_RADIUS_PX - 1]!;
      }
      if (column < 0) continue;
      const pixelCount = windowHeight * getWindowLength(column, width);
      const mean = sum / pixelCount;
      const deviation = Math.sqrt(squareSum / pixelCount - mean * mean + MIN_DEVIATION * MIN_DEVIATION);
      means[column] = mean;
      gains[column] = 1 / (FULL_SCALE_DEVIATIONS * deviation);
    }
  }

  for (let row = -WINDOW_RADIUS_PX; row < height; row++) {
    addRow(row + WINDOW_RADIUS_PX, 1);
    addRow(row - WINDOW_RADIUS_PX - 1, -1);
    if (row < 0) continue;
    if (row % ROWS_PER_MEASUREMENT === 0) measureWindows(row);
    for (let column = 0; column < width; column++) {
      const value = (pixels[row * width + column]! - means[column]!) * gains[column]!;
      values[row * width + column] = value < -1 ? -1 : value > 1 ? 1 : value;
    }
  }
  return values;
}

function getWindowLength(center: number, imageLength: number): number {
  return Math.min(imageLength - 1, center + WINDOW_RADIUS_PX) - Math.max(0, center - WINDOW_RADIUS_PX) + 1;
}
