import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRESQL_PORT = 5432;

/** Forwards a loopback port to `targetUrl` for one test, and can simulate an outage of the target. */
export async function startTcpProxy(targetUrl: string) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer((socket) => {
    if (!isAvailable) return socket.resetAndDestroy();
    sockets.add(socket);
    const targetSocket = connect({
      host: hostname,
      port: Number(port) || DEFAULT_POSTGRESQL_PORT,
      noDelay: true,
    });
    pipeline(socket, targetSocket, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const startOutage = () => {
    isAvailable = false;
    for (const socket of sockets) socket.destroy();
  };
  const endOutage = () => {
    isAvailable = true;
  };
  onTestFinished(() => {
    startOutage();
    server.close();
  });

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url: url.href, startOutage, endOutage };
}
