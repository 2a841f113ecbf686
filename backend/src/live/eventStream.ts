import { randomInt } from 'node:crypto';
import { Readable } from 'node:stream';

/** A reader this far behind is cut off: starting afresh is quicker for it, and frees our memory. */
const MAX_BACKLOG_BYTES = 1024 * 1024;

export type RecordKind = 'trip' | 'yard_event';

/** Server-sent events of one kind, encoded once for however many readers they have. */
export const encodeEvents = (kind: RecordKind | 'ping' | 'setup' | 'end', jsonTexts = ['{}']) =>
  Buffer.from(jsonTexts.map((json) => `event: ${kind}\ndata: ${json}\n\n`).join(''));

const PING = encodeEvents('ping');
const PING_EVERY_MS = 20_000;

export interface EventStream {
  /** The reply's body. It closes when either side has finished with it. */
  body: Readable;
  send(events: Buffer): void;
  /** Tells the reader to connect again, and closes. */
  end(): void;
}

/** A stream that pings until it is 4 to 6 minutes old, or until `checkAccess` rejects. */
export const openEventStream = (checkAccess: () => Promise<unknown>): EventStream => {
  const body = new Readable({ read() {} });
  let ended = false;
  const stream: EventStream = {
    body,
    send(events) {
      if (body.readableLength > MAX_BACKLOG_BYTES) body.destroy();
      else if (!ended) body.push(events);
    },
    end() {
      stream.send(encodeEvents('end'));
      ended = true;
      // A reader that has stopped would hold the connection for ever, and a shutdown with it.
      if (body.isPaused()) body.destroy();
      else body.push(null);
    },
  };

  // Phones keep every byte of a stream in memory, so streams are short. The length is random so
  // that they don't all reconnect together.
  let pingsLeft = randomInt(12, 19);
  const pinging = setInterval(() => {
    if (--pingsLeft <= 0) return stream.end();
    // Nothing is published when a session expires, so each ping checks.
    checkAccess().then(
      () => stream.send(PING),
      () => stream.end(),
    );
  }, PING_EVERY_MS);
  body.once('close', () => clearInterval(pinging));
  stream.send(PING);
  return stream;
};
