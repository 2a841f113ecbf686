import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { Transform, pipeline, type Duplex } from 'node:stream';

/**
 * One phone's line to the server: a proxy that tunnels there and nowhere else. Playwright's offline
 * mode leaves an open stream running; cutting this line does not.
 */
export const openLine = async (serverUrl: string) => {
  const { host, hostname, port } = new URL(serverUrl);
  const tunnels = new Set<Duplex>();
  let isCut = false;
  let isSilent = false;
  const unlessSilent = () =>
    new Transform({ transform: (bytes, _, done) => done(null, isSilent ? undefined : bytes) });

  const proxy = createServer((request) => request.destroy());
  proxy.on('connect', (request, phone) => {
    if (isCut || request.url !== host) return void phone.destroy();
    tunnels.add(phone);
    phone.write('HTTP/1.1 200 OK\r\n\r\n');
    const server = connect({ host: hostname, port: Number(port), noDelay: true });
    pipeline(phone, server, unlessSilent(), phone, () => tunnels.delete(phone));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const line = {
    proxy: { server: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}` },
    wasCut: false,
    cut() {
      isCut = line.wasCut = true;
      for (const tunnel of tunnels) tunnel.destroy();
    },
    silence() {
      isSilent = line.wasCut = true;
    },
    restore() {
      isCut = false;
    },
    close() {
      line.cut();
      proxy.close();
    },
  };
  return line;
};

export type Line = Awaited<ReturnType<typeof openLine>>;
