import { maxBy, mean, orderBy, partition, sumBy } from 'es-toolkit';
import type { TextLine } from '@/utils/ocr/text-line';
import { fitBoxesToInk } from './fit-boxes-to-ink';
import type { GrayscaleImage } from './grayscale-image';
import { recognizeText, type LineRecognizer, type RecognizedLine } from './recognize-text';
import { getCorners, padRectangle, type Rectangle } from './rectangle';

// Recognition time is proportional to the length of the text, measured in line heights.
/** About five times a typical badge. In a photo with more text, the smallest print is left unread. */
const MAX_TOTAL_LENGTH = 800;
const MAX_REREAD_LENGTH = 150;

const FIRST_READ_PIXELS_PER_STROKE = 10;
const REREAD_PIXELS_PER_STROKE = 17;
const REREAD_PADDING_FRACTION = 0.08;
const ORIENTATION_SAMPLE_COUNT = 4;
const MIN_ORIENTATION_CHARACTER_COUNT = 15;
const CLEARLY_UPRIGHT_PROBABILITY = 0.92;
/** Below this mean probability, a line is dirt, a pictogram or a barcode. */
const MIN_LINE_PROBABILITY = 0.5;
const MIN_NUMBER_CERTAINTY = 0.9;
const MIN_TEXT_CERTAINTY = 0.8;
const LONG_NUMBER = /(?:\d[ .-]?){6}/;
/** No field is read from a rating, so a rough reading of it will do. */
const RATING = /\d\.\d ?kW|Hz|\d ?bar|C\d3|80\/60/i;

export async function readLines(
  recognizeLine: LineRecognizer,
  image: GrayscaleImage,
  boxes: Rectangle[],
): Promise<TextLine[]> {
  const largestBoxes = limitLength(orderBy(boxes, ['height'], ['desc']), MAX_TOTAL_LENGTH);
  const lines = await readUpright(recognizeLine, image, fitBoxesToInk(image, largestBoxes));
  return (await rereadUncertainLines(recognizeLine, image, lines))
    .filter((line) => mean(line.probabilities) >= MIN_LINE_PROBABILITY)
    .map(({ text, box }) => ({ text, corners: getCorners(box) }));
}

/** A few boxes of medium length decide which way up all are read. */
async function readUpright(
  recognizeLine: LineRecognizer,
  image: GrayscaleImage,
  boxes: Rectangle[],
): Promise<RecognizedLine[]> {
  const readBoxes = (someBoxes: Rectangle[], rotationRad: number): Promise<RecognizedLine[]> =>
    recognizeText(
      recognizeLine,
      image,
      someBoxes.map((box) => ({ ...box, angleRad: box.angleRad + rotationRad })),
      FIRST_READ_PIXELS_PER_STROKE,
    );

  const otherBoxes = orderBy(boxes, [getLength], ['desc']);
  const sampleBoxes = otherBoxes.splice(Math.floor(boxes.length / 4), ORIENTATION_SAMPLE_COUNT);
  const sampleLines = await readBoxes(sampleBoxes, 0);
  const probabilities = sampleLines.flatMap((line) => line.probabilities);
  const isClearlyUpright =
    probabilities.length >= MIN_ORIENTATION_CHARACTER_COUNT && mean(probabilities) > CLEARLY_UPRIGHT_PROBABILITY;
  const rotatedLines = isClearlyUpright ? [] : await readBoxes(sampleBoxes, Math.PI);

  return sumBy(rotatedLines, scoreLegibility) > sumBy(sampleLines, scoreLegibility)
    ? [...rotatedLines, ...(await readBoxes(otherBoxes, Math.PI))]
    : [...sampleLines, ...(await readBoxes(otherBoxes, 0))];
}

/** The first read condenses the text for speed. Uncertain lines get a wider one: numbers first, then large print. */
async function rereadUncertainLines(
  recognizeLine: LineRecognizer,
  image: GrayscaleImage,
  lines: RecognizedLine[],
): Promise<RecognizedLine[]> {
  const [certainLines, unorderedLines] = partition(lines, (line) => !needsReread(line));
  const uncertainLines = orderBy(
    unorderedLines,
    [(line) => Number(LONG_NUMBER.test(line.text)), (line) => line.box.height],
    ['desc', 'desc'],
  );
  const boxes = uncertainLines.map(({ box }) => padRectangle(box, REREAD_PADDING_FRACTION * box.height));
  const rereadLines = await recognizeText(
    recognizeLine,
    image,
    limitLength(boxes, MAX_REREAD_LENGTH),
    REREAD_PIXELS_PER_STROKE,
  );
  const bestLines = uncertainLines.map((line, index) => ({
    ...maxBy([line, rereadLines[index] ?? line], scoreLegibility),
    box: line.box,
  }));
  return [...certainLines, ...bestLines];
}

function needsReread({ text, certainty }: RecognizedLine): boolean {
  if (LONG_NUMBER.test(text)) return certainty < MIN_NUMBER_CERTAINTY;
  return certainty < MIN_TEXT_CERTAINTY && !RATING.test(text);
}

function getLength(box: Rectangle): number {
  return Math.max(1, box.width / box.height);
}

function limitLength(boxes: Rectangle[], maxLength: number): Rectangle[] {
  let totalLength = 0;
  for (const [index, box] of boxes.entries()) {
    totalLength += getLength(box);
    if (totalLength > maxLength) return boxes.slice(0, index);
  }
  return boxes;
}

/** Roughly the number of characters that were read with confidence. */
function scoreLegibility({ probabilities }: RecognizedLine): number {
  return sumBy(probabilities, (probability) => probability ** 4);
}
