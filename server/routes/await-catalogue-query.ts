import type { FastifyRequest } from 'fastify';
import { ApiError } from '@/server/api-error';
import { getErrorMessage } from '@/server/operator-error';

/** Awaits a CatalogueReader query. A failure is logged, and becomes a 503 that reveals nothing of the database. */
export async function awaitCatalogueQuery<Result>(request: FastifyRequest, query: Promise<Result>): Promise<Result> {
  try {
    return await query;
  } catch (error) {
    request.log.error({ cause: getErrorMessage(error) }, 'database query failed');
    throw new ApiError(503, 'DATABASE_UNAVAILABLE', 'The catalogue database is unavailable.');
  }
}
