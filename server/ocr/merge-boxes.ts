import { sortBy } from 'es-toolkit';
import { containsPoint, enclosePoints, getImagePoint, type Rectangle } from './rectangle';

/** The fraction of a box's height, about its centre line, that a box on the same line starts in. */
const CENTER_BAND_FRACTION = 0.5;
const MAX_HEIGHT_RATIO = 1.4;

/** Joins boxes that overlap end to end. Read apart, both would report the character that they share. */
export function mergeOverlappingBoxes(boxes: Rectangle[], textAngleRad: number): Rectangle[] {
  const getPosition = ({ center }: Rectangle): number =>
    center.x * Math.cos(textAngleRad) + center.y * Math.sin(textAngleRad);
  const mergedBoxes: Rectangle[] = [];
  for (const box of sortBy(boxes, [getPosition])) {
    const index = mergedBoxes.findIndex((leftBox) => isContinuedBy(leftBox, box));
    if (index === -1) mergedBoxes.push(box);
    else mergedBoxes[index] = joinBoxes(mergedBoxes[index]!, box);
  }
  return mergedBoxes;
}

function isContinuedBy(leftBox: Rectangle, rightBox: Rectangle): boolean {
  const heightRatio = Math.max(leftBox.height / rightBox.height, rightBox.height / leftBox.height);
  const centerBand = { ...leftBox, height: CENTER_BAND_FRACTION * leftBox.height };
  return heightRatio < MAX_HEIGHT_RATIO && containsPoint(centerBand, getImagePoint(rightBox, -rightBox.width / 2, 0));
}

function joinBoxes(leftBox: Rectangle, rightBox: Rectangle): Rectangle {
  const start = getImagePoint(leftBox, -leftBox.width / 2, 0);
  const end = getImagePoint(rightBox, rightBox.width / 2, 0);
  const ends = [start, getImagePoint(leftBox, leftBox.width / 2, 0), end];
  const centerLine = enclosePoints(ends, Math.atan2(end.y - start.y, end.x - start.x));
  return { ...centerLine, height: Math.max(leftBox.height, rightBox.height) };
}
