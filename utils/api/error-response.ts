import { z } from 'zod';

/** The body of every 4xx and 5xx response. `code` is stable; `message` is for people. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
