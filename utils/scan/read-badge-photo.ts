import type { BadgeReading } from '@/utils/badge/badge-fields';
import { BADGE_PHOTO_JPEG_QUALITY, BADGE_PHOTO_MAX_SIDE_PX } from '@/utils/badge/badge-photo-size';
import { parseBadgeText } from '@/utils/badge/parse-badge-text';
import { fitSize } from '@/utils/photos/fit-size';
import type { ImageProcessor, Photo } from '@/utils/photos/image-processor';
import { recognizeInAnyOrientation } from '@/utils/photos/recognize-in-any-orientation';
import type { Services } from '@/utils/services';
import { hasAnyField, type ScanRecord } from './scan-record';

type ReaderServices = Pick<Services, 'apiClient' | 'imageProcessor' | 'textRecognizer'>;

/** Replaces the camera's or the picker's file with a small copy that has no location data. */
export async function resizeBadgePhoto(imageProcessor: ImageProcessor, sourceUri: string): Promise<Photo> {
  try {
    return await imageProcessor.transformPhoto(sourceUri, (size) => ({
      resize: fitSize(size, BADGE_PHOTO_MAX_SIDE_PX),
      jpegQuality: BADGE_PHOTO_JPEG_QUALITY,
    }));
  } finally {
    imageProcessor.deletePhoto(sourceUri);
  }
}

/** Reads on the server; on the device after any failure there, or once `skipCloudSignal` is aborted. */
export async function readBadgePhoto(
  services: ReaderServices,
  photoUri: string,
  skipCloudSignal: AbortSignal,
): Promise<BadgeReading & Pick<ScanRecord, 'engine'>> {
  const { apiClient, imageProcessor } = services;
  if (apiClient && !skipCloudSignal.aborted) {
    const result = await apiClient.readBadge(await imageProcessor.openPhoto(photoUri), skipCloudSignal);
    if (result.kind === 'OK') return { ...result.data, engine: 'cloud' };
  }
  return { ...(await readOnDevice(services, photoUri)), engine: 'device' };
}

async function readOnDevice(services: ReaderServices, photoUri: string): Promise<BadgeReading> {
  const lines = await recognizeInAnyOrientation(services, photoUri, (textLines) =>
    hasAnyField(parseBadgeText(textLines)),
  );
  // A barcode only corroborates the serial number, so a failed scan for one does not fail the reading.
  const barcodePayloads = await services.textRecognizer.recognizeBarcodes(photoUri).catch(() => []);
  return parseBadgeText(lines, barcodePayloads);
}
