import * as Crypto from 'expo-crypto';
import type { Api } from '../../api/Api';
import { secureStorage } from '../../services/secureStorage';
import { returnAddress } from '../../services/signInBrowser';
import { beginSession } from '../../store/signedIn';
import { createMutex } from '../../utils/createMutex';

// Stored, because the system may stop the app while the person fetches the code from their mail.
const ATTEMPT_KEY = 'outgate.sign-in';

interface Attempt {
  state: string;
  verifier: string;
  challenge: string;
}

const challengeFor = async (verifier: string) => {
  const digest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: Crypto.CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
};

export const newAttempt = async (): Promise<Attempt> => {
  const verifier = Crypto.randomUUID() + Crypto.randomUUID();
  return { state: Crypto.randomUUID(), verifier, challenge: await challengeFor(verifier) };
};

const storedAttempt = async () => {
  const stored = await secureStorage.getItem(ATTEMPT_KEY);
  return stored ? (JSON.parse(stored) as Attempt) : null;
};

/**
 * Returns the address of the sign-in page for a PKCE exchange. An attempt is reused until it is
 * redeemed: its page may still be open, and its mailed code works only for it.
 */
export const beginAttempt = async (api: Api, fresh: Attempt) => {
  const stored = await storedAttempt();
  const attempt = stored?.challenge ? stored : fresh;
  await secureStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
  return api.signInUrl({
    redirect_uri: returnAddress(),
    state: attempt.state,
    code_challenge: attempt.challenge,
  });
};

const redeem = async (api: Api, link: string) => {
  const answer = new URLSearchParams(link.split(/[?#]/)[1]);
  const attempt = await storedAttempt();
  if (attempt?.state !== answer.get('state')) return;

  const session = await api.openSession({
    grant: answer.get('grant') ?? '',
    code_verifier: attempt.verifier,
  });
  await secureStorage.removeItem(ATTEMPT_KEY);
  await beginSession({ ...session, centerId: null });
};

const withLock = createMutex();

/**
 * Signs in with a return link that matches the current attempt, and ignores any other. Links are
 * handled one at a time, since the same one can arrive from both the browser and the system.
 */
export const finishAttempt = (api: Api, link: string) => withLock(() => redeem(api, link));
