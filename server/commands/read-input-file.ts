import { createReadStream } from 'node:fs';
import path from 'node:path';
import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { rethrowAsOperatorError } from '@/server/operator-error';

/** The whole PCDB is about 3 MB. */
const MAX_FILE_SIZE_MB = 30;
const DOWNLOAD_TIMEOUT_MS = 120_000;

async function readStream(stream: AsyncIterable<Uint8Array>): Promise<Uint8Array> {
  const chunks = [];
  let sizeBytes = 0;
  for await (const chunk of stream) {
    sizeBytes += chunk.length;
    if (sizeBytes > MAX_FILE_SIZE_MB * 1e6) throw new Error(`the file is larger than ${MAX_FILE_SIZE_MB} MB`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

async function downloadFile(url: string): Promise<Uint8Array> {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok || !response.body) throw new Error(`HTTP status ${response.status}`);
  return readStream(Readable.fromWeb(response.body as ReadableStream));
}

/** `location` is an HTTP(S) URL, or a path that may be relative to `baseDirectory`. */
export function readInputFile(location: string, baseDirectory: string): Promise<Uint8Array> {
  const bytes = /^https?:\/\//i.test(location)
    ? downloadFile(location)
    : readStream(createReadStream(path.resolve(baseDirectory, location)));
  return bytes.catch(rethrowAsOperatorError(`Cannot read ${location}`));
}
