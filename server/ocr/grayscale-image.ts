import { getCorners, type Rectangle } from './rectangle';

export interface GrayscaleImage {
  /** One byte a pixel, row by row. */
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** The share of pixels at each end of the histogram that a contrast stretch may clip. */
const CLIPPED_SHARE = 0.01;
/** Stretching a narrower range of grey levels would only amplify noise. */
const MIN_LEVEL_RANGE = 24;

export function getImageRectangle({ width, height }: GrayscaleImage): Rectangle {
  return { center: { x: width / 2, y: height / 2 }, width, height, angleRad: 0 };
}

/** Resamples `region` to an upright image of `width` by `height`. Beyond its edges, `image` repeats its last pixel. */
export function cropImage(image: GrayscaleImage, region: Rectangle, width: number, height: number): GrayscaleImage {
  // A reduction averages several samples for each pixel, so that thin strokes survive.
  const samplesPerSide = Math.max(1, Math.ceil(region.height / height / 1.6));
  const [topLeft, topRight, , bottomLeft] = getCorners(region);
  const columnCount = width * samplesPerSide;
  const rowCount = height * samplesPerSide;
  const stepX = (topRight.x - topLeft.x) / columnCount;
  const stepY = (topRight.y - topLeft.y) / columnCount;

  const sums = new Float32Array(width * height);
  for (let row = 0; row < rowCount; row++) {
    let x = topLeft.x + ((bottomLeft.x - topLeft.x) * (row + 0.5)) / rowCount + stepX / 2 - 0.5;
    let y = topLeft.y + ((bottomLeft.y - topLeft.y) * (row + 0.5)) / rowCount + stepY / 2 - 0.5;
    const rowOffset = Math.floor(row / samplesPerSide) * width;
    for (let column = 0; column < width; column++) {
      let sum = 0;
      for (let sample = 0; sample < samplesPerSide; sample++, x += stepX, y += stepY) sum += samplePixel(image, x, y);
      sums[rowOffset + column]! += sum / (samplesPerSide * samplesPerSide);
    }
  }
  return { pixels: new Uint8Array(sums), width, height };
}

function samplePixel({ pixels, width, height }: GrayscaleImage, x: number, y: number): number {
  const clampedX = x < 0 ? 0 : x > width - 1.001 ? width - 1.001 : x;
  const clampedY = y < 0 ? 0 : y > height - 1.001 ? height - 1.001 : y;
  const column = clampedX | 0;
  const row = clampedY | 0;
  const index = row * width + column;
  const upper = pixels[index]! + (pixels[index + 1]! - pixels[index]!) * (clampedX - column);
  const lower = pixels[index + width]! + (pixels[index + width + 1]! - pixels[index + width]!) * (clampedX - column);
  return upper + (lower - upper) * (clampedY - row);
}

/** Returns the pixels with their contrast stretched to the range from -1 to 1, which both models take. */
export function normalizePixels({ pixels }: GrayscaleImage): Float32Array {
  const histogram = new Uint32Array(256);
  for (let index = 0; index < pixels.length; index++) histogram[pixels[index]!]!++;
  const darkLevel = findLevel(histogram, pixels.length * CLIPPED_SHARE);
  const lightLevel = findLevel(histogram, pixels.length * (1 - CLIPPED_SHARE));
  const levelRange = Math.max(MIN_LEVEL_RANGE, lightLevel - darkLevel);
  const valueByLevel = Float32Array.from(histogram, (_, level) =>
    Math.max(-1, Math.min(1, (2 * level - darkLevel - lightLevel) / levelRange)),
  );

  const values = new Float32Array(pixels.length);
  for (let index = 0; index < pixels.length; index++) values[index] = valueByLevel[pixels[index]!]!;
  return values;
}

function findLevel(histogram: Uint32Array, darkerPixelCount: number): number {
  let pixelCount = 0;
  return histogram.findIndex((count) => (pixelCount += count) > darkerPixelCount);
}
