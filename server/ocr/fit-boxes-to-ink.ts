import { clamp, median, range, takeWhile } from 'es-toolkit';
import { cropImage, type GrayscaleImage } from './grayscale-image';
import { containsPoint, getImagePoint, type Rectangle } from './rectangle';

const ROW_COUNT = 24;
const MAX_COLUMN_COUNT = 400;
/** A row holds ink when its edge strength is this far from the weakest row's to the central rows'. */
const INK_THRESHOLD = 0.28;
/** The height of a fitted box, in heights of its ink. */
const HEIGHT_RATIO = 1.3;
const MIN_HEIGHT_SCALE = 0.55;
const MAX_HEIGHT_SCALE = 1.15;

/** The length of each step beyond the end of a box, in box heights. */
const PROBE_LENGTH = 0.7;
const MAX_PROBE_COUNT = 20;
/** Beyond the end of a box, text has at least this fraction of the box's own edge strength. */
const MIN_CONTINUATION_FRACTION = 0.2;
/** Unlike dirt, text is at least this many times stronger on its centre line than just above and below. */
const MIN_CENTER_DOMINANCE = 2.5;

/**
 * Corrects detected boxes from the photo's full resolution. A box can stop short where print is faint. Around small
 * print it is too tall, and the recognition model drops characters from text that fills too little of its input.
 */
export function fitBoxesToInk(image: GrayscaleImage, boxes: Rectangle[]): Rectangle[] {
  const fittedBoxes = boxes.map((box) => fitHeight(image, box));
  fittedBoxes.forEach((box, index) => {
    const leftGain = measureContinuation(image, box, -1, fittedBoxes);
    const rightGain = measureContinuation(image, box, 1, fittedBoxes);
    fittedBoxes[index] = {
      ...box,
      center: getImagePoint(box, (rightGain - leftGain) / 2, 0),
      width: box.width + leftGain + rightGain,
    };
  });
  return fittedBoxes;
}

/** Returns how far the text runs on past one end of `box`, up to the next box. */
function measureContinuation(image: GrayscaleImage, box: Rectangle, direction: number, boxes: Rectangle[]): number {
  const minStrength = MIN_CONTINUATION_FRACTION * getCenterStrength(measureRowEdges(image, box));
  const width = PROBE_LENGTH * box.height;
  const textProbeIndexes = takeWhile(range(MAX_PROBE_COUNT), (probeIndex) => {
    const center = getImagePoint(box, direction * (box.width / 2 + (probeIndex + 0.5) * width), 0);
    if (boxes.some((other) => other !== box && containsPoint({ ...other, width: other.width + width }, center)))
      return false;
    const strengths = measureRowEdges(image, { ...box, center, width });
    const marginStrength = (strengths[0]! + strengths[ROW_COUNT - 1]!) / 2;
    return getCenterStrength(strengths) > Math.max(minStrength, MIN_CENTER_DOMINANCE * marginStrength);
  });
  return textProbeIndexes.length * width;
}

function getCenterStrength(strengths: number[]): number {
  return median(strengths.slice(ROW_COUNT / 3, -ROW_COUNT / 3));
}

function fitHeight(image: GrayscaleImage, box: Rectangle): Rectangle {
  const strengths = measureRowEdges(image, box);
  const threshold = Math.min(...strengths) * (1 - INK_THRESHOLD) + getCenterStrength(strengths) * INK_THRESHOLD;
  let topRow = ROW_COUNT / 2;
  let bottomRow = ROW_COUNT / 2;
  while (topRow > 0 && strengths[topRow - 1]! > threshold) topRow--;
  while (bottomRow < ROW_COUNT && strengths[bottomRow]! > threshold) bottomRow++;
  if (topRow === bottomRow) return box;

  const offsetY = ((topRow + bottomRow - ROW_COUNT) / 2 / ROW_COUNT) * box.height;
  const heightScale = clamp((HEIGHT_RATIO * (bottomRow - topRow)) / ROW_COUNT, MIN_HEIGHT_SCALE, MAX_HEIGHT_SCALE);
  return { ...box, center: getImagePoint(box, 0, offsetY), height: box.height * heightScale };
}

/** Averages the changes along each row: characters have many, while a ruled line or a shadow has none. */
function measureRowEdges(image: GrayscaleImage, box: Rectangle): number[] {
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.ceil((ROW_COUNT * box.width) / box.height / 2));
  const { pixels } = cropImage(image, box, columnCount, ROW_COUNT);
  return range(ROW_COUNT).map((row) => {
    let strength = 0;
    for (let index = row * columnCount + 1; index < (row + 1) * columnCount; index++) {
      strength += Math.abs(pixels[index]! - pixels[index - 1]!);
    }
    return strength / columnCount;
  });
}
