import { DAY, HOUR, instantAt, MINUTE, Refusal } from '@outgate/domain';
import type { SignInCode } from '../../repositories/signIn.ts';

export const CODE_LIFE = 10 * MINUTE;
const TRIES_PER_CODE = 5;

/** A network is known for this long after anybody has signed in from it. */
export const NETWORK_KNOWN_FOR = 30 * DAY;

/**
 * How many codes an address gets in an hour, and how many wrong tries in a day. The total limits
 * guessing. One network cannot use all of it, and neither can all unknown networks together.
 */
const ALLOWANCE = { perNetwork: 10, totalIfUnknown: 15, total: 20 };

/** An address's counted codes, newest first, and the network that wants another code or try. */
export interface Usage {
  codes: SignInCode[];
  network: string;
  isKnownNetwork: boolean;
}

/** Codes issued after this moment still count against their address. */
export const countedSince = (now: Date) => instantAt(now.getTime() - DAY);

const ageOf = (code: SignInCode, now: Date) => now.getTime() - Date.parse(code.issued_at);

export const triesLeft = (code: SignInCode) => TRIES_PER_CODE - code.wrong_tries;

/** In milliseconds: none once the code is used, expired or out of tries. */
export const lifeLeft = (code: SignInCode | undefined, now: Date) =>
  code && !code.used && triesLeft(code) > 0 ? Math.max(0, CODE_LIFE - ageOf(code, now)) : 0;

/** Each limit that applies, with the codes that count against it. */
const limitsOn = ({ codes, network, isKnownNetwork }: Usage) => [
  { most: ALLOWANCE.perNetwork, codes: codes.filter((code) => code.network === network) },
  { most: isKnownNetwork ? ALLOWANCE.total : ALLOWANCE.totalIfUnknown, codes },
];

const tooMany = (what: string, when: string) =>
  new Refusal(
    'too_many_requests',
    `This address has had too many ${what}. Try again ${when}, or ask a supervisor to clear the limit`,
  );

export const requireRoomForTry = (usage: Usage) => {
  for (const { most, codes } of limitsOn(usage)) {
    const wrongTries = codes.reduce((sum, code) => sum + code.wrong_tries, 0);
    if (wrongTries >= most) throw tooMany('wrong codes', 'tomorrow');
  }
};

export const requireRoomForCode = (usage: Usage, now: Date) => {
  requireRoomForTry(usage);
  const oldestCounted = limitsOn(usage).flatMap(({ most, codes }) => codes[most - 1] ?? []);
  const wait = Math.max(0, ...oldestCounted.map((code) => HOUR - ageOf(code, now)));
  if (wait > 0) throw tooMany('codes', `in ${Math.ceil(wait / MINUTE)} min`);
};
