import { clamp, median, sumBy } from 'es-toolkit';
import type { InferenceSession } from 'onnxruntime-node';
import { detectText } from './detect-text';
import { getImageRectangle, type GrayscaleImage } from './grayscale-image';
import { mergeOverlappingBoxes } from './merge-boxes';
import {
  containsPoint,
  enclosePoints,
  getCorners,
  intersectRectangles,
  padRectangle,
  type Rectangle,
} from './rectangle';

interface TextLocation {
  /** The part of the photo that holds text, at the text's angle or opposite to it. */
  region: Rectangle;
  boxes: Rectangle[];
}

const DETECTION_SETTINGS = {
  // The margin takes in print that the overview missed. It is a fraction of the longer side of the text area.
  quick: { overviewSidePx: 448, marginFraction: 0.07, lineHeightPx: 19 },
  thorough: { overviewSidePx: 896, marginFraction: 0.2, lineHeightPx: 26 },
};
export type DetectionEffort = keyof typeof DETECTION_SETTINGS;

const MIN_DETAIL_AREA_PX = 540 * 400;
const MAX_DETAIL_AREA_PX = 1024 * 768;
/** A long, thin text area is often only the part of a sticker that lies on one side of its barcode. */
const MIN_REGION_HEIGHT_FRACTION = 0.65;

/**
 * Detects twice: on a small overview, to find where the badge is and how its text lies, and then on the badge alone,
 * levelled and at the size that suits its small print.
 */
export async function locateText(
  session: InferenceSession,
  image: GrayscaleImage,
  effort: DetectionEffort,
): Promise<TextLocation> {
  const { overviewSidePx, marginFraction, lineHeightPx } = DETECTION_SETTINGS[effort];
  const wholeImage = getImageRectangle(image);
  const overviewBoxes = await detectText(
    session,
    image,
    wholeImage,
    overviewSidePx / Math.max(image.width, image.height),
  );
  if (overviewBoxes.length === 0) return { region: wholeImage, boxes: [] };

  const region = getTextRegion(overviewBoxes, wholeImage, marginFraction);
  const lineHeights = overviewBoxes.map((box) => Math.min(box.width, box.height));
  const medianLineHeight = median(lineHeights);
  const smallLineHeight = median(lineHeights.filter((height) => height <= medianLineHeight));
  const getScaleForArea = (areaPx: number): number => Math.sqrt(areaPx / (region.width * region.height));
  const scale = clamp(
    lineHeightPx / smallLineHeight,
    getScaleForArea(MIN_DETAIL_AREA_PX),
    getScaleForArea(MAX_DETAIL_AREA_PX),
  );
  const boxes = mergeOverlappingBoxes(await detectText(session, image, region, scale), region.angleRad);

  // A logo can be too large to be found at the size that suits the rest.
  const missedBoxes = overviewBoxes.filter(
    (box) => !boxes.some((other) => containsPoint(box, other.center) || containsPoint(other, box.center)),
  );
  return { region, boxes: [...boxes, ...missedBoxes.map((box) => alignBox(box, region.angleRad))] };
}

function getTextRegion(boxes: Rectangle[], wholeImage: Rectangle, marginFraction: number): Rectangle {
  const angleRad = getTextAngle(boxes);
  const textArea = enclosePoints(boxes.flatMap(getCorners), angleRad);
  const paddedArea = padRectangle(textArea, marginFraction * Math.max(textArea.width, textArea.height));
  const height = Math.max(paddedArea.height, MIN_REGION_HEIGHT_FRACTION * paddedArea.width);
  return intersectRectangles({ ...paddedArea, height }, enclosePoints(getCorners(wholeImage), angleRad));
}

/** Doubling the angles makes opposite directions agree. Long lines count most. */
function getTextAngle(boxes: Rectangle[]): number {
  const sin = sumBy(boxes, (box) => (box.width / box.height) ** 2 * Math.sin(2 * box.angleRad));
  const cos = sumBy(boxes, (box) => (box.width / box.height) ** 2 * Math.cos(2 * box.angleRad));
  return Math.atan2(sin, cos) / 2;
}

/** Describes the same area by the side whose direction is nearest to `angleRad`. */
function alignBox(box: Rectangle, angleRad: number): Rectangle {
  const quarterTurnCount = Math.round((angleRad - box.angleRad) / (Math.PI / 2));
  return enclosePoints(getCorners(box), box.angleRad + (quarterTurnCount * Math.PI) / 2);
}
