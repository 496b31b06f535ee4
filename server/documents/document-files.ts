import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { SourceDocument } from './source-document';

type FileDigest = Pick<SourceDocument, 'contentHash' | 'sizeBytes'>;

export function getStoredFileName(contentHash: string): string {
  return `${contentHash}.pdf`;
}

export async function digestFile(filePath: string): Promise<FileDigest> {
  const fileStream = createReadStream(filePath);
  const hash = createHash('sha256');
  await pipeline(fileStream, hash);
  return { contentHash: hash.digest('hex'), sizeBytes: fileStream.bytesRead };
}

/** Copies a file into `documentsDirectory`. Its stored name appears only when the copy is whole and has `contentHash`. */
export async function storeFile(sourcePath: string, contentHash: string, documentsDirectory: string): Promise<void> {
  const storedPath = path.join(documentsDirectory, getStoredFileName(contentHash));
  if (existsSync(storedPath)) return;

  await mkdir(documentsDirectory, { recursive: true });
  const temporaryPath = path.join(documentsDirectory, `${randomUUID()}.tmp`);
  try {
    // Unlike copyFile, this does not copy the source's permissions, which may deny the server's user.
    await writeFile(temporaryPath, createReadStream(sourcePath), { flush: true });
    const copyDigest = await digestFile(temporaryPath);
    if (copyDigest.contentHash !== contentHash) throw new Error('the file changed during the import');
    await rename(temporaryPath, storedPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
