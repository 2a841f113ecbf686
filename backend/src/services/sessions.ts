import { DAY, instantAt, Refusal, type Caller, type Session } from '@outgate/domain';
import type { Parts } from '../core/parts.ts';
import { digestOf, newSecret } from '../core/secrets.ts';
import { announceAccessChange } from '../repositories/notices.ts';
import { deleteSession, findIdentity, insertSession } from '../repositories/sessions.ts';

type SessionParts = Pick<Parts, 'pool' | 'clock'>;

const SESSION_LIFE = 7 * DAY;

/** Reads the person afresh, so that a change to them applies from their next request. */
export const identify = async ({ pool, clock }: SessionParts, token: string): Promise<Caller> => {
  const token_hash = digestOf(token).toString('hex');
  const identity = token && (await findIdentity(pool, { token_hash, now: clock.now() }));
  if (!identity) throw new Refusal('unauthorized', 'Your session has ended. Sign in again');
  return identity;
};

export const openSession = async (parts: SessionParts, userId: string): Promise<Session> => {
  const token = newSecret();
  const expires_at = instantAt(parts.clock.now().getTime() + SESSION_LIFE);
  await insertSession(parts.pool, digestOf(token), userId, expires_at);
  return { token, expires_at, ...(await identify(parts, token)) };
};

export const closeSession = async ({ pool }: SessionParts, { user }: Caller, token: string) => {
  await deleteSession(pool, digestOf(token));
  await announceAccessChange(pool, [user.id]);
};
