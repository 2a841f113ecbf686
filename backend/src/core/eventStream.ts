import { Readable } from 'node:stream';

/** A reader this far behind is cut off: starting afresh is quicker for it, and frees our memory. */
const MAX_BACKLOG_BYTES = 1024 * 1024;

/** Server-sent events of one kind, encoded once for however many readers they have. */
export const encodeEvents = (kind: 'ping' | 'trip' | 'setup' | 'end', jsonTexts = ['{}']) =>
  Buffer.from(jsonTexts.map((json) => `event: ${kind}\ndata: ${json}\n\n`).join(''));

export interface EventStream {
  /** The reply's body. It closes when either side has finished with it. */
  body: Readable;
  send(events: Buffer): void;
  /** Tells the reader to connect again, and closes. */
  end(): void;
}

export const openEventStream = (): EventStream => {
  const body = new Readable({ read() {} });
  let ended = false;
  return {
    body,
    send(events) {
      if (body.readableLength > MAX_BACKLOG_BYTES) body.destroy();
      else if (!ended) body.push(events);
    },
    end() {
      this.send(encodeEvents('end'));
      ended = true;
      // A reader that has stopped would hold the connection for ever, and a shutdown with it.
      if (body.isPaused()) body.destroy();
      else body.push(null);
    },
  };
};
