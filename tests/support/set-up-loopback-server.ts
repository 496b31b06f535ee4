import { once } from 'node:events';
import { createServer } from 'node:http';

/** Returns a function that starts an HTTP server and returns its URL. Each server is closed after the test. */
export function setUpLoopbackServer() {
  const servers = [];
  afterEach(() => {
    for (const server of servers.splice(0)) server.close().closeAllConnections();
  });

  return async function startServer(handleRequest) {
    const server = createServer(handleRequest).listen(0, '127.0.0.1');
    servers.push(server);
    await once(server, 'listening');
    return `http://127.0.0.1:${server.address().port}`;
  };
}
