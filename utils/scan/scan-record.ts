import { z } from 'zod';
import { badgeReadingSchema, type BadgeFields, type BadgeReading } from '@/utils/badge/badge-fields';
import type { Services } from '@/utils/services';

export const scanRecordSchema = badgeReadingSchema.extend({
  id: z.string().min(1),
  createdAt: z.iso.datetime(),
  source: z.enum(['badge', 'barcode', 'manual']),
  /** 'device' also covers a barcode and typed fields, which never leave the phone. */
  engine: z.enum(['cloud', 'device']),
  matchedModelId: z.string().nullable(),
});
export type ScanRecord = z.infer<typeof scanRecordSchema>;

export const EMPTY_BADGE_READING: BadgeReading = {
  manufacturer: null,
  model: null,
  gcNumber: null,
  serial: null,
  fdCode: null,
  rawText: '',
};

/** A new, unsaved record. Without `details` it is an empty manual entry. */
export function createScanRecord(
  { clock, generateId }: Pick<Services, 'clock' | 'generateId'>,
  details: Partial<ScanRecord> = {},
): ScanRecord {
  return {
    id: generateId(),
    createdAt: new Date(clock.getNowMs()).toISOString(),
    source: 'manual',
    engine: 'device',
    matchedModelId: null,
    ...EMPTY_BADGE_READING,
    ...details,
  };
}

export function hasAnyField({ manufacturer, model, gcNumber, serial, fdCode }: BadgeFields): boolean {
  return [manufacturer, model, gcNumber, serial, fdCode].some((field) => field !== null);
}
