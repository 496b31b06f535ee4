import { medianBy, sumBy } from 'es-toolkit';
import type { InferenceSession } from 'onnxruntime-node';
import { detectText } from './detect-text';
import { getImageRectangle, type GrayscaleImage } from './grayscale-image';
import { enclosePoints, getCorners, padRectangle, type Rectangle } from './rectangle';

export interface TextLocation {
  /** The part of the photo that holds text, at the text's angle or opposite to it. */
  region: Rectangle;
  boxes: Rectangle[];
}

const OVERVIEW_SIDE_PX = 512;
const DETAIL_LINE_HEIGHT_PX = 18;
const MAX_DETAIL_AREA_PX = 960 * 720;
/** In line heights. It takes in small print that the overview missed. */
const REGION_MARGIN = 2;
const MIN_OVERVIEW_BOX_COUNT = 4;

/**
 * Detects twice: on a small overview, to find where the badge is and how its text lies, and then on the badge alone,
 * levelled and at the size that suits its print.
 */
export async function locateText(session: InferenceSession, image: GrayscaleImage): Promise<TextLocation> {
  const wholeImage = getImageRectangle(image);
  const overviewScale = OVERVIEW_SIDE_PX / Math.max(image.width, image.height);
  const overviewBoxes = await detectText(session, image, wholeImage, overviewScale);
  if (overviewBoxes.length < MIN_OVERVIEW_BOX_COUNT) {
    return { region: wholeImage, boxes: await detectText(session, image, wholeImage, getMaxScale(wholeImage)) };
  }

  const lineHeight = medianBy(overviewBoxes, (box) => Math.min(box.width, box.height));
  const textArea = enclosePoints(overviewBoxes.flatMap(getCorners), getTextAngle(overviewBoxes));
  const region = padRectangle(textArea, REGION_MARGIN * lineHeight);
  const scale = Math.min(DETAIL_LINE_HEIGHT_PX / lineHeight, getMaxScale(region));
  return { region, boxes: await detectText(session, image, region, scale) };
}

function getMaxScale({ width, height }: Rectangle): number {
  return Math.min(2, Math.sqrt(MAX_DETAIL_AREA_PX / (width * height)));
}

/** Doubling the angles makes opposite directions agree. Long lines count most. */
function getTextAngle(boxes: Rectangle[]): number {
  const sin = sumBy(boxes, (box) => (box.width / box.height) ** 2 * Math.sin(2 * box.angleRad));
  const cos = sumBy(boxes, (box) => (box.width / box.height) ** 2 * Math.cos(2 * box.angleRad));
  return Math.atan2(sin, cos) / 2;
}
