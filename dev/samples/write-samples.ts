import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { createOcrEngine } from '@/server/ocr/ocr-engine';
import type { TextLine } from '@/utils/ocr/text-line';

/** Writes each JPEG to this directory, and the lines that the server's OCR reads from them to `recordingFileName`. */
export async function writeSamples(recordingFileName: string, jpegByFileName: Record<string, Buffer>): Promise<void> {
  const engine = await createOcrEngine(2);
  const linesByFileName: Record<string, TextLine[]> = {};
  for (const [fileName, jpeg] of Object.entries(jpegByFileName)) {
    await writeFile(path.join(__dirname, fileName), jpeg);
    const result = await engine.readPhoto(jpeg);
    if (result.kind !== 'OK') throw new Error(`The OCR engine rejected ${fileName}: ${result.kind}`);
    linesByFileName[fileName] = result.lines;
  }
  await engine.close();

  const filepath = path.join(__dirname, recordingFileName);
  const json = JSON.stringify(linesByFileName, (_, value: unknown) =>
    typeof value === 'number' ? Math.round(value) : value,
  );
  await writeFile(filepath, await format(json, { ...(await resolveConfig(filepath)), filepath }));
}
