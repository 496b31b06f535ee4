import path from 'node:path';
import { range } from 'es-toolkit';
import workerpool from 'workerpool';
import type { LineRecognizer } from './recognize-text';

interface RecognitionPool {
  recognizeLine: LineRecognizer;
  close: () => Promise<void>;
}

const BLANK_LINE = { pixels: new Uint8Array(48 * 48), width: 48, height: 48 };

/** One line is too small for ONNX Runtime to divide well between threads, so each thread reads whole lines. */
export async function createRecognitionPool(threadCount: number): Promise<RecognitionPool> {
  const pool = workerpool.pool(path.join(__dirname, 'recognition-thread.ts'), {
    workerType: 'thread',
    maxWorkers: threadCount,
    workerThreadOpts: { execArgv: ['--require', 'tsx/cjs'] },
  });
  const recognizeLine: LineRecognizer = async (lineImage) => pool.exec<LineRecognizer>('recognizeLine', [lineImage]);

  // Starts every thread, and waits for its model to load.
  await Promise.all(range(threadCount).map(() => recognizeLine(BLANK_LINE)));
  return {
    recognizeLine,
    close: async () => {
      await pool.terminate();
    },
  };
}
