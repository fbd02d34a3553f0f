import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

/** Serves the exported web build in `directory` on a free loopback port. */
export async function startStaticServer(directory: string) {
  const server = createServer(sirv(directory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    server,
    url: `http://127.0.0.1:${port}`,
    stopServer() {
      server.close();
      server.closeAllConnections();
    },
  };
}
