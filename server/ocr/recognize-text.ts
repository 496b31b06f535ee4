import { clamp, meanBy, memoize, sortBy } from 'es-toolkit';
import type { InferenceSession } from 'onnxruntime-node';
import { countStrokes } from './count-strokes';
import { decodeCharacters, type Alphabet, type RecognizedText } from './decode-characters';
import { cropImage, type GrayscaleImage } from './grayscale-image';
import type { Rectangle } from './rectangle';
import { runModel } from './run-model';

export interface RecognitionModel {
  session: InferenceSession;
  alphabet: Alphabet;
}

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
/** A batch of this total width keeps two threads busy and still fits the processor's cache. */
const MAX_BATCH_WIDTH_PX = 1200;
/** The lines of a batch are stretched to one width, so their own widths must be alike. */
const MAX_BATCH_WIDTH_RATIO = 1.25;

/** Reads each box, in order. Lines are stretched or condensed to `pixelsPerStroke`, to which time is proportional. */
export async function recognizeText(
  { session, alphabet }: RecognitionModel,
  image: GrayscaleImage,
  boxes: Rectangle[],
  pixelsPerStroke: number,
): Promise<RecognizedLine[]> {
  const getInputWidth = memoize((box: Rectangle) => {
    const naturalWidth = (INPUT_HEIGHT_PX * box.width) / box.height;
    const textWidth = clamp(
      pixelsPerStroke * countStrokes(image, box),
      MIN_WIDTH_SCALE * naturalWidth,
      MAX_WIDTH_SCALE * naturalWidth,
    );
    return Math.min(textWidth + MARGINS_WIDTH_PX, MAX_INPUT_WIDTH_PX);
  });

  const lines: RecognizedLine[] = [];
  for (const batch of groupIntoBatches(boxes, getInputWidth)) {
    const width = Math.ceil(meanBy(batch, getInputWidth) / STEP_WIDTH_PX) * STEP_WIDTH_PX;
    const inputs = batch.map((box) => cropImage(image, box, width, INPUT_HEIGHT_PX));
    const outputs = await runModel(session, inputs);
    lines.push(...batch.map((box, index) => ({ box, ...decodeCharacters(outputs[index]!, alphabet) })));
  }
  return sortBy(lines, [(line) => boxes.indexOf(line.box)]);
}

function groupIntoBatches(boxes: Rectangle[], getInputWidth: (box: Rectangle) => number): Rectangle[][] {
  const batches: Rectangle[][] = [];
  for (const box of sortBy(boxes, [getInputWidth])) {
    const batch = batches.at(-1);
    const width = getInputWidth(box);
    const fitsBatch =
      batch !== undefined &&
      width <= MAX_BATCH_WIDTH_RATIO * getInputWidth(batch[0]!) &&
      width * (batch.length + 1) <= MAX_BATCH_WIDTH_PX;
    if (fitsBatch) batch.push(box);
    else batches.push([box]);
  }
  return batches;
}
