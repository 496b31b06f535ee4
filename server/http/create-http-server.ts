import Fastify, { type FastifyInstance, type FastifyRequest } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Configuration } from '@/server/configuration';
import { sendConnectionError, sendError, sendNotFound } from './error-handlers';

/** Receives one JSON document per line. */
export interface LogStream {
  write: (line: string) => void;
}

/** Ends a stalled download. It exceeds the 72 s for which Fastify keeps an idle connection. */
const INACTIVITY_TIMEOUT_MS = 90_000;

/** Logs hold no client address and no query string. */
function serializeRequest({ method, url }: FastifyRequest): { method: string; path?: string } {
  return { method, path: url.split('?')[0] };
}

/** A Fastify instance with logging, timeouts, zod validation and JSON errors, and no routes. */
export function createHttpServer(configuration: Configuration, logStream?: LogStream): FastifyInstance {
  const app = Fastify({
    logger: { level: configuration.LOG_LEVEL, stream: logStream, serializers: { req: serializeRequest } },
    trustProxy: configuration.TRUSTED_PROXIES,
    requestTimeout: configuration.REQUEST_TIMEOUT_MS,
    // Node's defaults, 60 s and a check every 30 s, would each delay requestTimeout.
    http: { headersTimeout: configuration.REQUEST_TIMEOUT_MS, connectionsCheckingInterval: 500 },
    connectionTimeout: INACTIVITY_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: sendError,
    clientErrorHandler: sendConnectionError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(sendNotFound);

  // close() ends only the connections that are idle at that moment. One that is still replying would then be kept
  // alive, and hold up the shutdown.
  app.addHook('preClose', (done) => {
    app.server.keepAliveTimeout = 1;
    done();
  });
  return app;
}
