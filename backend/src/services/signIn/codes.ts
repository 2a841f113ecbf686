import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';
import { invalidInput, MINUTE, Refusal } from '@outgate/domain';
import type { Parts } from '../../core/parts.ts';
import { digestOf } from '../../core/secrets.ts';
import { renderMail } from '../../core/views.ts';
import { inTransaction } from '../../database/transaction.ts';
import {
  countWrongTry,
  findLatestCode,
  insertCode,
  listCodes,
  lockAddress,
  spendCode,
  type SignInCode,
} from '../../repositories/signInCodes.ts';
import { findUserByAddress } from '../../repositories/users.ts';
import { issueGrant } from './grants.ts';
import {
  CODE_LIFE,
  countedSince,
  lifeLeft,
  requireRoomForCode,
  requireRoomForTry,
  triesLeft,
} from './limits.ts';

/** One person signing in on one device. A code is good only in the attempt that asked for it. */
export interface Attempt {
  email: string;
  code_challenge: string;
}

// A plain hash of six digits is undone in a blink. The key is not stored while the code is live.
const hashOf = (code: string, { code_challenge }: Attempt) =>
  createHmac('sha256', code_challenge).update(code).digest();

const latestIn = ({ code_challenge }: Attempt, codes: SignInCode[]) =>
  codes.find((code) => code.attempt_hash.equals(digestOf(code_challenge)));

const mailCode = ({ mailer, log }: Parts, to: string, code: string) =>
  mailer
    .send({
      to,
      subject: `${code} is your Outgate sign-in code`,
      ...renderMail('code', { code, minutes: CODE_LIFE / MINUTE }),
    })
    .catch((err: unknown) => log.error({ err }, 'sign-in code not mailed'));

/**
 * Nothing that the asker can see or time tells whether the address is known: the mail server is
 * checked and a code is stored for anyone, and the mail itself leaves after the reply.
 */
export const sendCode = async (parts: Parts, attempt: Attempt): Promise<void> => {
  await parts.mailer.check().catch((err: unknown) => {
    parts.log.error({ err }, 'mail server unavailable');
    throw new Refusal('unavailable', 'Mail cannot be sent right now. Try again in a few minutes');
  });

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const isKnown = await inTransaction(parts.pool, async (db) => {
    await lockAddress(db, attempt.email);
    const now = parts.clock.now();
    requireRoomForCode(await listCodes(db, attempt.email, countedSince(now)), now);
    const person = await findUserByAddress(db, attempt.email);
    await insertCode(db, {
      address: attempt.email,
      user_id: person?.active ? person.id : null,
      attempt_hash: digestOf(attempt.code_challenge),
      code_hash: hashOf(code, attempt),
      issued_at: now.toISOString(),
    });
    return person?.active;
  });
  if (isKnown) setImmediate(() => void mailCode(parts, attempt.email, code));
};

/** Milliseconds for which the attempt's code is still good. */
export const codeLifeLeft = async ({ pool, clock }: Parts, attempt: Attempt) => {
  const now = clock.now();
  return lifeLeft(latestIn(attempt, await listCodes(pool, attempt.email, countedSince(now))), now);
};

/** The code that an attempt is waiting for, if it is still good. */
export const awaitedCode = async ({ pool, clock }: Parts, code_challenge: string) => {
  const code = await findLatestCode(pool, digestOf(code_challenge));
  const left = lifeLeft(code, clock.now());
  return code && left ? { email: code.address, lifeLeft: left } : undefined;
};

const wrongCode = (left: number) => {
  const next = left ? `${left} ${left === 1 ? 'try' : 'tries'} left` : 'Ask for a new one';
  return invalidInput({ code: `That code is not right. ${next}` });
};

/** Exchanges the right code for a grant. */
export const redeemCode = async ({ pool, clock }: Parts, attempt: Attempt, typed: string) => {
  const digits = typed.replace(/\D/g, '');
  if (digits.length !== 6) throw invalidInput({ code: 'Enter the six digits from the mail' });

  const outcome = await inTransaction(pool, async (db) => {
    await lockAddress(db, attempt.email);
    const now = clock.now();
    const codes = await listCodes(db, attempt.email, countedSince(now));
    requireRoomForTry(codes);
    const code = latestIn(attempt, codes);
    if (!code || !lifeLeft(code, now)) {
      throw invalidInput({ code: 'This code can no longer be used. Ask for a new one' });
    }
    if (timingSafeEqual(code.code_hash, hashOf(digits, attempt)) && code.user_id) {
      await spendCode(db, code.id);
      return issueGrant(db, code.user_id, attempt.code_challenge, now);
    }
    await countWrongTry(db, code.id);
    // Returned, since throwing here would roll the count back.
    return wrongCode(triesLeft(code) - 1);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
};
