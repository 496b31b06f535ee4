import sharp from 'sharp';
import { createOcrEngine } from './ocr-engine';
import { recognizeBadge } from './recognize-badge';
import type { WorkerMessage } from './worker-messages';

function sendMessage(message: WorkerMessage): void {
  if (process.connected) process.send?.(message);
}

/** An unexpected error ends the process, and the parent starts another. */
async function runWorker(threadCount: number): Promise<void> {
  // Uploads reach no decoder but these three, and none stays in libvips's cache.
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });
  sharp.cache(false);
  sharp.concurrency(threadCount);

  // The engine's threads would outlive the parent. process.exit() aborts while one is busy, and can dump a photo.
  process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));

  const engine = await createOcrEngine(threadCount);
  // Warms up the engine before READY.
  const blankPhoto = sharp({ create: { width: 320, height: 240, channels: 3, background: 'white' } });
  await engine.readPhoto(await blankPhoto.jpeg().toBuffer());

  process.on('message', (photo: Uint8Array) => void recognizeBadge(engine, photo).then(sendMessage));
  sendMessage({ kind: 'READY' });
}

void runWorker(Number(process.argv[2]));
