import sharp from 'sharp';
import { parseBadgeText } from '@/utils/badge/parse-badge-text';
import { createOcrEngine, type OcrEngine } from './ocr-engine';
import type { PhotoResult, WorkerMessage } from './worker-messages';

function sendMessage(message: WorkerMessage): void {
  if (process.connected) process.send?.(message);
}

async function readBadge(engine: OcrEngine, photo: Uint8Array): Promise<PhotoResult> {
  const result = await engine.readPhoto(photo);
  return result.kind === 'OK' ? { kind: 'OK', reading: parseBadgeText(result.lines, result.barcodePayloads) } : result;
}

/** An unexpected error ends the process, and the parent starts another. */
async function runWorker(threadCount: number): Promise<void> {
  // Uploads reach no decoder but these three, and none stays in libvips's cache.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });
  sharp.cache(false);
  sharp.concurrency(threadCount);

  const engine = await createOcrEngine(threadCount);
  const blankPhoto = sharp({ create: { width: 320, height: 240, channels: 3, background: 'white' } });
  await readBadge(engine, await blankPhoto.jpeg().toBuffer());

  process.on('message', (photo: Uint8Array) => void readBadge(engine, photo).then(sendMessage));
  sendMessage({ kind: 'READY' });
}

void runWorker(Number(process.argv[2]));
