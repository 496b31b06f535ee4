import { once } from 'node:events';
import { createServer } from 'node:http';
import { readInputFile } from '@/server/commands/read-input-file';

async function downloadFrom(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return readInputFile(`http://127.0.0.1:${server.address().port}/pcdb.dat`, '.').finally(() => {
    server.close();
    server.closeAllConnections();
  });
}

test('downloads a URL', async () => {
  expect(String(await downloadFrom((_request, response) => response.end('$001')))).toBe('$001');
});

test('names the status of a failed download', async () => {
  await expect(downloadFrom((_request, response) => response.writeHead(404).end())).rejects.toThrow('HTTP status 404');
});

test('refuses a download that is cut short', async () => {
  const download = downloadFrom((_request, response) => response.write('id,make', () => response.destroy()));

  await expect(download).rejects.toThrow('Cannot read');
});

test('refuses a file above 30 MB', async () => {
  const download = downloadFrom((_request, response) => response.end(Buffer.alloc(30_000_001)));

  await expect(download).rejects.toThrow('larger than 30 MB');
});
