import { EventEmitter, once } from 'node:events';
import { z } from 'zod';
import { BADGE_READ_TIMEOUT_MS } from '@/utils/api/api-client';
import { startOcrWorker, type WorkerResult, type WorkerState } from './ocr-worker';

export type BadgeReadResult = WorkerResult | { kind: 'BUSY' | 'CANCELLED' };

export const badgeReaderStatusSchema = z.object({
  workerCount: z.int(),
  /** Workers that have loaded their models, whether idle or busy. */
  readyWorkerCount: z.int(),
  busyWorkerCount: z.int(),
  queueLength: z.int(),
});

export interface BadgeReader {
  /** Never rejects. Aborting `signal` drops a photo that is still queued. */
  readBadge: (image: Buffer, signal: AbortSignal) => Promise<BadgeReadResult>;
  /** Whether a photo that arrived now would be read in time. */
  hasCapacity: () => boolean;
  getStatus: () => z.infer<typeof badgeReaderStatusSchema>;
  /** Optional: photos that arrive earlier wait in the queue. Rejects if a worker exits while it starts. */
  waitUntilReady: () => Promise<void>;
  close: () => Promise<void>;
}

interface BadgeReaderOptions {
  workerCount: number;
  threadsPerWorker?: number;
  /** The longest that a photo may take, waiting and reading together. */
  timeoutMs?: number;
}

interface ReadTask {
  image: Buffer;
  deadlineMs: number;
  finishTask: (result: BadgeReadResult) => void;
}

/** The part of the phone's timeout that is left for the upload and the reply. */
const NETWORK_ALLOWANCE_MS = 1_000;
/** The queue is filled to this fraction of the timeout, since read times vary. */
const TARGET_LOAD = 0.75;
const INITIAL_READ_DURATION_MS = 1_000;
/** The weight of the latest read in the moving average of read durations. */
const LATEST_DURATION_WEIGHT = 0.3;

export function createBadgeReader(options: BadgeReaderOptions): BadgeReader {
  const { workerCount, threadsPerWorker = 2, timeoutMs = BADGE_READ_TIMEOUT_MS - NETWORK_ALLOWANCE_MS } = options;
  const queue = new Set<ReadTask>();
  const startEvents = new EventEmitter();
  let readDurationMs = INITIAL_READ_DURATION_MS;

  const workers = Array.from({ length: workerCount }, () =>
    startOcrWorker({
      threadCount: threadsPerWorker,
      readTimeoutMs: timeoutMs,
      onStartSettled() {
        startEvents.emit('settled');
        advanceQueue();
      },
    }),
  );

  function countWorkers(state: WorkerState): number {
    return workers.filter((worker) => worker.getState() === state).length;
  }

  function dispatchNextTask(): void {
    const [task] = queue;
    const worker = workers.find(({ getState }) => getState() === 'idle');
    if (!task || !worker) return;
    queue.delete(task);
    const startedAtMs = performance.now();
    void worker.readPhoto(task.image).then((result) => {
      if (result.kind === 'OK')
        readDurationMs += LATEST_DURATION_WEIGHT * (performance.now() - startedAtMs - readDurationMs);
      task.finishTask(result);
      advanceQueue();
    });
  }

  /** Reads can slow down and workers can stop, so a photo that was accepted may no longer be readable in time. */
  function advanceQueue(): void {
    let aheadCount = 0;
    for (const task of queue) {
      if (performance.now() + estimateDelayMs(aheadCount) > task.deadlineMs) task.finishTask({ kind: 'BUSY' });
      else aheadCount++;
    }
    dispatchNextTask();
  }

  /** The time until a photo has been read, when `aheadCount` others are queued before it. */
  function estimateDelayMs(aheadCount: number): number {
    const occupiedCount = countWorkers('busy') + countWorkers('starting');
    const runningCount = occupiedCount + countWorkers('idle');
    return Math.ceil((occupiedCount + aheadCount + 1) / runningCount) * readDurationMs;
  }

  /** An idle worker always accepts, so that the estimate recovers after slow reads. */
  function hasCapacity(): boolean {
    return countWorkers('idle') > 0 || estimateDelayMs(queue.size) <= TARGET_LOAD * timeoutMs;
  }

  function enqueuePhoto(image: Buffer, signal: AbortSignal): Promise<BadgeReadResult> {
    return new Promise((resolve) => {
      const task = { image, deadlineMs: performance.now() + timeoutMs, finishTask };
      const timer = setTimeout(() => finishTask({ kind: 'BUSY' }), timeoutMs);
      const cancelTask = (): void => finishTask({ kind: 'CANCELLED' });

      function finishTask(result: BadgeReadResult): void {
        queue.delete(task);
        clearTimeout(timer);
        signal.removeEventListener('abort', cancelTask);
        resolve(result);
      }

      signal.addEventListener('abort', cancelTask);
      queue.add(task);
      dispatchNextTask();
    });
  }

  return {
    async readBadge(image, signal) {
      if (signal.aborted) return { kind: 'CANCELLED' };
      return hasCapacity() ? enqueuePhoto(image, signal) : { kind: 'BUSY' };
    },
    hasCapacity,
    getStatus: () => ({
      workerCount,
      readyWorkerCount: countWorkers('idle') + countWorkers('busy'),
      busyWorkerCount: countWorkers('busy'),
      queueLength: queue.size,
    }),
    async waitUntilReady() {
      while (countWorkers('starting') > 0) await once(startEvents, 'settled');
      const failedCount = countWorkers('stopped');
      if (failedCount > 0) throw new Error(`${failedCount} of ${workerCount} OCR workers exited while starting`);
    },
    async close() {
      for (const task of queue) task.finishTask({ kind: 'BUSY' });
      await Promise.all(workers.map((worker) => worker.close()));
    },
  };
}
