import type { CropRectangle, Size } from './image-processor';

/** A camera view and the framing guide at its centre, in dp. */
export interface FrameGeometry {
  view: Size;
  frame: Size;
}

const FRAME_FRACTION_OF_VIEW = 0.88;
/** Android's preview and photo may differ in shape, so the crop keeps a margin around the frame. */
const CROP_MARGIN_FACTOR = 1.15;

export function getFrameGeometry(view: Size, frameAspectRatio: number): FrameGeometry {
  const width = FRAME_FRACTION_OF_VIEW * Math.min(view.width, view.height * frameAspectRatio);
  return { view, frame: { width, height: width / frameAspectRatio } };
}

function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

/** The frame's size in `photo`. The preview fills its view and hides the overflow. */
function getFrameSizePx({ view, frame }: FrameGeometry, photo: Size): Size {
  if (isLandscape(photo) === isLandscape(view)) {
    const dpPerPixel = Math.max(view.width / photo.width, view.height / photo.height);
    return { width: frame.width / dpPerPixel, height: frame.height / dpPerPixel };
  }
  // The photo follows the phone's tilt although the screen is locked upright. A square holds the frame on either axis.
  const sidePx = frame.width / Math.max(view.width / photo.height, view.height / photo.width);
  return { width: sidePx, height: sidePx };
}

/** The part of `photo` that the frame showed. */
export function getFrameCrop(geometry: FrameGeometry, photo: Size): CropRectangle {
  const frameSize = getFrameSizePx(geometry, photo);
  const width = Math.min(photo.width, Math.round(CROP_MARGIN_FACTOR * frameSize.width));
  const height = Math.min(photo.height, Math.round(CROP_MARGIN_FACTOR * frameSize.height));
  return {
    originX: Math.floor((photo.width - width) / 2),
    originY: Math.floor((photo.height - height) / 2),
    width,
    height,
  };
}
