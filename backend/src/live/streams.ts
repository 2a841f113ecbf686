import { forBoardKey, Refusal } from '@outgate/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import { encodeEvents, openEventStream, type EventStream, type RecordKind } from './eventStream.ts';
import { listen, type Listener } from './listen.ts';

interface Subscription {
  userId: string;
  centerId: string;
  isBoardKey: boolean;
  /** Rejects once the session may no longer see the center. */
  checkAccess: () => Promise<unknown>;
}

/** The streams open on this server. One listening connection feeds them all. */
export const createStreams = (pool: Pool, log: Pick<FastifyBaseLogger, 'warn'>) => {
  const subscribers = new Set<Subscription & { stream: EventStream }>();
  let listening: ReturnType<typeof listen> | undefined;
  let closed = false;

  const subscribersTo = (centerId: string) =>
    [...subscribers].filter((subscriber) => subscriber.centerId === centerId);
  const broadcast = (centerId: string, kind: RecordKind | 'setup', jsonTexts = ['{}']) => {
    const narrow = (json: string) => JSON.stringify(forBoardKey(kind, JSON.parse(json)));
    const whole = encodeEvents(kind, jsonTexts);
    let narrowed: Buffer | undefined;
    for (const { stream, isBoardKey } of subscribersTo(centerId)) {
      stream.send(isBoardKey ? (narrowed ??= encodeEvents(kind, jsonTexts.map(narrow))) : whole);
    }
  };
  const endAll = () => subscribers.forEach(({ stream }) => stream.end());

  const listener: Listener = {
    isWatching: (centerId) => subscribersTo(centerId).length > 0,
    onRecords: broadcast,
    onSetupChange: (centerId) => broadcast(centerId, 'setup'),
    onAccessChange(changedId) {
      for (const { userId, stream } of subscribers) if (userId === changedId) stream.end();
    },
    onLost(err) {
      log.warn({ err }, 'lost the connection that streams listen on');
      // The next stream to open connects again.
      listening = undefined;
      endAll();
    },
  };

  return {
    /** Gives a reply's body that carries every later change at the center. */
    async open(subscription: Subscription) {
      if (closed) throw new Refusal('unavailable', 'The server is restarting. Try again shortly');
      const stream = openEventStream(subscription.checkAccess);
      const subscriber = { ...subscription, stream };
      subscribers.add(subscriber);
      stream.body.once('close', () => subscribers.delete(subscriber));
      listening ??= listen(pool, listener).catch((error) => {
        listening = undefined;
        throw error;
      });
      try {
        await listening;
        // Access may have ended after the request was authorized, but before listening began.
        await subscription.checkAccess();
      } catch (error) {
        stream.body.destroy();
        throw error;
      }
      return stream.body;
    },

    /** Ends every stream and refuses new ones. */
    async close() {
      closed = true;
      endAll();
      const stop = await listening?.catch(() => undefined);
      stop?.();
    },
  };
};
