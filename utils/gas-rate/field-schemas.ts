import { z } from 'zod';
import type { GasType } from '@/utils/catalogue/boiler-model';
import { parseDecimal } from '@/utils/text/parse-decimal';
import { GAS_PROPERTIES } from './gas-properties';

// Each schema turns a typed field into decimal text, or fails with the message that the engineer sees.

type DecimalFieldSchema = z.ZodType<string, string>;

const MAX_DURATION_SEC = 3600;

function createDecimalSchema(emptyMessage: string): DecimalFieldSchema {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .transform(parseDecimal)
    .pipe(z.string('Enter a number of 0 or more, with one decimal point at most'));
}

export const startReadingSchema = createDecimalSchema('Enter the start reading');
export const endReadingSchema = createDecimalSchema('Enter the end reading');

export const durationSecSchema = createDecimalSchema('Enter the duration, or time the test')
  .refine(
    (text) => Number(text) > 0 && Number(text) <= MAX_DURATION_SEC,
    'Duration must be between 0.1 and 3600 seconds',
  )
  .refine((text) => /^\d+(\.\d0*)?$/.test(text), 'Enter seconds to one decimal place, such as 61.5');

export const expectedKwSchema = createDecimalSchema('Enter the expected rate').refine(
  (text) => Number(text) >= 0.1,
  'Expected rate must be 0.1 kW or more',
);

export function createCvSchema(gasType: GasType): DecimalFieldSchema {
  const { minCvMJ, maxCvMJ } = GAS_PROPERTIES[gasType];
  return createDecimalSchema('Enter the calorific value').refine(
    (text) => Number(text) >= minCvMJ && Number(text) <= maxCvMJ,
    `Calorific value must be between ${minCvMJ} and ${maxCvMJ}`,
  );
}

export function getFieldError(field: z.ZodSafeParseResult<string> | null): string | undefined {
  return field?.error?.issues[0]?.message;
}
