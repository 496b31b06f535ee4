import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import type { PhotoResult, WorkerMessage } from './worker-messages';

export type WorkerState = 'starting' | 'idle' | 'busy' | 'stopped';
export type WorkerResult = PhotoResult | { kind: 'WORKER_FAILED' };

/** A child process that reads one photo at a time, and is replaced when it exits or hangs. */
export interface OcrWorker {
  getState: () => WorkerState;
  /** The state must be 'idle'. */
  readPhoto: (photo: Buffer) => Promise<WorkerResult>;
  close: () => Promise<void>;
}

interface OcrWorkerOptions {
  threadCount: number;
  readTimeoutMs: number;
  /** Called whenever the state changes from 'starting', to 'idle' or to 'stopped'. */
  onStartSettled: () => void;
}

const START_TIMEOUT_MS = 60_000;
/** Keeps a worker that cannot start from using a whole core. */
const RETRY_DELAY_MS = 5_000;

export function startOcrWorker({ threadCount, readTimeoutMs, onStartSettled }: OcrWorkerOptions): OcrWorker {
  let child: ChildProcess;
  let state: WorkerState;
  let isClosed = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let resolveRead: ((result: WorkerResult) => void) | undefined;

  function startChild(): void {
    state = 'starting';
    child = fork(path.join(__dirname, 'worker-main.ts'), [String(threadCount)], {
      // tsx reads the import alias from the tsconfig.json of the working directory.
      cwd: path.join(__dirname, '..', '..'),
      execArgv: ['--require', 'tsx/cjs'],
      serialization: 'advanced',
    });
    child.on('message', handleMessage).on('error', killChild).on('close', handleExit);
    timer = setTimeout(killChild, START_TIMEOUT_MS);
  }

  function killChild(): void {
    child.kill('SIGKILL');
  }

  function handleMessage(message: WorkerMessage): void {
    if (child.killed) return;
    clearTimeout(timer);
    state = 'idle';
    if (message.kind === 'READY') onStartSettled();
    else resolveRead?.(message);
  }

  function handleExit(): void {
    const hasStarted = state !== 'starting';
    clearTimeout(timer);
    state = 'stopped';
    resolveRead?.({ kind: 'WORKER_FAILED' });
    if (!hasStarted) onStartSettled();
    if (isClosed) return;
    if (hasStarted) startChild();
    else timer = setTimeout(startChild, RETRY_DELAY_MS);
  }

  startChild();
  return {
    getState: () => state,
    readPhoto(photo) {
      state = 'busy';
      timer = setTimeout(killChild, readTimeoutMs);
      child.send(photo);
      return new Promise((resolve) => (resolveRead = resolve));
    },
    async close() {
      isClosed = true;
      clearTimeout(timer);
      if (state === 'stopped') return;
      killChild();
      await new Promise((resolve) => child.once('close', resolve));
    },
  };
}
