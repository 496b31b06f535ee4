import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { errorResponseSchema } from '@/server/api-error';
import type { BadgeReader } from '@/server/ocr/badge-reader';
import { BADGE_READ_TIMEOUT_MS } from '@/utils/api/api-client';
import { badgeReadingSchema } from '@/utils/badge/badge-fields';
import { createPhotoReceiver, type UploadLimits } from './photo-receiver';
import { createScanError } from './scan-errors';

const DEFAULT_UPLOAD_LIMITS: UploadLimits = { maxBufferedBytes: 128 * 1024 * 1024, timeoutMs: BADGE_READ_TIMEOUT_MS };

const scanRouteSchema = {
  summary: 'Reads the photo of a data badge in the multipart part "image"',
  consumes: ['multipart/form-data'],
  response: { 200: badgeReadingSchema, '4xx': errorResponseSchema, 503: errorResponseSchema },
};

/** The body is streamed and never validated as a whole, so only the OpenAPI document gets its schema. */
const swaggerTransform: typeof jsonSchemaTransform = (route) =>
  jsonSchemaTransform({ ...route, schema: { ...route.schema, body: z.object({ image: z.file() }) } });

const scanRouteOptions = { schema: scanRouteSchema, config: { swaggerTransform } };

export function registerScanRoute(
  app: FastifyInstance,
  badgeReader: BadgeReader,
  uploadLimits = DEFAULT_UPLOAD_LIMITS,
): void {
  const receivePhoto = createPhotoReceiver(uploadLimits);

  app.register(multipart);
  app.withTypeProvider<ZodTypeProvider>().post('/scan/badge', scanRouteOptions, async (request, reply) => {
    if (!badgeReader.hasCapacity()) throw createScanError('BUSY');
    const disconnection = new AbortController();
    reply.raw.once('close', () => disconnection.abort());

    const result = await badgeReader.readBadge(await receivePhoto(request, reply), disconnection.signal);
    if (result.kind !== 'OK') throw createScanError(result.kind);
    return result.reading;
  });
}
