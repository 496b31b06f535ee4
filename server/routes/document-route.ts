import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { errorResponseSchema, ApiError } from '@/server/api-error';
import type { CatalogueReader } from '@/server/catalogue/catalogue-reader';
import { getStoredFileName } from '@/server/documents/document-files';
import { awaitCatalogueQuery } from './await-catalogue-query';

const pdfContent = { 'application/pdf': { schema: z.file() } };
const schema = {
  summary: "A document's PDF",
  params: z.object({ id: z.string().regex(/^[\w-]+$/) }),
  response: {
    200: { description: 'The whole file', content: pdfContent },
    206: { description: 'The bytes that the Range header names', content: pdfContent },
    default: errorResponseSchema,
  },
};

export async function registerDocumentRoute(
  app: FastifyInstance,
  catalogueReader: CatalogueReader,
  documentsDirectory: string,
): Promise<void> {
  await app.register(fastifyStatic, { serve: false });

  app.withTypeProvider<ZodTypeProvider>().get('/documents/:id/file', { schema }, async (request, reply) => {
    const document = await awaitCatalogueQuery(request, catalogueReader.findDocument(request.params.id));
    if (!document) throw new ApiError(404, 'DOCUMENT_NOT_FOUND', 'No document has this id.');
    return reply.sendFile(getStoredFileName(document.contentHash), documentsDirectory);
  });
}
