import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Binds and releases loopback `port`. Rejects if it is in use; for `port` 0, resolves to a free one. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}
