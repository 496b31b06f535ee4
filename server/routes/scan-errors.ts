import { ApiError } from '@/server/api-error';
import { MAX_PHOTO_MEGAPIXELS } from '@/server/ocr/worker-messages';

export const MAX_PHOTO_MEGABYTES = 15;

const SCAN_ERRORS = {
  MISSING_IMAGE: [400, 'The request must be multipart/form-data with a file part named "image"'],
  INVALID_UPLOAD: [400, 'The multipart body is malformed or incomplete'],
  UPLOAD_TIMEOUT: [408, 'The upload did not finish in time'],
  FILE_TOO_LARGE: [413, `The image is larger than ${MAX_PHOTO_MEGABYTES} MB`],
  TOO_MANY_PIXELS: [413, `The image has more than ${MAX_PHOTO_MEGAPIXELS} megapixels`],
  NOT_AN_IMAGE: [415, 'The file is not a JPEG, PNG or WebP image'],
  TRUNCATED_IMAGE: [422, 'The image is truncated or damaged'],
  CANCELLED: [499, 'The client closed the connection'],
  BUSY: [503, 'The server has too many photos to read this one in time'],
  WORKER_FAILED: [503, 'The OCR worker stopped while reading the photo'],
} as const;

export function createScanError(code: keyof typeof SCAN_ERRORS): ApiError {
  const [statusCode, message] = SCAN_ERRORS[code];
  return new ApiError(statusCode, code, message);
}
