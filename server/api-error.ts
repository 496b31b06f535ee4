import { z } from 'zod';

/** The body of every 4xx and 5xx response. `code` is stable; `message` is for people. */
export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });

/** An expected failure. The error handler sends it as `{ code, message }` with `statusCode`. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly code: string;

  constructor(statusCode: number, code: string, message: string) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
  }
}
