import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export interface ServerProcess {
  baseUrl: string;
  pid: number;
  /** Standard output and standard error so far. */
  outputLines: string[];
  /** Sends SIGTERM and resolves with the exit code. */
  stopServer: () => Promise<number | null>;
}

/** Starts an API entry point on a free loopback port, and resolves when it listens. */
export async function startServerProcess(
  environment: Record<string, string>,
  entryPoint = 'server/main.ts',
): Promise<ServerProcess> {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPoint], {
    cwd: path.join(__dirname, '..', '..'),
    env: { ...process.env, PORT: '0', OCR_WORKER_COUNT: '1', ...environment },
  });
  const closed = once(child, 'close');
  const outputLines: string[] = [];

  const baseUrl = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        outputLines.push(line);
        const address = /listening at (http:\/\/[\d.:]+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    child.once('close', () => reject(new Error(`${entryPoint} exited: ${outputLines.join('\n')}`)));
  });

  async function stopServer(): Promise<number | null> {
    child.kill('SIGTERM');
    await closed;
    return child.exitCode;
  }
  return { baseUrl, pid: child.pid!, outputLines, stopServer };
}
