import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/**
 * A TCP proxy in front of PostgreSQL. A frozen connection stays open and carries nothing, which is
 * how a paused process or a silent network looks from either end.
 */
export const startDatabaseProxy = async (databaseUrl: string) => {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let frozen = false;
  let trigger: { text: string; onSeen: () => void } | undefined;

  const freezeOpenConnections = () => sockets.forEach((socket) => socket.pause());
  const freeze = () => {
    frozen = true;
    freezeOpenConnections();
  };

  const relay = (from: Socket, to: Socket) => {
    sockets.add(from);
    from.on('data', (bytes) => {
      to.write(bytes);
      if (!trigger || !bytes.includes(trigger.text)) return;
      freeze();
      trigger.onSeen();
      trigger = undefined;
    });
    from.on('error', () => {});
    // A paused socket can still notice that it was closed, and must not pass that on yet.
    from.on('close', () => (from.isPaused() ? from.once('resume', () => to.end()) : to.end()));
    if (frozen) from.pause();
  };

  const proxy = createServer({ noDelay: true }, (server) => {
    const database = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    relay(server, database);
    relay(database, server);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;

  return {
    url: Object.assign(new URL(databaseUrl), { host }).href,
    freeze,
    /** New connections work, as after a failover or when a firewall has forgotten the old ones. */
    freezeOpenConnections,
    /** Freezes once this text has passed through. */
    freezeAfter: (text: string) => new Promise<void>((onSeen) => (trigger = { text, onSeen })),
    thaw() {
      frozen = false;
      sockets.forEach((socket) => socket.resume());
    },
    close() {
      proxy.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
};
