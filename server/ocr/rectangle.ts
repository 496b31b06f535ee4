import { clamp } from 'es-toolkit';
import type { Point } from '@/utils/ocr/text-line';

/** `angleRad` is the direction of the width, clockwise from the image's x axis. */
export interface Rectangle {
  center: Point;
  width: number;
  height: number;
  angleRad: number;
}

/** Converts an offset from the centre of `rectangle`, along its width and height, to image coordinates. */
export function getImagePoint({ center, angleRad }: Rectangle, offsetX: number, offsetY: number): Point {
  return {
    x: center.x + offsetX * Math.cos(angleRad) - offsetY * Math.sin(angleRad),
    y: center.y + offsetX * Math.sin(angleRad) + offsetY * Math.cos(angleRad),
  };
}

/** Clockwise from the top left. */
export function getCorners(rectangle: Rectangle): [Point, Point, Point, Point] {
  const halfWidth = rectangle.width / 2;
  const halfHeight = rectangle.height / 2;
  return [
    getImagePoint(rectangle, -halfWidth, -halfHeight),
    getImagePoint(rectangle, halfWidth, -halfHeight),
    getImagePoint(rectangle, halfWidth, halfHeight),
    getImagePoint(rectangle, -halfWidth, halfHeight),
  ];
}

/** Returns the smallest rectangle at `angleRad` that contains `points`. */
export function enclosePoints(points: Point[], angleRad: number): Rectangle {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x * cos + y * sin);
    right = Math.max(right, x * cos + y * sin);
    top = Math.min(top, y * cos - x * sin);
    bottom = Math.max(bottom, y * cos - x * sin);
  }
  const rectangle = { center: { x: 0, y: 0 }, width: right - left, height: bottom - top, angleRad };
  return { ...rectangle, center: getImagePoint(rectangle, (left + right) / 2, (top + bottom) / 2) };
}

export function padRectangle(rectangle: Rectangle, padding: number): Rectangle {
  return { ...rectangle, width: rectangle.width + 2 * padding, height: rectangle.height + 2 * padding };
}

/** The inverse of getImagePoint. */
function getOffset({ center, angleRad }: Rectangle, { x, y }: Point): Point {
  return {
    x: (x - center.x) * Math.cos(angleRad) + (y - center.y) * Math.sin(angleRad),
    y: (y - center.y) * Math.cos(angleRad) - (x - center.x) * Math.sin(angleRad),
  };
}

export function containsPoint(rectangle: Rectangle, point: Point): boolean {
  const { x, y } = getOffset(rectangle, point);
  return Math.abs(x) <= rectangle.width / 2 && Math.abs(y) <= rectangle.height / 2;
}

/** The rectangles must have the same angle. */
export function intersectRectangles(first: Rectangle, second: Rectangle): Rectangle {
  const { width, height, angleRad } = second;
  const clampedCorners = getCorners(first)
    .map((corner) => getOffset(second, corner))
    .map(({ x, y }) => getImagePoint(second, clamp(x, -width / 2, width / 2), clamp(y, -height / 2, height / 2)));
  return enclosePoints(clampedCorners, angleRad);
}
