import { attemptAsync } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { CatalogueReader } from '@/server/catalogue/catalogue-reader';
import { badgeReaderStatusSchema, type BadgeReader } from '@/server/ocr/badge-reader';

const healthSchema = z.object({
  status: z.enum(['ok', 'degraded']),
  database: z.enum(['up', 'down']),
  ocr: badgeReaderStatusSchema,
});
type Health = z.infer<typeof healthSchema>;

const schema = {
  summary: 'The state of the database and the OCR workers',
  description: 'Answers 200 even when degraded: a process without its database still reads badges.',
  response: { 200: healthSchema },
};

async function getHealth(catalogueReader: CatalogueReader, badgeReader: BadgeReader): Promise<Health> {
  const [connectionError] = await attemptAsync(catalogueReader.checkConnection);
  const ocr = badgeReader.getStatus();
  return {
    status: connectionError || ocr.readyWorkerCount === 0 ? 'degraded' : 'ok',
    database: connectionError ? 'down' : 'up',
    ocr,
  };
}

export function registerHealthRoute(
  app: FastifyInstance,
  catalogueReader: CatalogueReader,
  badgeReader: BadgeReader,
): void {
  app
    .withTypeProvider<ZodTypeProvider>()
    .get('/health', { schema, logLevel: 'silent' }, () => getHealth(catalogueReader, badgeReader));
}
