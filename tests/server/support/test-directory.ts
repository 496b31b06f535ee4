import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { drawPdf } from '@/tests/support/draw-pdf';

const directories = [];

afterEach(() => Promise.all(directories.splice(0).map((directory) => rm(directory, { recursive: true }))));

/** A directory that is removed after the test. A content that is an array is drawn as the pages of a PDF. */
export async function createTestDirectory(contentByPath = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'flueprint-'));
  directories.push(directory);
  for (const [filePath, content] of Object.entries(contentByPath)) {
    const absolutePath = path.join(directory, filePath);
    await mkdir(path.dirname(absolutePath), { recursive: true });
    await writeFile(absolutePath, Array.isArray(content) ? await (await drawPdf(content)).save() : content);
  }
  return directory;
}
