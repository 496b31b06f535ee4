import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createBadgeReader } from '@/server/ocr/badge-reader';

const PHOTO = readFileSync('dev/samples/barcode-worcester.jpg');
const NOT_A_PHOTO = Buffer.from('text');
const LONG_TIMEOUT_MS = 60_000;

let reader;
let workerProcess;
const recordWorkerProcess = (message) => (workerProcess = message.process);
const readBadge = (photo, signal = new AbortController().signal) => reader.readBadge(photo, signal);

async function startReader(timeoutMs = LONG_TIMEOUT_MS) {
  reader = createBadgeReader({ workerCount: 1, threadsPerWorker: 1, timeoutMs });
  await reader.waitUntilReady();
}

beforeAll(() => subscribe('child_process', recordWorkerProcess));
afterAll(() => unsubscribe('child_process', recordWorkerProcess));

describe('the queue', () => {
  beforeAll(() => startReader());
  afterAll(() => reader.close());

  test('refuses a photo that it could not read in time, ahead of those it accepted', async () => {
    const reads = Array.from({ length: 100 }, () => readBadge(NOT_A_PHOTO));
    const firstResult = await Promise.race(reads);
    await Promise.all(reads);

    expect(firstResult).toEqual({ kind: 'BUSY' });
  });

  test('gives each queued photo its own result', async () => {
    const results = await Promise.all([readBadge(PHOTO), readBadge(NOT_A_PHOTO), readBadge(PHOTO)]);

    expect(results.map(({ kind }) => kind)).toEqual(['OK', 'NOT_AN_IMAGE', 'OK']);
  });

  test('reports its load', async () => {
    const reads = [readBadge(NOT_A_PHOTO), readBadge(NOT_A_PHOTO)];
    const status = reader.getStatus();
    await Promise.all(reads);

    expect(status).toEqual({ workerCount: 1, readyWorkerCount: 1, busyWorkerCount: 1, queueLength: 1 });
  });

  test('drops a queued photo when its signal aborts', async () => {
    const controller = new AbortController();
    const reads = [readBadge(NOT_A_PHOTO), readBadge(PHOTO, controller.signal)];
    controller.abort();
    const { queueLength } = reader.getStatus();
    await Promise.all(reads);

    expect(queueLength).toBe(0);
  });
});

describe('a failing worker', () => {
  afterEach(() => reader.close());

  test('loses only the photo that it was reading when it crashed', async () => {
    await startReader();
    const reads = [readBadge(PHOTO), readBadge(PHOTO)];
    workerProcess.kill('SIGKILL');

    expect((await Promise.all(reads)).map(({ kind }) => kind)).toEqual(['WORKER_FAILED', 'OK']);
  });

  test('is replaced when it crashes while idle', async () => {
    await startReader();
    workerProcess.kill('SIGKILL');
    await once(workerProcess, 'close');

    expect((await readBadge(PHOTO)).kind).toBe('OK');
  });

  test('is replaced when it hangs', async () => {
    await startReader(2_000);
    workerProcess.kill('SIGSTOP');
    await Promise.all([readBadge(PHOTO), once(workerProcess, 'close')]);
    await reader.waitUntilReady();

    expect(await readBadge(NOT_A_PHOTO)).toEqual({ kind: 'NOT_AN_IMAGE' });
  });

  test('makes waitUntilReady reject when it exits while starting', async () => {
    const start = startReader();
    workerProcess.kill('SIGKILL');

    await expect(start).rejects.toThrow('1 of 1 OCR workers exited while starting');
  });
});
