import type { BadgeReading } from '@/utils/badge/badge-fields';

export const MAX_PHOTO_MEGAPIXELS = 60;

export interface PhotoRejection {
  kind: 'NOT_AN_IMAGE' | 'TRUNCATED_IMAGE' | 'TOO_MANY_PIXELS';
}

export type PhotoResult = { kind: 'OK'; reading: BadgeReading } | PhotoRejection;

/** A worker sends READY once, and then one result for each photo that it receives. */
export type WorkerMessage = { kind: 'READY' } | PhotoResult;
