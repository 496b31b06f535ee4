import { TimeoutError, withTimeout } from 'es-toolkit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '@/server/api-error';
import { createScanError, MAX_PHOTO_MEGABYTES } from './scan-errors';

export interface UploadLimits {
  /** The most that all open requests together may hold in memory. */
  maxBufferedBytes: number;
  timeoutMs: number;
}

type PhotoReceiver = (request: FastifyRequest, reply: FastifyReply) => Promise<Buffer>;

const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
const MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const MULTIPART_LIMITS = { fileSize: MAX_PHOTO_BYTES + 1, files: 1, fields: 10, fieldSize: 1024 };

/** Returns a function that reads a request's "image" part into memory, or throws an ApiError. */
export function createPhotoReceiver({ maxBufferedBytes, timeoutMs }: UploadLimits): PhotoReceiver {
  let bufferedBytes = 0;

  async function bufferPhoto(request: FastifyRequest, reply: FastifyReply): Promise<Buffer> {
    if (!request.isMultipart()) throw createScanError('MISSING_IMAGE');
    const declaredBytes = Number(request.headers['content-length']);
    if (declaredBytes > MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES) throw createScanError('FILE_TOO_LARGE');
    const part = await request.file({ limits: MULTIPART_LIMITS });
    if (part?.fieldname !== 'image') throw createScanError('MISSING_IMAGE');

    const chunks: Buffer[] = [];
    let photoBytes = 0;
    // The photo stays in memory while it is queued and read, so it counts until the response ends.
    reply.raw.once('close', () => {
      part.file.destroy();
      bufferedBytes -= photoBytes;
    });
    for await (const chunk of part.file as AsyncIterable<Buffer>) {
      if (reply.raw.destroyed) throw createScanError('CANCELLED');
      if (photoBytes + chunk.length > MAX_PHOTO_BYTES) throw createScanError('FILE_TOO_LARGE');
      if (bufferedBytes + chunk.length > maxBufferedBytes) throw createScanError('BUSY');
      chunks.push(chunk);
      photoBytes += chunk.length;
      bufferedBytes += chunk.length;
    }
    return Buffer.concat(chunks);
  }

  return async (request, reply) => {
    try {
      return await withTimeout(() => bufferPhoto(request, reply), timeoutMs);
    } catch (error) {
      if (error instanceof TimeoutError) {
        reply.header('connection', 'close');
        throw createScanError('UPLOAD_TIMEOUT');
      }
      throw error instanceof ApiError ? error : createScanError('INVALID_UPLOAD');
    } finally {
      // Many clients read the response only after sending their whole body, so the rest of it is discarded.
      request.raw.unpipe().resume();
    }
  };
}
