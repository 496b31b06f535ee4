import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { retry } from 'es-toolkit/function';
import getPort from 'get-port';

export interface Preview {
  url: string;
  stopPreview: () => Promise<void>;
}

const POLL_OPTIONS = { retries: 480, delay: 250 };

async function requestText(url: string): Promise<string> {
  const response = await fetch(url);
  const text = await response.text();
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}: ${text}`);
  return text;
}

/** Runs `npm run dev` on free ports, and resolves once the API answers and the app's bundle is built. */
export async function startPreview(databaseUrl: string): Promise<Preview> {
  const [apiPort, previewPort] = [await getPort(), await getPort()];
  const url = `http://localhost:${previewPort}`;
  const env = { PORT: String(apiPort), PREVIEW_PORT: String(previewPort), DATABASE_URL: databaseUrl, CI: '1' };
  // `detached` gives it a process group, so that one signal stops the API and Metro too.
  const devProcess = spawn('npm', ['run', 'dev'], {
    detached: true,
    env: { ...process.env, ...env, NODE_ENV: 'development' },
  });
  const closePromise = once(devProcess, 'close');
  let output = '';
  for (const stream of [devProcess.stdout, devProcess.stderr]) stream.on('data', (chunk) => (output += String(chunk)));

  function interruptProcessGroup(): void {
    if (devProcess.pid && devProcess.exitCode === null && devProcess.signalCode === null)
      process.kill(-devProcess.pid, 'SIGINT');
  }
  process.once('exit', interruptProcessGroup);
  process.once('SIGINT', () => process.exit(130));

  try {
    await retry(() => requestText(`http://localhost:${apiPort}/health`), POLL_OPTIONS);
    const html = await retry(() => requestText(url), POLL_OPTIONS);
    await requestText(url + /<script src="([^"]+)"/.exec(html)?.[1]);
  } catch (error) {
    interruptProcessGroup();
    throw new Error(`npm run dev did not start. Its output:\n${output}`, { cause: error });
  }

  return {
    url,
    stopPreview: async () => {
      interruptProcessGroup();
      await closePromise;
    },
  };
}
