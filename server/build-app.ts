import fastifyRateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import type { CatalogueReader } from './catalogue/catalogue-reader';
import type { Configuration } from './configuration';
import { createHttpServer, type LogStream } from './http/create-http-server';
import type { BadgeReader } from './ocr/badge-reader';
import { registerCatalogueRoute } from './routes/catalogue-route';
import { registerDocumentRoute } from './routes/document-route';
import { registerHealthRoute } from './routes/health-route';
import { registerOpenApiRoute } from './routes/openapi-route';
import { registerScanRoute } from './routes/scan-route';

interface AppDependencies {
  configuration: Configuration;
  catalogueReader: CatalogueReader;
  badgeReader: BadgeReader;
  /** Defaults to standard output. */
  logStream?: LogStream;
}

/** Assembles the API without listening. Closing it closes both readers, after the last request has its response. */
export async function buildApp(dependencies: AppDependencies): Promise<FastifyInstance> {
  const { configuration, catalogueReader, badgeReader, logStream } = dependencies;
  const app = createHttpServer(configuration, logStream);
  app.addHook('onClose', () => Promise.all([catalogueReader.close(), badgeReader.close()]));

  await app.register(fastifyRateLimit, { max: configuration.RATE_LIMIT_PER_MINUTE, timeWindow: '1 minute' });
  await registerOpenApiRoute(app);
  registerHealthRoute(app, catalogueReader, badgeReader);

  // Each route has its own scope, so that its plugins, such as compression, apply to no other.
  await app.register((scope) => registerCatalogueRoute(scope, catalogueReader));
  await app.register((scope) => registerDocumentRoute(scope, catalogueReader, configuration.DOCUMENTS_DIRECTORY));
  await app.register((scope, _options, done) => {
    scope.addHook('onRequest', app.rateLimit({ max: configuration.SCAN_RATE_LIMIT_PER_MINUTE }));
    registerScanRoute(scope, badgeReader);
    done();
  });
  return app;
}
