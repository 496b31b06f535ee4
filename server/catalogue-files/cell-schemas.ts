import { uniq } from 'es-toolkit';
import { z } from 'zod';
import type { BoilerType, GasType } from '@/utils/catalogue/boiler-model';
import { parseGcNumber } from '@/utils/catalogue/gc-number';
import { getSpellingKey } from './normalize-text';

// Each error message completes a sentence that starts with the column and its value: `maxKw "abc" must be…`.

const MAX_TEXT_LENGTH = 100;
const MAX_KW = 1000;
const UNKNOWN_VALUE_PATTERN = /^(|[-–—?]|n\/?a|none|null|unknown)$/i;
const SCIENTIFIC_NOTATION_PATTERN = /\dE\+\d|\d[.,]\d{1,15}E\d/i;
const THOUSANDS_OR_DECIMAL_PATTERN = /^\d{1,3}[.,]\d{3}(?!\d)/;

function allowUnknown<Value>(schema: z.ZodType<Value, string>): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((cell) => (UNKNOWN_VALUE_PATTERN.test(cell) ? null : cell))
    .pipe(schema.nullable());
}

function createChoiceSchema<Value>(choices: [Value, string[]][], errorMessage: string): z.ZodType<Value, string> {
  const valueByKey = new Map(
    choices.flatMap(([value, spellings]) => spellings.map((spelling) => [getSpellingKey(spelling), value] as const)),
  );
  return z.string().transform((cell, context) => {
    const value = valueByKey.get(getSpellingKey(cell));
    if (value !== undefined) return value;
    context.addIssue(errorMessage);
    return z.NEVER;
  });
}

export const textCellSchema = z
  .string()
  .min(1, 'is required')
  .max(MAX_TEXT_LENGTH, `must have at most ${MAX_TEXT_LENGTH} characters`);

export const idCellSchema = textCellSchema.regex(
  /^[a-z0-9][\w.-]*$/i,
  'must start with a letter or digit, and contain only those, "-", "_" and "."',
);

export const gcNumberCellSchema = allowUnknown(
  z.string().transform(parseGcNumber).pipe(z.string('must be one GC number of 7 digits that starts 41, 44 or 47')),
);

export const kwCellSchema = allowUnknown(
  z
    .string()
    .regex(/^\d+([.,]\d+)?( ?kW)?$/i, 'must be a number of kW')
    .refine((cell) => !THOUSANDS_OR_DECIMAL_PATTERN.test(cell), 'is ambiguous: write at most two decimal places')
    .transform((cell) => Number.parseFloat(cell.replace(',', '.')))
    .pipe(z.number().positive('must be greater than 0').max(MAX_KW, `must be at most ${MAX_KW} kW`)),
);

export const yearCellSchema = allowUnknown(
  z
    .string()
    .regex(/^(19|20)\d\d([.,]0+)?$/, 'must be a four-digit year')
    .transform((cell) => Number.parseInt(cell, 10)),
);

export const barcodeCodesCellSchema = allowUnknown(
  z
    .string()
    .refine(
      (cell) => !SCIENTIFIC_NOTATION_PATTERN.test(cell),
      'is in scientific notation, which loses digits: format the column as text and enter the code again',
    )
    .transform((cell) => uniq(cell.split(/[ ,;|]/).filter((code) => code !== '')))
    .pipe(z.array(z.string().regex(/^[a-z0-9-]{6,40}$/i, 'must be codes of 6 to 40 letters, digits or hyphens each'))),
).transform((codes) => codes ?? []);

export const fuelCellSchema = allowUnknown(
  createChoiceSchema<GasType | null>(
    [
      ['natural gas', ['natural gas', 'natural', 'nat gas', 'mains gas', 'NG', 'G20']],
      ['LPG', ['LPG', 'propane', 'G31']],
      [null, ['dual fuel', 'both', 'natural gas/LPG', 'NG/LPG']],
    ],
    'must be natural gas, LPG or dual fuel',
  ),
);

export const boilerTypeCellSchema = allowUnknown(
  createChoiceSchema<BoilerType>(
    [
      ['combi', ['combi', 'combination', 'storage combi']],
      ['system', ['system']],
      ['regular', ['regular', 'heat only', 'conventional', 'open vent']],
      ['regular or system', ['regular or system']],
      ['back boiler', ['back boiler', 'BBU']],
      ['cpsu', ['CPSU']],
    ],
    'must be combi, system, regular, regular or system, back boiler or CPSU',
  ),
);

export const booleanCellSchema = allowUnknown(
  createChoiceSchema(
    [
      [true, ['yes', 'y', 'true', '1', 'x']],
      [false, ['no', 'n', 'false', '0']],
    ],
    'must be yes, no or empty',
  ),
);
