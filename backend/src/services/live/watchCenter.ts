import { randomInt } from 'node:crypto';
import { requireCenter, type Caller } from '@outgate/domain';
import { encodeEvents, openEventStream } from '../../core/eventStream.ts';
import type { Parts } from '../../core/parts.ts';
import { identify } from '../sessions.ts';
import type { Audience } from './audience.ts';

const PING = encodeEvents('ping');
const PING_EVERY_MS = 20_000;

/** Phones keep every byte of a stream, so each lasts 4 to 6 minutes, and they don't end together. */
const pingsInALife = () => randomInt(12, 19);

/** A stream of a center's changes, for as long as this session may see them. */
export const watchCenter = async (
  parts: Pick<Parts, 'pool' | 'clock'> & { audience: Audience },
  caller: Caller,
  { centerId, token }: { centerId: string; token: string },
) => {
  requireCenter(caller, centerId);
  const confirmAccess = async () => requireCenter(await identify(parts, token), centerId);
  const stream = openEventStream();
  stream.send(PING);

  let pingsLeft = pingsInALife();
  const pinging = setInterval(() => {
    if (--pingsLeft <= 0) return stream.end();
    // A session that runs out sends no notice.
    confirmAccess().then(
      () => stream.send(PING),
      () => stream.end(),
    );
  }, PING_EVERY_MS);
  stream.body.once('close', () => clearInterval(pinging));

  try {
    await parts.audience.admit({ userId: caller.user.id, centerId, stream });
    // Access may have ended after the request was let in, but before its notice could be heard.
    await confirmAccess();
  } catch (error) {
    stream.body.destroy();
    throw error;
  }
  return stream.body;
};
