import { once } from 'node:events';
import net from 'node:net';

/** A loopback TCP proxy to PostgreSQL, so that a test can cut the connection to a shared cluster. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();

  function forwardData(source, destination) {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  const server = net.createServer((clientSocket) => {
    const databaseSocket = net.connect(port || 5432, hostname);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  const listenOnPort = (listenPort) => once(server.listen(listenPort, '127.0.0.1'), 'listening');
  await listenOnPort(0);
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;

  return {
    url: proxyUrl.href,
    /** Leaves the current connections open, and forwards nothing more on them. */
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
    async stop() {
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
    restart: () => listenOnPort(proxyUrl.port),
  };
}
