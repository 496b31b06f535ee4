import { availableParallelism } from 'node:os';
import path from 'node:path';
import workerpool from 'workerpool';

export interface PdfText {
  /** The text of each of the first pages. A scanned page has none. */
  pageTexts: string[];
  metadataTitle: string;
}

export type PdfReading = ({ kind: 'OK' } & PdfText) | { kind: 'ENCRYPTED' } | { kind: 'DAMAGED'; cause: string };

export interface PdfReader {
  /** Rejects when the file cannot be opened, or the parser crashes or times out. */
  readPdf: (filePath: string) => Promise<PdfReading>;
  close: () => Promise<void>;
}

const MAX_WORKER_COUNT = 3;
const READ_TIMEOUT_MS = 60_000;

/** Parses in child processes, so that a PDF which hangs or crashes the parser fails alone. */
export function createPdfReader(): PdfReader {
  const pool = workerpool.pool(path.join(__dirname, 'pdf-worker.ts'), {
    workerType: 'process',
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    // tsx reads the import alias from the tsconfig.json of the working directory.
    forkOpts: { execArgv: ['--import', 'tsx'], cwd: path.join(__dirname, '..', '..') },
  });
  return {
    readPdf: async (filePath) => {
      try {
        return await pool.exec<PdfReader['readPdf']>('readPdf', [filePath]).timeout(READ_TIMEOUT_MS);
      } catch (error) {
        if (error instanceof Error && error.name === 'TerminateError') throw new Error('the PDF parser crashed');
        throw error;
      }
    },
    close: async () => {
      await pool.terminate(true);
    },
  };
}
