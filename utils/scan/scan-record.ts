import { z } from 'zod';
import { badgeReadingSchema } from '@/utils/badge/badge-fields';

export const scanRecordSchema = badgeReadingSchema.extend({
  id: z.string().min(1),
  createdAt: z.iso.datetime(),
  source: z.enum(['badge', 'barcode', 'manual']),
  /** 'device' also covers a barcode and typed fields, which never leave the phone. */
  engine: z.enum(['cloud', 'device']),
  matchedModelId: z.string().nullable(),
});
export type ScanRecord = z.infer<typeof scanRecordSchema>;
