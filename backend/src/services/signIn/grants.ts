import { instantAt, MINUTE, Refusal, type Session } from '@outgate/domain';
import type { SessionRequest } from '@outgate/domain/schemas';
import type { Dependencies } from '../../core/dependencies.ts';
import { digestOf, newSecret } from '../../core/secrets.ts';
import type { Db } from '../../database/pool.ts';
import { insertGrant, takeGrant } from '../../repositories/signIn.ts';
import { openSession } from '../sessions.ts';

const GRANT_LIFE = 2 * MINUTE;

/** What the return link carries. It is of no use to anyone but the app that made the challenge. */
export const issueGrant = async (db: Db, user_id: string, code_challenge: string, now: Date) => {
  const grant = newSecret();
  const expires_at = instantAt(now.getTime() + GRANT_LIFE);
  await insertGrant(db, { grant_hash: digestOf(grant), user_id, code_challenge, expires_at });
  return grant;
};

export const redeemGrant = async (
  deps: Dependencies,
  { grant, code_verifier }: SessionRequest,
): Promise<Session> => {
  const taken = await takeGrant(deps.pool, digestOf(grant), deps.clock.now());
  if (taken?.code_challenge !== digestOf(code_verifier).toString('base64url')) {
    throw new Refusal('unauthorized', 'Sign-in failed, try again');
  }
  return openSession(deps, taken.user_id);
};
