import { createStore } from 'zustand/vanilla';
import { createMutex } from '../../utils/createMutex';
import { QUEUE_KEYS } from './pendingOp';

const KEY = `${QUEUE_KEYS}sessions`;

/** Secure storage: the keychain, on a phone. */
export interface SecretStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

type Tokens = Record<string, string>;

export interface Sessions {
  current: { ownerId: string; token: string } | null;
  /** The tokens of people who signed out, by person, until the server has ended their sessions. */
  kept: Tokens;
}

export const tokenOf = ({ current, kept }: Sessions, ownerId: string) =>
  current?.ownerId === ownerId ? current.token : kept[ownerId];

/** The sessions under which the queue may send, since an event goes out only as its owner. */
export const createTokenStore = (secrets: SecretStore) => {
  const sessions = createStore<Sessions>(() => ({ current: null, kept: {} }));
  const withLock = createMutex();

  const read = async () => JSON.parse((await secrets.getItem(KEY)) ?? '{}') as Tokens;

  // Read afresh, since another browser tab may have kept or dropped a token.
  const update = (change: (kept: Tokens) => Tokens) =>
    withLock(async () => {
      const kept = change(await read());
      sessions.setState({ kept });
      await secrets.setItem(KEY, JSON.stringify(kept));
    });

  return {
    sessions,
    load: () => withLock(async () => sessions.setState({ kept: await read() })),
    tokenOf: (ownerId: string) => tokenOf(sessions.getState(), ownerId),
    setCurrent: (current: Sessions['current']) => sessions.setState({ current }),

    /** Stores the current session's token, so that it can still send after Sign out. */
    keepCurrent: async () => {
      const { current } = sessions.getState();
      if (!current) return;
      await update(({ [current.ownerId]: earlier, ...others }) => ({
        ...others,
        // Their earlier session has yet to be ended, so its token is kept under another key.
        ...(earlier && earlier !== current.token && { [earlier]: earlier }),
        [current.ownerId]: current.token,
      }));
    },

    /** Forgets a token whose session has ended. */
    drop: (token: string) => {
      if (sessions.getState().current?.token === token) sessions.setState({ current: null });
      return update((kept) =>
        Object.fromEntries(Object.entries(kept).filter(([, held]) => held !== token)),
      );
    },
  };
};

export type TokenStore = ReturnType<typeof createTokenStore>;
