import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '@/server/api-error';

const RETRY_AFTER_SEC = 5;

/** Codes for the 4xx errors of Fastify and its plugins. Any other is INVALID_REQUEST. */
const CODE_BY_STATUS: Record<number, string> = {
  413: 'PAYLOAD_TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA_TYPE',
  416: 'RANGE_NOT_SATISFIABLE',
  429: 'RATE_LIMITED',
};

function toApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode < 500) return new ApiError(statusCode, CODE_BY_STATUS[statusCode] ?? 'INVALID_REQUEST', message);
  request.log.error({ err: error }, 'unexpected error');
  return new ApiError(500, 'INTERNAL_ERROR', 'The server failed to handle the request.');
}

/** `error.headers` is set by plugins: Content-Range on a 416, for example. */
export function sendError(
  error: FastifyError & { headers?: Record<string, string> },
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message } = toApiError(error, request);
  if (statusCode === 503) reply.header('retry-after', RETRY_AFTER_SEC);
  reply
    .code(statusCode)
    .headers(error.headers ?? {})
    .send({ code, message });
}

export function sendNotFound(request: FastifyRequest, reply: FastifyReply): void {
  sendError(new ApiError(404, 'NOT_FOUND', 'Nothing exists at this path.'), request, reply);
}

/** Answers a request that Node itself rejects, for which Fastify supplies only the socket. */
export function sendConnectionError(error: ConnectionError, socket: Socket): void {
  const { statusCode, code, message } =
    error.code === 'ERR_HTTP_REQUEST_TIMEOUT'
      ? new ApiError(408, 'REQUEST_TIMEOUT', 'The request did not arrive in time.')
      : new ApiError(400, 'INVALID_REQUEST', 'The request is not valid HTTP.');
  const body = JSON.stringify({ code, message });
  const headerLines = [
    `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
    'Connection: close',
  ];
  if (socket.writable) socket.write([...headerLines, '', body].join('\r\n'));
  socket.destroy();
}
