import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { instantAt, invalidInput, MINUTE, Refusal, type User } from '@outgate/domain';
import type { Dependencies } from '../../core/dependencies.ts';
import { digestOf } from '../../core/secrets.ts';
import { renderMail } from '../../core/views.ts';
import type { Db } from '../../database/pool.ts';
import { inTransaction } from '../../database/transaction.ts';
import {
  countWrongTry,
  findLatestCode,
  insertCode,
  isKnownNetwork,
  listCodes,
  lockAddress,
  saveKnownNetwork,
  spendCode,
  type SignInCode,
} from '../../repositories/signIn.ts';
import { findUserByAddress } from '../../repositories/users.ts';
import { issueGrant } from './grants.ts';
import {
  CODE_LIFE,
  countedSince,
  lifeLeft,
  NETWORK_KNOWN_FOR,
  requireRoomForCode,
  requireRoomForTry,
  triesLeft,
  type Usage,
} from './limits.ts';

/** One person signing in on one device. A code is good only in the attempt that asked for it. */
export interface Attempt {
  email: string;
  code_challenge: string;
}

// Keyed, because a plain hash of six digits is easy to reverse. The key is not stored while the code
// is valid.
const hashOf = (code: string, { code_challenge }: Attempt) =>
  createHmac('sha256', code_challenge).update(code).digest();

const codesIn = ({ code_challenge }: Attempt, codes: SignInCode[]) =>
  codes.filter((code) => code.attempt_hash.equals(digestOf(code_challenge)));

const usageFrom = async (
  db: Db,
  network: string,
  codes: SignInCode[],
  now: Date,
): Promise<Usage> => ({
  codes,
  network,
  isKnownNetwork: await isKnownNetwork(db, network, now),
});

const mailCode = (
  { mailer, log }: Dependencies,
  { external_subject: to, name }: User,
  code: string,
) =>
  mailer
    .send({
      to,
      subject: `${code} is your Outgate sign-in code, ${name}`,
      ...renderMail('code', { code, name, minutes: CODE_LIFE / MINUTE }),
    })
    .catch((err: unknown) => log.error({ err }, 'sign-in code not mailed'));

/**
 * Gives how many codes the attempt has asked for, this one included. Neither the reply nor its
 * timing reveals whether the address is known: the mail server is checked and a code is stored for
 * anyone, and the mail is sent after the reply.
 */
export const sendCode = async (deps: Dependencies, attempt: Attempt, network: string) => {
  await deps.mailer.check().catch((err: unknown) => {
    deps.log.error({ err }, 'mail server unavailable');
    throw new Refusal('unavailable', 'Mail cannot be sent right now. Try again in a few minutes');
  });

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const { person, earlier } = await inTransaction(deps.pool, async (db) => {
    await lockAddress(db, attempt.email);
    const now = deps.clock.now();
    const codes = await listCodes(db, attempt.email, countedSince(now));
    requireRoomForCode(await usageFrom(db, network, codes, now), now);
    const person = await findUserByAddress(db, attempt.email);
    await insertCode(db, {
      address: attempt.email,
      network,
      user_id: person?.active ? person.id : null,
      attempt_hash: digestOf(attempt.code_challenge),
      code_hash: hashOf(code, attempt),
      issued_at: now.toISOString(),
    });
    return { person, earlier: codesIn(attempt, codes) };
  });
  if (person?.active) setImmediate(() => void mailCode(deps, person, code));
  return earlier.length + 1;
};

/** Milliseconds for which the attempt's code is still good. */
export const codeLifeLeft = async ({ pool, clock }: Dependencies, attempt: Attempt) => {
  const now = clock.now();
  const [code] = codesIn(attempt, await listCodes(pool, attempt.email, countedSince(now)));
  return lifeLeft(code, now);
};

/** The code that an attempt is waiting for, if it is still good. */
export const awaitedCode = async ({ pool, clock }: Dependencies, code_challenge: string) => {
  const code = await findLatestCode(pool, digestOf(code_challenge));
  const left = lifeLeft(code, clock.now());
  return code && left ? { email: code.address, lifeLeft: left } : undefined;
};

const wrongCode = (left: number) => {
  const next = left ? `${left} ${left === 1 ? 'try' : 'tries'} left` : 'Ask for a new one';
  return invalidInput({ code: `That code is not right. ${next}` });
};

/** Exchanges the right code for a grant. */
export const redeemCode = async (
  { pool, clock }: Dependencies,
  attempt: Attempt,
  typed: string,
) => {
  const digits = typed.replace(/\D/g, '');
  if (digits.length !== 6) throw invalidInput({ code: 'Enter the six digits from the mail' });

  const outcome = await inTransaction(pool, async (db) => {
    await lockAddress(db, attempt.email);
    const now = clock.now();
    const codes = await listCodes(db, attempt.email, countedSince(now));
    const [code] = codesIn(attempt, codes);
    if (!code || !lifeLeft(code, now)) {
      throw invalidInput({ code: 'This code can no longer be used. Ask for a new one' });
    }
    // Counted against the network that asked for the code: the phone may have changed networks since.
    requireRoomForTry(await usageFrom(db, code.network, codes, now));
    if (timingSafeEqual(code.code_hash, hashOf(digits, attempt)) && code.user_id) {
      await spendCode(db, code.id);
      await saveKnownNetwork(db, code.network, instantAt(now.getTime() + NETWORK_KNOWN_FOR));
      return issueGrant(db, code.user_id, attempt.code_challenge, now);
    }
    await countWrongTry(db, code.id);
    // Returned, since throwing here would roll the count back.
    return wrongCode(triesLeft(code) - 1);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
};
