import { readFile } from 'node:fs/promises';
import { range } from 'es-toolkit';
import { getDocumentProxy, getMeta, getResolvedPDFJS } from 'unpdf';
import workerpool from 'workerpool';
import { getErrorMessage } from '@/server/operator-error';
import type { PdfReading } from './pdf-reader';

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;

/** A manual lists its GC numbers on or just behind its cover. Later pages name other boilers and spare parts. */
const FIRST_PAGE_COUNT = 4;
const END_MARKER_SEARCH_BYTES = 4096;

async function readPageText(pdf: PdfDocument, pageNumber: number): Promise<string> {
  const page = await pdf.getPage(pageNumber);
  const { items } = await page.getTextContent();
  const textItems = items.filter((item) => 'str' in item);
  return textItems.map((item) => (item.hasEOL ? `${item.str}\n` : item.str)).join('');
}

async function readPdf(filePath: string): Promise<PdfReading> {
  // Outside the try block: a failure to read the file or to load the parser does not mean that the PDF is damaged.
  const [bytes] = await Promise.all([readFile(filePath), getResolvedPDFJS()]);
  // The first pages of a linearised PDF parse even when the rest of its download is missing.
  if (!bytes.includes('%%EOF', -END_MARKER_SEARCH_BYTES)) return { kind: 'DAMAGED', cause: 'truncated, or not a PDF' };

  let pdf: PdfDocument | undefined;
  try {
    pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
    const pageTexts = [];
    for (const pageIndex of range(Math.min(pdf.numPages, FIRST_PAGE_COUNT))) {
      pageTexts.push(await readPageText(pdf, pageIndex + 1));
    }
    const { info } = await getMeta(pdf);
    return { kind: 'OK', pageTexts, metadataTitle: String(info.Title ?? '') };
  } catch (error) {
    if (error instanceof Error && error.name === 'PasswordException') return { kind: 'ENCRYPTED' };
    return { kind: 'DAMAGED', cause: getErrorMessage(error) };
  } finally {
    await pdf?.loadingTask.destroy();
  }
}

workerpool.worker({ readPdf });
