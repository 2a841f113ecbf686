import { DAY, instantAt, keyIdentity, Refusal, type Caller, type Session } from '@outgate/domain';
import type { Dependencies } from '../core/dependencies.ts';
import { digestOf, KEY_PREFIX, newSecret } from '../core/secrets.ts';
import { publishAccessChange } from '../live/publish.ts';
import { findKeyAndMarkUsed } from '../repositories/keys.ts';
import { deleteSession, findIdentity, insertSession } from '../repositories/sessions.ts';
import { revokeKey } from './admin/keys.ts';

type SessionDependencies = Pick<Dependencies, 'pool' | 'clock'>;

const SESSION_LIFE = 7 * DAY;

const identifyKey = async ({ pool, clock }: SessionDependencies, token: string) => {
  const key = await findKeyAndMarkUsed(pool, digestOf(token), clock.now());
  if (!key) throw new Refusal('unauthorized', 'This key is unknown, expired or revoked');
  return keyIdentity(key, key.center);
};

/** Reads the caller afresh, so that a change to them applies from their next request. */
export const identify = async (
  { pool, clock }: SessionDependencies,
  token: string,
): Promise<Caller> => {
  if (token.startsWith(KEY_PREFIX)) return identifyKey({ pool, clock }, token);
  const identity = token && (await findIdentity(pool, digestOf(token), clock.now()));
  if (!identity) throw new Refusal('unauthorized', 'Your session has ended. Sign in again');
  return identity;
};

export const openSession = async (deps: SessionDependencies, userId: string): Promise<Session> => {
  const token = newSecret();
  const expires_at = instantAt(deps.clock.now().getTime() + SESSION_LIFE);
  await insertSession(deps.pool, digestOf(token), userId, expires_at);
  return { token, expires_at, ...(await identify(deps, token)) };
};

/** A wall screen that signs out revokes its key. */
export const closeSession = async (deps: SessionDependencies, caller: Caller, token: string) => {
  if (caller.key) return void (await revokeKey(deps, caller, caller.user.id));
  await deleteSession(deps.pool, digestOf(token));
  await publishAccessChange(deps.pool, [caller.user.id]);
};
