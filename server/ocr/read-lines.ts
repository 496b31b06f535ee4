import { mean, orderBy, sumBy } from 'es-toolkit';
import type { TextLine } from '@/utils/badge/text-line';
import type { GrayscaleImage } from './grayscale-image';
import { recognizeText, type RecognitionModel, type RecognizedLine } from './recognize-text';
import { getCorners, type Rectangle } from './rectangle';

const MAX_BOX_COUNT = 150;
const WIDTH_SCALE = 1;
const ORIENTATION_SAMPLE_COUNT = 3;
const MIN_LINE_PROBABILITY = 0.5;

export async function readLines(
  model: RecognitionModel,
  image: GrayscaleImage,
  boxes: Rectangle[],
): Promise<TextLine[]> {
  const sortedBoxes = orderBy(boxes, [(box) => box.width / box.height], ['desc']).slice(0, MAX_BOX_COUNT);
  const sampleBoxes = sortedBoxes.splice(Math.floor(sortedBoxes.length / 3), ORIENTATION_SAMPLE_COUNT);
  const sampleLines = await recognizeText(model, image, sampleBoxes, WIDTH_SCALE);
  const flippedLines = await recognizeText(model, image, sampleBoxes.map(flipBox), WIDTH_SCALE);
  const isUpsideDown = scoreLegibility(flippedLines) > scoreLegibility(sampleLines);
  const otherLines = await recognizeText(
    model,
    image,
    isUpsideDown ? sortedBoxes.map(flipBox) : sortedBoxes,
    WIDTH_SCALE,
  );
  return [...(isUpsideDown ? flippedLines : sampleLines), ...otherLines]
    .filter((line) => mean(line.probabilities) >= MIN_LINE_PROBABILITY)
    .map(({ text, box }) => ({ text, corners: getCorners(box) }));
}

function flipBox(box: Rectangle): Rectangle {
  return { ...box, angleRad: box.angleRad + Math.PI };
}

function scoreLegibility(lines: RecognizedLine[]): number {
  return sumBy(
    lines.flatMap((line) => line.probabilities),
    (probability) => probability ** 4,
  );
}
