import { z } from 'zod';
import type { BadgeFields } from '@/utils/badge/badge-fields';
import { parseGcNumber } from '@/utils/catalogue/gc-number';
import { normalizeManufacturer } from '@/utils/catalogue/manufacturers';

export const MAX_BADGE_FIELD_LENGTH = 80;

/** The badge's fields as the engineer edits them. Every field is optional. */
export const badgeFormSchema = z.object({
  manufacturer: z.string(),
  model: z.string(),
  gcNumber: z
    .string()
    .trim()
    .refine((text) => text === '' || parseGcNumber(text) !== null, 'A GC number has 7 digits and starts 41, 44 or 47'),
  serial: z.string(),
  fdCode: z
    .string()
    .trim()
    .regex(/^(\d{3})?$/, 'An FD code has 3 digits'),
});
export type BadgeFormValues = z.infer<typeof badgeFormSchema>;

export function toBadgeFormValues(fields: BadgeFields): BadgeFormValues {
  return {
    manufacturer: fields.manufacturer ?? '',
    model: fields.model ?? '',
    gcNumber: fields.gcNumber ?? '',
    serial: fields.serial ?? '',
    fdCode: fields.fdCode ?? '',
  };
}

export function toBadgeFields(values: BadgeFormValues): BadgeFields {
  return {
    manufacturer: normalizeManufacturer(values.manufacturer) || null,
    model: values.model.trim() || null,
    gcNumber: parseGcNumber(values.gcNumber),
    serial: values.serial.trim() || null,
    fdCode: values.fdCode.trim() || null,
  };
}
