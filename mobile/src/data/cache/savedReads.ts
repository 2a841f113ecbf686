import { msBetween, type Center, type Instant, type Trip, type TripRecord } from '@outgate/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, type QueryClient } from '@tanstack/react-query';
import type {
  PersistedClient,
  Persister,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { now } from '../../services/clock';
import { READS_KEY, timesReadsGaveWay } from '../../services/deviceStorage';
import { centerOf, useSignedIn } from '../../store/signedIn';
import { upgradeRead } from './upgradeReads';
import { yardKeys } from './yardKeys';

/** Raise it for a change that `upgradeRead` cannot make: what was saved is then dropped. */
const READS_FORMAT = 1;
/** Android reads at most 2 MB a key and stores 6 MB in all, and the queue has priority. */
const MOST_BYTES = 1_800_000;
const FEWEST_BYTES = 50_000;
const MOST_TIMELINES = 40;
/** Saving waits this long, so that the screen renders a change first. */
const SAVE_DELAY_MS = 300;
/** The kinds of query that are saved, highest priority first. */
export const SAVED_READS: unknown[] = ['setup', 'yardEvents', 'partialBoard', 'board', 'record'];

type SavedRead = PersistedClient['clientState']['queries'][number];

const priorityOf = ({ queryKey }: SavedRead) => SAVED_READS.indexOf(queryKey[0]);

const bytesOf = (value: unknown) => new TextEncoder().encode(JSON.stringify(value)).length;

/** Units inside come first, then assigned trips by how near their time is, then departed ones. */
const distanceFromGate = ({ status, inside, planned_load_at }: Trip, time: Instant) => {
  if (status === 'assigned') return Math.abs(msBetween(time, planned_load_at));
  return inside ? -1 : Number.MAX_SAFE_INTEGER;
};

/** A Board cut down to the trips that the gate is likeliest to need. */
const boardWithin = (room: number, board: SavedRead): SavedRead => {
  const time = now();
  const holding = (data: Trip[]) => ({ ...board, state: { ...board.state, data } });
  let left = room - bytesOf(holding([]));
  return holding(
    (board.state.data as Trip[])
      .map((trip) => ({ trip, distance: distanceFromGate(trip, time) }))
      .sort((a, b) => a.distance - b.distance)
      .map(({ trip }) => trip)
      .filter((trip) => left > 0 && (left -= bytesOf([trip])) > 0),
  );
};

const partialMark = ({ queryKey: [, centerId], ...board }: SavedRead): SavedRead => {
  const queryKey = yardKeys.partialBoard(centerId as string);
  return {
    ...board,
    queryKey,
    queryHash: hashKey(queryKey),
    state: { ...board.state, data: true },
  };
};

const whatFits = (reads: SavedRead[], room: number) => {
  const kept: SavedRead[] = [];
  let timelines = 0;
  reads.sort(
    (a, b) => priorityOf(a) - priorityOf(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  for (const read of reads) {
    const [kind] = read.queryKey;
    if (kind === 'record' && ++timelines > MOST_TIMELINES) break;
    const size = bytesOf(read);
    if (size <= room) {
      kept.push(read);
      room -= size;
    } else if (kind === 'board') return [...kept, partialMark(read), boardWithin(room, read)];
  }
  return kept;
};

/** A query whose last refresh failed is saved with its last good data. */
const lastGood = (read: SavedRead): SavedRead => ({
  ...read,
  state: { ...read.state, status: 'success', error: null, fetchFailureReason: null },
});

const cutTo = (room: number, { clientState, ...stamp }: PersistedClient): PersistedClient => ({
  ...stamp,
  clientState: { ...clientState, queries: whatFits(clientState.queries.map(lastGood), room) },
});

export const forgetSavedReads = () => AsyncStorage.removeItem(READS_KEY);

/** Empties every read of a center that is not among these, and so its saved copy too. */
export const forgetOtherCenters = (queries: QueryClient, centers: Center[]) =>
  void queries.resetQueries({
    predicate: ({ queryKey: [kind, scope], state: { data } }) => {
      if (scope === undefined || data === undefined) return false;
      const centerId = kind === 'record' ? (data as TripRecord).trip.center_id : scope;
      return !centers.some(({ id }) => id === centerId);
    },
  });

const versionsOf = ({ clientState }: PersistedClient) =>
  clientState.queries
    .map(({ queryHash, state }) => [queryHash, state.dataUpdatedAt, state.dataUpdateCount])
    .join();

/** Passes over a change that brings no data, as each failed poll does while there is no signal. */
const skippingRepeats = (persister: Persister): Persister => {
  let last: string | undefined;
  return {
    ...persister,
    persistClient: (reads) => {
      const versions = `${timesReadsGaveWay()} ${versionsOf(reads)}`;
      if (versions === last) return;
      last = versions;
      return persister.persistClient(reads);
    },
  };
};

/** How one person's reads are kept for working offline. Anyone else's are dropped unread. */
export const savedReadsOf = (
  userId: string,
): PersistQueryClientProviderProps['persistOptions'] => ({
  buster: `${READS_FORMAT}:${userId}`,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ queryKey, state }) =>
      SAVED_READS.includes(queryKey[0]) && state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
  persister: skippingRepeats(
    createAsyncStoragePersister({
      key: READS_KEY,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // Writes lag by a second, and must not happen after the person has lost access.
        setItem: async (key, value) => {
          const { session } = useSignedIn.getState();
          if (session?.user.id === userId && centerOf(session)) {
            await AsyncStorage.setItem(key, value);
          }
        },
      },
      serialize: async (reads) => {
        await new Promise((resume) => setTimeout(resume, SAVE_DELAY_MS));
        return JSON.stringify(cutTo(MOST_BYTES, reads));
      },
      deserialize: (text) => {
        const reads = JSON.parse(text) as PersistedClient;
        for (const { queryKey, state } of reads.clientState.queries) {
          state.data = upgradeRead(queryKey, state.data);
        }
        return reads;
      },
      // Storage that is nearly full may still have room for half as much.
      retry: ({ persistedClient, errorCount }) => {
        const room = MOST_BYTES / 2 ** errorCount;
        return room < FEWEST_BYTES ? undefined : cutTo(room, persistedClient);
      },
    }),
  ),
});
