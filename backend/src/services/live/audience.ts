import { Refusal } from '@outgate/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import { encodeEvents, type EventStream } from '../../core/eventStream.ts';
import { listen, type Listener } from '../../repositories/listener.ts';

export interface Watcher {
  userId: string;
  centerId: string;
  stream: EventStream;
}

/** Everyone who has a stream open on this server. */
export interface Audience {
  /** Once this resolves, the watcher hears every change until their stream closes. */
  admit(watcher: Watcher): Promise<void>;
  /** Ends every stream, and admits nobody more. */
  close(): Promise<void>;
}

export const gatherAudience = (pool: Pool, log: Pick<FastifyBaseLogger, 'warn'>): Audience => {
  const watchers = new Set<Watcher>();
  let listening: ReturnType<typeof listen> | undefined;
  let closed = false;

  const tell = (centerId: string, events: Buffer) => {
    for (const watcher of watchers) if (watcher.centerId === centerId) watcher.stream.send(events);
  };
  const endAll = () => watchers.forEach(({ stream }) => stream.end());

  const listener: Listener = {
    isWatching(centerId) {
      for (const watcher of watchers) if (watcher.centerId === centerId) return true;
      return false;
    },
    onTrips: (centerId, trips) => tell(centerId, encodeEvents('trip', trips)),
    onSetupChange: (centerId) => tell(centerId, encodeEvents('setup')),
    onAccessChange(userId) {
      for (const watcher of watchers) if (watcher.userId === userId) watcher.stream.end();
    },
    onLost(err) {
      log.warn({ err }, 'lost the connection that streams listen on');
      // The first watcher to come back opens another.
      listening = undefined;
      endAll();
    },
  };

  return {
    async admit(watcher) {
      if (closed) throw new Refusal('unavailable', 'The server is restarting. Try again shortly');
      watchers.add(watcher);
      watcher.stream.body.once('close', () => watchers.delete(watcher));
      listening ??= listen(pool, listener).catch((error) => {
        listening = undefined;
        throw error;
      });
      await listening;
    },
    async close() {
      closed = true;
      endAll();
      const stop = await listening?.catch(() => undefined);
      stop?.();
    },
  };
};
