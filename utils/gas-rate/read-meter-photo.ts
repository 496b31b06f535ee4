import { fitSize } from '@/utils/photos/fit-size';
import { getFrameCrop, type FrameGeometry } from '@/utils/photos/frame-geometry';
import type { Photo, PhotoTransform, Size } from '@/utils/photos/image-processor';
import { recognizeInAnyOrientation } from '@/utils/photos/recognize-in-any-orientation';
import type { Services } from '@/utils/services';
import { parseMeterText } from './parse-meter-text';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.9;

export interface MeterPhotoSource {
  uri: string;
  /** Both are null for a photo from the gallery, which has no frame and no known time. */
  geometry: FrameGeometry | null;
  shutterAtMs: number | null;
}

export interface MeterScan {
  photo: Photo;
  shutterAtMs: number | null;
  /** Null when no reading could be found. It has a decimal point only if one was seen. */
  reading: string | null;
}

function getMeterTransform(geometry: FrameGeometry | null, size: Size): PhotoTransform {
  const crop = geometry ? getFrameCrop(geometry, size) : undefined;
  return { crop, resize: fitSize(crop ?? size, MAX_SIDE_PX), jpegQuality: JPEG_QUALITY };
}

/** Crops the photo to the frame and reads it on the device. `startReading` is given when this is an end reading. */
export async function readMeterPhoto(
  services: Pick<Services, 'imageProcessor' | 'textRecognizer'>,
  { uri, geometry, shutterAtMs }: MeterPhotoSource,
  startReading: string | null,
): Promise<MeterScan> {
  const { imageProcessor } = services;
  const photo = await imageProcessor
    .transformPhoto(uri, (size) => getMeterTransform(geometry, size))
    .finally(() => imageProcessor.deletePhoto(uri));
  const lines = await recognizeInAnyOrientation(
    services,
    photo.uri,
    (textLines) => parseMeterText(textLines, startReading) !== null,
  );
  return { photo, shutterAtMs, reading: parseMeterText(lines, startReading) };
}
