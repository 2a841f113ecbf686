import { createStore } from 'zustand/vanilla';
import type { Api } from '../../api/Api';
import { QUEUE_KEYS } from './pendingOp';

const KEY = `${QUEUE_KEYS}sessions`;

/** Where tokens are safe: the keychain, on a phone. */
export interface Vault {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface Sessions {
  current: { ownerId: string; token: string } | null;
  /** The tokens of people who signed out with events unsent, by person. */
  kept: Record<string, string>;
}

export const tokenOf = ({ current, kept }: Sessions, ownerId: string) =>
  current?.ownerId === ownerId ? current.token : kept[ownerId];

/** The sessions under which the queue may send, since an event goes out only as its owner. */
export const createKeyring = (vault: Vault, api: Pick<Api, 'actAs'>) => {
  const sessions = createStore<Sessions>(() => ({ current: null, kept: {} }));

  const load = async () =>
    sessions.setState({ kept: JSON.parse((await vault.getItem(KEY)) ?? '{}') as Sessions['kept'] });

  const store = (kept: Sessions['kept']) => {
    sessions.setState({ kept });
    return vault.setItem(KEY, JSON.stringify(kept));
  };

  /** Stops using a token. */
  const drop = async (token: string) => {
    const { current, kept } = sessions.getState();
    if (current?.token === token) sessions.setState({ current: null });
    await store(Object.fromEntries(Object.entries(kept).filter(([, held]) => held !== token)));
  };

  return {
    sessions,
    load,
    drop,
    tokenOf: (ownerId: string) => tokenOf(sessions.getState(), ownerId),
    setCurrent: (current: Sessions['current']) => sessions.setState({ current }),

    /** Holds on to the current session past Sign out. */
    keepCurrent: async () => {
      const { current, kept } = sessions.getState();
      if (current) await store({ ...kept, [current.ownerId]: current.token });
    },

    /** Ends each kept session that has nothing left to send, or whose owner is back. */
    closeIdle: (isSending: (ownerId: string) => boolean) => {
      const state = sessions.getState();
      const idle = Object.entries(state.kept).filter(
        ([ownerId, token]) =>
          token !== state.current?.token &&
          !(token === tokenOf(state, ownerId) && isSending(ownerId)),
      );
      // With no signal the server is not told, and lets the forgotten session run out by itself.
      return Promise.allSettled(
        idle.flatMap(([, token]) => [drop(token), api.actAs(token).closeSession()]),
      );
    },
  };
};

export type Keyring = ReturnType<typeof createKeyring>;
