import sharp from 'sharp';
import { BADGE_PHOTO_MAX_SIDE_PX } from '@/utils/badge/badge-photo-size';
import type { GrayscaleImage } from './grayscale-image';
import { MAX_PHOTO_MEGAPIXELS, type PhotoRejection } from './worker-messages';

export type DecodedPhoto = { kind: 'OK'; image: GrayscaleImage } | PhotoRejection;

export async function decodePhoto(photo: Uint8Array): Promise<DecodedPhoto> {
  const pixelCount = await readPixelCount(photo);
  if (pixelCount === null) return { kind: 'NOT_AN_IMAGE' };
  if (pixelCount > MAX_PHOTO_MEGAPIXELS * 1e6) return { kind: 'TOO_MANY_PIXELS' };

  try {
    // The default, failOn: 'warning', rejects the slightly irregular JPEGs that some phones write.
    const { data, info } = await sharp(photo, { failOn: 'truncated', autoOrient: true })
      .resize(BADGE_PHOTO_MAX_SIDE_PX, BADGE_PHOTO_MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .grayscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { kind: 'OK', image: { pixels: data, width: info.width, height: info.height } };
  } catch {
    return { kind: 'TRUNCATED_IMAGE' };
  }
}

async function readPixelCount(photo: Uint8Array): Promise<number | null> {
  try {
    const { width, height } = await sharp(photo, { limitInputPixels: false }).metadata();
    return width * height;
  } catch {
    return null;
  }
}
