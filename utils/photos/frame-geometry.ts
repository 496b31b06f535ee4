import type { CropRectangle, Size } from './image-processor';

/** A camera view and the framing guide at its centre, in dp. */
export interface FrameGeometry {
  view: Size;
  frame: Size;
}

const FRAME_SHARE_OF_VIEW = 0.88;
/** Android's preview and photo may differ in shape, so the crop keeps a margin around the frame. */
const CROP_MARGIN_FACTOR = 1.15;

export function getFrameGeometry(view: Size, frameAspectRatio: number): FrameGeometry {
  const width = FRAME_SHARE_OF_VIEW * Math.min(view.width, view.height * frameAspectRatio);
  return { view, frame: { width, height: width / frameAspectRatio } };
}

/** The part of `photo` that the frame showed. The preview fills its view and hides the overflow. */
export function getFrameCrop({ view, frame }: FrameGeometry, photo: Size): CropRectangle {
  const dpPerPixel = Math.max(view.width / photo.width, view.height / photo.height);
  const width = Math.min(photo.width, Math.round((CROP_MARGIN_FACTOR * frame.width) / dpPerPixel));
  const height = Math.min(photo.height, Math.round((CROP_MARGIN_FACTOR * frame.height) / dpPerPixel));
  return {
    originX: Math.floor((photo.width - width) / 2),
    originY: Math.floor((photo.height - height) / 2),
    width,
    height,
  };
}
