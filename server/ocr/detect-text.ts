import { meanBy, sumBy } from 'es-toolkit';
import type { InferenceSession } from 'onnxruntime-node';
import type { Point } from '@/utils/ocr/text-line';
import { cropImage, type GrayscaleImage } from './grayscale-image';
import { runModel } from './onnx-model';
import { enclosePoints, getImagePoint, padRectangle, type Rectangle } from './rectangle';

/** The model takes only multiples of this as width and height. */
const SIZE_STEP_PX = 32;
const MIN_TEXT_PROBABILITY = 0.3;
const MIN_BLOB_AREA_PX = 12;
/** The model marks only the core of a line. This is the factor by which PP-OCR grows a core to cover its text. */
const UNCLIP_RATIO = 1.5;
/** A blob that is less elongated than this has no reliable direction of its own. */
const MIN_ELONGATION = 2.5;

/**
 * Finds the lines of text in `region`, which the model sees at `scale` times its size. A box's angle is within a
 * quarter turn of the region's, so its text may be upside down.
 */
export async function detectText(
  session: InferenceSession,
  image: GrayscaleImage,
  region: Rectangle,
  scale: number,
): Promise<Rectangle[]> {
  const width = Math.ceil((region.width * scale) / SIZE_STEP_PX) * SIZE_STEP_PX;
  const height = Math.ceil((region.height * scale) / SIZE_STEP_PX) * SIZE_STEP_PX;
  const input = cropImage(image, { ...region, width: width / scale, height: height / scale }, width, height);
  const probabilities = await runModel(session, input);

  return findBlobs(probabilities, width)
    .filter((blob) => blob.length >= MIN_BLOB_AREA_PX)
    .map(fitTextBox)
    .map((box) => ({
      center: getImagePoint(region, (box.center.x - width / 2) / scale, (box.center.y - height / 2) / scale),
      width: box.width / scale,
      height: box.height / scale,
      angleRad: box.angleRad + region.angleRad,
    }));
}

/** Returns the pixel centres of each connected area of text. Clears `probabilities` to mark what it has visited. */
function findBlobs(probabilities: Float32Array, width: number): Point[][] {
  const blobs: Point[][] = [];
  for (let startIndex = 0; startIndex < probabilities.length; startIndex++) {
    if (!(probabilities[startIndex]! > MIN_TEXT_PROBABILITY)) continue;
    const blob: Point[] = [];
    const pendingIndexes = [startIndex];
    for (let index = pendingIndexes.pop(); index !== undefined; index = pendingIndexes.pop()) {
      if (!(probabilities[index]! > MIN_TEXT_PROBABILITY)) continue;
      probabilities[index] = 0;
      const column = index % width;
      blob.push({ x: column + 0.5, y: Math.floor(index / width) + 0.5 });
      if (column > 0) pendingIndexes.push(index - 1);
      if (column < width - 1) pendingIndexes.push(index + 1);
      if (index >= width) pendingIndexes.push(index - width);
      if (index < probabilities.length - width) pendingIndexes.push(index + width);
    }
    blobs.push(blob);
  }
  return blobs;
}

function fitTextBox(blob: Point[]): Rectangle {
  const alignedCore = padRectangle(enclosePoints(blob, getPrincipalAngle(blob)), 0.5);
  const isElongated = alignedCore.width >= MIN_ELONGATION * alignedCore.height;
  const core = isElongated ? alignedCore : padRectangle(enclosePoints(blob, 0), 0.5);
  return padRectangle(core, (UNCLIP_RATIO * core.width * core.height) / (2 * (core.width + core.height)));
}

function getPrincipalAngle(points: Point[]): number {
  const meanX = meanBy(points, ({ x }) => x);
  const meanY = meanBy(points, ({ y }) => y);
  const covariance = sumBy(points, ({ x, y }) => (x - meanX) * (y - meanY));
  const varianceDifference = sumBy(points, ({ x, y }) => (x - meanX) ** 2 - (y - meanY) ** 2);
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}
