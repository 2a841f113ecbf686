import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Proves that a port can be listened on, and gives it back. By default, any free one. */
export const freePort = async (port = 0, host = '127.0.0.1') => {
  const probe = createServer().listen(port, host);
  await once(probe, 'listening');
  const address = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return address.port;
};
