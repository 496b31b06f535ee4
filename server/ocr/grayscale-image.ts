import { getCorners, type Rectangle } from './rectangle';

export interface GrayscaleImage {
  /** One byte a pixel, row by row. */
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** Bilinear sampling loses thin strokes in a greater reduction, so that starts from a half-size copy. */
const MAX_DIRECT_REDUCTION = 1.9;

const halfSizeCopies = new WeakMap<GrayscaleImage, GrayscaleImage>();

export function getImageRectangle({ width, height }: GrayscaleImage): Rectangle {
  return { center: { x: width / 2, y: height / 2 }, width, height, angleRad: 0 };
}

/** Resamples `region` to an upright image of `width` by `height`. Beyond its edges, `image` repeats its last pixel. */
export function cropImage(image: GrayscaleImage, region: Rectangle, width: number, height: number): GrayscaleImage {
  if (region.height / height > MAX_DIRECT_REDUCTION) {
    const center = { x: region.center.x / 2, y: region.center.y / 2 };
    const halfRegion = { ...region, center, width: region.width / 2, height: region.height / 2 };
    return cropImage(halfSizeCopies.get(image) ?? createHalfSizeCopy(image), halfRegion, width, height);
  }

  const [topLeft, topRight, , bottomLeft] = getCorners(region);
  const stepX = (topRight.x - topLeft.x) / width;
  const stepY = (topRight.y - topLeft.y) / width;
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const startX = topLeft.x + ((bottomLeft.x - topLeft.x) * (row + 0.5)) / height + stepX / 2 - 0.5;
    const startY = topLeft.y + ((bottomLeft.y - topLeft.y) * (row + 0.5)) / height + stepY / 2 - 0.5;
    for (let column = 0; column < width; column++) {
      pixels[row * width + column] = samplePixel(image, startX + column * stepX, startY + column * stepY);
    }
  }
  return { pixels, width, height };
}

function createHalfSizeCopy(image: GrayscaleImage): GrayscaleImage {
  const { pixels: source, width: sourceWidth } = image;
  const width = Math.floor(sourceWidth / 2);
  const height = Math.floor(image.height / 2);
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const upper = 2 * (row * sourceWidth + column);
      const lower = upper + sourceWidth;
      pixels[row * width + column] = (source[upper]! + source[upper + 1]! + source[lower]! + source[lower + 1]!) / 4;
    }
  }
  const copy = { pixels, width, height };
  halfSizeCopies.set(image, copy);
  return copy;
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
