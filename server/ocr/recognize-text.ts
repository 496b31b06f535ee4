import { clamp, orderBy, sortBy } from 'es-toolkit';
import { countStrokes } from './count-strokes';
import type { RecognizedText } from './decode-characters';
import { cropImage, type GrayscaleImage } from './grayscale-image';
import type { Rectangle } from './rectangle';

/** Concurrent calls run in parallel. */
export type LineRecognizer = (lineImage: GrayscaleImage) => Promise<RecognizedText>;

export interface RecognizedLine extends RecognizedText {
  box: Rectangle;
}

const INPUT_HEIGHT_PX = 48;
/** The model gives one output step for this much input width. */
const STEP_WIDTH_PX = 8;
const MARGINS_WIDTH_PX = 16;
const MIN_WIDTH_SCALE = 0.4;
const MAX_WIDTH_SCALE = 1.8;
const MAX_INPUT_WIDTH_PX = 1600;

/** Reads each box, in order. Lines are stretched or condensed to `pixelsPerStroke`, to which time is proportional. */
export async function recognizeText(
  recognizeLine: LineRecognizer,
  image: GrayscaleImage,
  boxes: Rectangle[],
  pixelsPerStroke: number,
): Promise<RecognizedLine[]> {
  // The longest go first, so that the threads finish together.
  const lines = await Promise.all(
    orderBy(boxes, [(box) => box.width / box.height], ['desc']).map(async (box) => {
      const lineImage = cropImage(image, box, getInputWidth(image, box, pixelsPerStroke), INPUT_HEIGHT_PX);
      return { box, ...(await recognizeLine(lineImage)) };
    }),
  );
  return sortBy(lines, [(line) => boxes.indexOf(line.box)]);
}

function getInputWidth(image: GrayscaleImage, box: Rectangle, pixelsPerStroke: number): number {
  const naturalWidth = (INPUT_HEIGHT_PX * box.width) / box.height;
  const textWidth = clamp(
    pixelsPerStroke * countStrokes(image, box),
    MIN_WIDTH_SCALE * naturalWidth,
    MAX_WIDTH_SCALE * naturalWidth,
  );
  return Math.ceil(Math.min(textWidth + MARGINS_WIDTH_PX, MAX_INPUT_WIDTH_PX) / STEP_WIDTH_PX) * STEP_WIDTH_PX;
}
