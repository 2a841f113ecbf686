import type { Identity, Instant } from '@outgate/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { watchOtherTabs } from '../services/browserTab';
import { deviceStorage } from '../services/deviceStorage';
import { secureStorage } from '../services/secureStorage';
import { dropDrafts } from './drafts';

const TOKEN_KEY = 'outgate.token';
const IDENTITY_KEY = 'outgate.identity';

export interface SignedInSession extends Identity {
  token: string;
  /** Unknown for a session that the first release stored. */
  expires_at?: Instant;
  /** The center that the person works in now, unless they have yet to pick one. */
  centerId: string | null;
}

interface SignedIn {
  /** Undefined until storage has been read; null when nobody is signed in. */
  session: SignedInSession | null | undefined;
  /** Why the last session ended. */
  endedBy: 'signOut' | 'server' | null;
}

export const useSignedIn = create<SignedIn>(() => ({ session: undefined, endedBy: null }));

/** The session, for screens that a person with no center also sees. */
export const useSession = () => {
  const session = useSignedIn((state) => state.session);
  if (!session) throw new Error('useSession needs a signed-in person');
  return session;
};

/** A person's only center, or else the one that they picked. */
export const centerOf = ({ centers, centerId }: SignedInSession) =>
  centers.length === 1 ? centers[0] : centers.find(({ id }) => id === centerId);

// Full storage must not stop anyone working: at worst they sign in again after a restart.
const remember = ({ token, ...identity }: SignedInSession) =>
  deviceStorage
    .setItem(IDENTITY_KEY, JSON.stringify(identity))
    .then(() => secureStorage.setItem(TOKEN_KEY, token))
    .catch(() => undefined);

/** Needs no network, so that starting with no signal stays signed in. */
export const restoreSession = async () => {
  const [token, identity] = await Promise.all([
    secureStorage.getItem(TOKEN_KEY),
    deviceStorage.getItem(IDENTITY_KEY),
  ]).catch(() => []);
  const known = identity ? (JSON.parse(identity) as Omit<SignedInSession, 'token'>) : null;
  useSignedIn.setState({ session: token && known ? { ...known, token } : null, endedBy: null });
};

/** Signing in or out in one browser tab does so in all of them. */
export const followOtherTabs = () => watchOtherTabs(TOKEN_KEY, () => void restoreSession());

export const beginSession = async (opened: SignedInSession) => {
  const before = useSignedIn.getState().session;
  // A person who signs in again before their session ends stays in their center.
  const session =
    before?.user.id === opened.user.id ? { ...opened, centerId: before.centerId } : opened;
  await remember(session);
  useSignedIn.setState({ session, endedBy: null });
};

const amendSession = (fields: Partial<SignedInSession>) => {
  const before = useSignedIn.getState().session;
  const session = before && replaceEqualDeep(before, { ...before, ...fields });
  if (!session || session === before) return;
  useSignedIn.setState({ session });
  void remember(session);
};

/** Updates the stored identity from the server's, if this token is still the current one. */
export const refreshIdentity = (token: string, { user, centers }: Identity) => {
  const { session } = useSignedIn.getState();
  if (session?.token !== token) return;
  // They stay where they are working, whichever centers they gain or get back.
  amendSession({ user, centers, centerId: centerOf(session)?.id ?? null });
};

export const chooseCenter = (centerId: string) => amendSession({ centerId });

/** Forgets the session on this phone. It leaves the queue alone, and does not tell the server. */
export const endSession = async (endedBy: 'signOut' | 'server') => {
  const userId = useSignedIn.getState().session?.user.id;
  if (endedBy === 'signOut') dropDrafts(({ ownerId }) => ownerId === userId);
  useSignedIn.setState({ session: null, endedBy });
  await Promise.all([secureStorage.removeItem(TOKEN_KEY), deviceStorage.removeItem(IDENTITY_KEY)]);
};
