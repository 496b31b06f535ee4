import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export interface DatabaseProxy {
  /** The database's URL through the proxy. */
  url: string;
  /** Drops every connection, open and new, as when PostgreSQL has stopped. */
  dropConnections: () => void;
  /** Keeps connections open and forwards nothing, as when its host has frozen. These never recover. */
  hangConnections: () => void;
  /** Forwards new connections again. */
  resumeForwarding: () => void;
  close: () => void;
}

/** A TCP proxy on loopback, to make a database fail for one client without stopping PostgreSQL. */
export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let mode: 'FORWARD' | 'DROP' | 'HANG' = 'FORWARD';

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
    if (mode === 'FORWARD') source.pipe(destination);
  }

  function dropConnections(): void {
    mode = 'DROP';
    for (const socket of sockets) socket.destroy();
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (mode === 'DROP') return void clientSocket.resetAndDestroy();
    const databaseSocket = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    dropConnections,
    hangConnections: () => {
      mode = 'HANG';
      for (const socket of sockets) socket.unpipe();
    },
    resumeForwarding: () => {
      mode = 'FORWARD';
    },
    close: () => {
      dropConnections();
      server.close();
    },
  };
}
