import { DAY, instantAt, Refusal, type Caller, type Session } from '@outgate/domain';
import type { Dependencies } from '../core/dependencies.ts';
import { digestOf, newSecret } from '../core/secrets.ts';
import { publishAccessChange } from '../live/publish.ts';
import { deleteSession, findIdentity, insertSession } from '../repositories/sessions.ts';

type SessionDependencies = Pick<Dependencies, 'pool' | 'clock'>;

const SESSION_LIFE = 7 * DAY;

/** Reads the person afresh, so that a change to them applies from their next request. */
export const identify = async (
  { pool, clock }: SessionDependencies,
  token: string,
): Promise<Caller> => {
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

export const closeSession = async (
  { pool }: SessionDependencies,
  { user }: Caller,
  token: string,
) => {
  await deleteSession(pool, digestOf(token));
  await publishAccessChange(pool, [user.id]);
};
