import { DAY, HOUR, instantAt, MINUTE, Refusal } from '@outgate/domain';
import type { SignInCode } from '../../repositories/signInCodes.ts';

export const CODE_LIFE = 10 * MINUTE;
const TRIES_PER_CODE = 5;
const CODES_PER_HOUR = 10;
const WRONG_TRIES_PER_DAY = 20;

/** Codes issued after this moment still count against their address. */
export const countedSince = (now: Date) => instantAt(now.getTime() - DAY);

const ageOf = (code: SignInCode, now: Date) => now.getTime() - Date.parse(code.issued_at);

export const triesLeft = (code: SignInCode) => TRIES_PER_CODE - code.wrong_tries;

/** In milliseconds: none once the code is used, expired or out of tries. */
export const lifeLeft = (code: SignInCode | undefined, now: Date) =>
  code && !code.used && triesLeft(code) > 0 ? Math.max(0, CODE_LIFE - ageOf(code, now)) : 0;

/** `codes` are the address's counted ones, newest first. */
export const requireRoomForTry = (codes: SignInCode[]) => {
  if (codes.reduce((sum, code) => sum + code.wrong_tries, 0) < WRONG_TRIES_PER_DAY) return;
  throw new Refusal(
    'too_many_requests',
    `This address has had ${WRONG_TRIES_PER_DAY} wrong codes in a day. Try again tomorrow, or ask a supervisor to clear the limit`,
  );
};

export const requireRoomForCode = (codes: SignInCode[], now: Date) => {
  requireRoomForTry(codes);
  const oldestCounted = codes[CODES_PER_HOUR - 1];
  const wait = oldestCounted ? HOUR - ageOf(oldestCounted, now) : 0;
  if (wait <= 0) return;
  throw new Refusal(
    'too_many_requests',
    `An address gets at most ${CODES_PER_HOUR} codes an hour. Try again in ${Math.ceil(wait / MINUTE)} min, or ask a supervisor to clear the limit`,
  );
};
