import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { onTestFinished } from 'vitest';

async function* eventsIn(reply: IncomingMessage) {
  let unfinished = '';
  for await (const text of reply.setEncoding('utf8')) {
    const frames = (unfinished + text).split('\n\n');
    unfinished = frames.pop()!;
    for (const frame of frames) {
      const [, kind, data] = /^event: (\w+)\ndata: ([^\n]+)$/.exec(frame)!;
      yield { kind, data: JSON.parse(data!) };
    }
  }
}

/** Opens a center's stream on a real port. It is read only as fast as `next` is called. */
export const openStream = async (
  origin: string,
  { token }: { token: string },
  centerId: string,
) => {
  const headers = { authorization: `Bearer ${token}`, 'accept-encoding': 'gzip, br' };
  const request = get(`${origin}/api/v1/stream?center=${centerId}`, { headers, agent: false });
  onTestFinished(() => void request.destroy());
  const [reply] = (await once(request, 'response')) as [IncomingMessage];
  const events = eventsIn(reply);
  return {
    reply,
    /** The next event, or nothing once the server has closed the stream. */
    next: async () => (await events.next()).value,
    /** The kinds of all the events from here until the stream closes. */
    async rest() {
      const kinds = [];
      for await (const { kind } of events) kinds.push(kind);
      return kinds;
    },
  };
};
