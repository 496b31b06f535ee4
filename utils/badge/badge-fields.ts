import { z } from 'zod';

/** What a data badge says about a boiler. A field that was not read is null. */
export const badgeFieldsSchema = z.object({
  manufacturer: z.string().nullable(),
  model: z.string().nullable(),
  gcNumber: z.string().nullable(),
  serial: z.string().nullable(),
  fdCode: z.string().nullable(),
});
export type BadgeFields = z.infer<typeof badgeFieldsSchema>;

/** The result of parseBadgeText, and the reply to POST /scan/badge. */
export const badgeReadingSchema = badgeFieldsSchema.extend({ rawText: z.string() });
export type BadgeReading = z.infer<typeof badgeReadingSchema>;
