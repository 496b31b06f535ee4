import type { z } from 'zod';

/** Returns null when `text` is null, is not JSON or does not fit `schema`. */
export function parseJson<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}
