import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { getErrorMessage, rethrowAsOperatorError } from '@/server/operator-error';
import { detectLinks } from './detect-links';
import { detectTitleAndKind } from './detect-title-and-kind';
import { digestFile } from './document-files';
import type { ModelIndex } from './model-index';
import type { PdfReader } from './pdf-reader';
import { deriveId } from './resolve-documents';
import { normalizeFilePath, type SourceDocument } from './source-document';

const MAX_PDF_SIZE_MB = 250;

interface PdfFile {
  /** Relative to the imported directory, with forward slashes. */
  filePath: string;
  absolutePath: string;
  /** `filePath` with the directory's own name in front, which is often the make. */
  labelPath: string;
}

export interface FileInspection extends PdfFile {
  /** Null for a file that an engineer could not open, which no CSV can link. */
  detectedDocument: Omit<SourceDocument, 'override'> | null;
  /** Why no link was detected. */
  reason?: string;
}

/** Includes subdirectories. Leaves out hidden files, such as the "._" files that macOS adds to an archive. */
export async function listPdfFiles(directory: string): Promise<PdfFile[]> {
  const entries = await readdir(directory, { recursive: true }).catch(
    rethrowAsOperatorError(`Cannot read the directory ${directory}`),
  );
  return entries
    .filter((entry) => /^[^.].*\.pdf$/i.test(path.basename(entry)))
    .sort()
    .map((entry) => ({
      filePath: normalizeFilePath(entry),
      absolutePath: path.join(directory, entry),
      labelPath: normalizeFilePath(path.join(path.basename(directory), entry)),
    }));
}

/** Never rejects: a bad file must not stop an import. */
export async function inspectFile(
  file: PdfFile,
  pdfReader: PdfReader,
  modelIndex: ModelIndex,
): Promise<FileInspection> {
  const { filePath, absolutePath, labelPath } = file;
  const refuseFile = (reason: string): FileInspection => ({ ...file, detectedDocument: null, reason });
  try {
    const { size } = await stat(absolutePath);
    if (size > MAX_PDF_SIZE_MB * 1e6) return refuseFile(`larger than ${MAX_PDF_SIZE_MB} MB`);
    const [digest, pdf] = await Promise.all([digestFile(absolutePath), pdfReader.readPdf(absolutePath)]);
    if (pdf.kind === 'ENCRYPTED') return refuseFile('encrypted: it needs a password');
    if (pdf.kind === 'DAMAGED') return refuseFile(`damaged: ${pdf.cause}`);

    const detection = detectLinks(labelPath, pdf, modelIndex);
    const id = deriveId(filePath, digest.contentHash);
    const document = { id, filePath, version: 1, ...digest, ...detectTitleAndKind(filePath, pdf) };
    return detection.kind === 'FOUND'
      ? { ...file, detectedDocument: { ...document, links: detection.links } }
      : { ...file, detectedDocument: { ...document, links: [] }, reason: detection.reason };
  } catch (error) {
    return refuseFile(`unreadable: ${getErrorMessage(error)}`);
  }
}
