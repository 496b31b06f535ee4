import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';
import which from 'which';

export function findChromium(): string {
  const candidates = [process.env.CHROMIUM_PATH ?? 'chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** Launches headless Chromium, whose camera shows the JPEG `cameraFileName` from dev/samples. */
export async function launchChromium(cameraFileName = 'badge-worcester.jpg'): Promise<Browser> {
  // Chromium plays one JPEG as a video if its name ends in .mjpeg.
  const feedPath = path.resolve('build/camera-feeds', `${process.pid}-${cameraFileName}.mjpeg`);
  await mkdir(path.dirname(feedPath), { recursive: true });
  await copyFile(path.join('dev/samples', cameraFileName), feedPath);

  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-quic', '--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${feedPath}`],
  });
}
