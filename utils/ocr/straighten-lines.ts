import { maxBy, partition, sortBy, sumBy } from 'es-toolkit';
import type { Point, TextLine } from './text-line';

/** Text on the badge as if photographed upright and square on. */
export interface TextBox {
  text: string;
  left: number;
  right: number;
  centerY: number;
  height: number;
}

interface TiltedBox extends Point {
  text: string;
  width: number;
  height: number;
  angleRad: number;
}

/** Perspective tilts a badge's lines by less than this against each other. */
const MAX_TILT_RAD = Math.PI / 7;
const NOMINAL_LINE_HEIGHT = 20;
/** Keeps text without a usable position from being paired with text that has one. */
const UNPLACED_TEXT_OFFSET = 10_000;

/** Lines without a box, and lines printed across the others, go below the rest with a row each. */
export function straightenLines(lines: TextLine[]): TextBox[] {
  const measuredBoxes = lines.map(measureLine);
  const boxlessLines = lines.filter((_, index) => measuredBoxes[index] === null);
  const boxes = sortBy(
    measuredBoxes.filter((box) => box !== null),
    ['y', 'x'],
  );
  const referenceBox = maxBy(boxes, ({ angleRad }) =>
    sumBy(boxes, (box) => (isParallel(box, angleRad) ? box.width : 0)),
  );
  const textAngleRad = referenceBox?.angleRad ?? 0;
  const [parallelBoxes, crossingBoxes] = partition(boxes, (box) => isParallel(box, textAngleRad));
  const positionedBoxes = removePerspective(rotateUpright(parallelBoxes));

  const unpositionedTop = Math.max(0, ...positionedBoxes.map((box) => box.centerY)) + UNPLACED_TEXT_OFFSET;
  const unpositionedBoxes = [...crossingBoxes, ...boxlessLines].map(({ text }, index) => ({
    text,
    left: 0,
    right: (text.length * NOMINAL_LINE_HEIGHT) / 2,
    centerY: unpositionedTop + index * NOMINAL_LINE_HEIGHT,
    height: NOMINAL_LINE_HEIGHT,
  }));
  return [...positionedBoxes, ...unpositionedBoxes];
}

function measureLine({ text, corners }: TextLine): TiltedBox | null {
  if (!corners) return null;
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const box = {
    text,
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
    width: Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y),
    height: Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y),
    angleRad: Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x),
  };
  return box.width > 0 && box.height > 0 ? box : null;
}

function isParallel(box: TiltedBox, angleRad: number): boolean {
  return Math.cos(box.angleRad - angleRad) > Math.cos(MAX_TILT_RAD);
}

/** The angle of a long, thin box is far more exact than that of a short one. */
function getWeightedMean(boxes: TiltedBox[], getValue: (box: TiltedBox) => number): number {
  const getWeight = (box: TiltedBox): number => (box.width / box.height) ** 2;
  return sumBy(boxes, (box) => getWeight(box) * getValue(box)) / sumBy(boxes, getWeight);
}

/** Also moves the origin to the centre of the text. */
function rotateUpright(boxes: TiltedBox[]): TiltedBox[] {
  const originX = getWeightedMean(boxes, (box) => box.x);
  const originY = getWeightedMean(boxes, (box) => box.y);
  const angleRad = Math.atan2(
    getWeightedMean(boxes, (box) => Math.sin(box.angleRad)),
    getWeightedMean(boxes, (box) => Math.cos(box.angleRad)),
  );
  return boxes.map((box) => ({
    ...box,
    x: (box.x - originX) * Math.cos(angleRad) + (box.y - originY) * Math.sin(angleRad),
    y: (box.y - originY) * Math.cos(angleRad) - (box.x - originX) * Math.sin(angleRad),
    angleRad: box.angleRad - angleRad,
  }));
}

/** Seen from one side, rows fan out: their slope is proportional to y. A least-squares fit finds the factor. */
function removePerspective(boxes: TiltedBox[]): TextBox[] {
  // The height term damps the fit when all the text lies in one or two rows.
  const varianceY = getWeightedMean(boxes, (box) => box.y ** 2 + box.height ** 2);
  const slopePerY = getWeightedMean(boxes, (box) => box.y * Math.tan(box.angleRad)) / varianceY;
  return boxes.map(({ text, x, y, width, height }) => {
    const scale = Math.max(0.5, 1 + slopePerY * x);
    return { text, left: x - width / 2, right: x + width / 2, centerY: y / scale, height: height / scale };
  });
}
