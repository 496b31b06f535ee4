import { z } from 'zod';

const factoryCodePeriodSchema = z.object({
  yearFrom: z.int().min(1900).max(2200),
  yearTo: z.int().min(1900).max(2200),
  /** The value of an FD code's month digits for January to December of these years. */
  monthCodes: z.array(z.int()).length(12),
});

export const fdRuleSchema = z.object({
  id: z.string().min(1),
  manufacturer: z.string().min(1),
  /** Length of a code. */
  digits: z.int().positive(),
  /** Zero-based index of the digit that is the last digit of the year. */
  yearDigitIndex: z.int().nonnegative(),
  /** Zero-based indexes of the two month digits. */
  monthDigits: z.array(z.int().nonnegative()).length(2),
  factoryCodeTable: z.array(factoryCodePeriodSchema),
  updatedAt: z.iso.datetime(),
});
export type FdRule = z.infer<typeof fdRuleSchema>;
