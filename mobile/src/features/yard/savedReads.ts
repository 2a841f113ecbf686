import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { useSignedIn } from '../../store/signedIn';

const READS_KEY = 'outgate.reads';
/** Raise it when a saved read changes shape: what was saved is then dropped and read again. */
const READS_FORMAT = 1;
/** Android reads back at most 2 MB a key, and has 6 MB in all, which the queue needs more. */
const MOST_CHARACTERS = 1_800_000;
const MOST_TIMELINES = 40;
/** Whatever changed a read is also changing the screen, which goes first. */
const DRAWING_MS = 300;
/** What is saved, the most needed first. */
const SAVED: unknown[] = ['setup', 'board', 'record'];

type SavedRead = PersistedClient['clientState']['queries'][number];

const need = ({ queryKey }: SavedRead) => SAVED.indexOf(queryKey[0]);

const whatFits = (reads: SavedRead[]) => {
  let room = MOST_CHARACTERS;
  let timelines = 0;
  return reads
    .sort((a, b) => need(a) - need(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((read) => {
      if (read.queryKey[0] === 'record' && ++timelines > MOST_TIMELINES) return false;
      const size = JSON.stringify(read).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
};

/** A read whose last refresh failed is saved as what it last held. */
const lastGood = (read: SavedRead): SavedRead => ({
  ...read,
  state: { ...read.state, status: 'success', error: null, fetchFailureReason: null },
});

export const forgetSavedReads = () => AsyncStorage.removeItem(READS_KEY);

/** How one person's reads are kept for working offline. Anyone else's are dropped unread. */
export const savedReadsOf = (
  userId: string,
): PersistQueryClientProviderProps['persistOptions'] => ({
  buster: `${READS_FORMAT}:${userId}`,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ queryKey, state }) =>
      SAVED.includes(queryKey[0]) && state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
  persister: createAsyncStoragePersister({
    key: READS_KEY,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes trail the changes by a second, and must not outlive Sign out.
      setItem: async (key, value) => {
        if (useSignedIn.getState().session?.user.id === userId) {
          await AsyncStorage.setItem(key, value);
        }
      },
    },
    serialize: async ({ clientState, ...stamp }) => {
      await new Promise((resume) => setTimeout(resume, DRAWING_MS));
      const queries = whatFits(clientState.queries.map(lastGood));
      return JSON.stringify({ ...stamp, clientState: { ...clientState, queries } });
    },
  }),
});
