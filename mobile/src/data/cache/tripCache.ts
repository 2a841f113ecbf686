import {
  inTimelineOrder,
  isOnBoard,
  liveBilling,
  type Trip,
  type TripEvent,
  type TripRecord,
} from '@outgate/domain';
import { queryOptions, replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import type { YardApi } from '../../api/Api';
import { now } from '../../services/clock';
import { yardKeys } from './yardKeys';

const byId = (trips: Trip[] = []) => new Map(trips.map((trip) => [trip.id, trip]));

/**
 * Merges copies of trips into Board. Replies and pushes arrive in any order, so the highest
 * revision wins. An unchanged trip stays the same object, so that its card is not redrawn.
 */
const nextBoard = (before: Trip[] | undefined, copies: Trip[]) => {
  const newest = byId();
  for (const trip of copies) {
    if (trip.revision > (newest.get(trip.id)?.revision ?? 0)) newest.set(trip.id, trip);
  }
  const known = byId(before);
  const time = now();
  const trips = [...newest.values()]
    .filter((trip) => isOnBoard(trip, time))
    .map((trip) => replaceEqualDeep(known.get(trip.id), trip));
  const same = trips.length === known.size && trips.every((trip) => trip === known.get(trip.id));
  return before && same ? before : trips;
};

const recordWith = (record: TripRecord, trip: Trip, event?: TripEvent): TripRecord => {
  if (trip.revision < record.trip.revision) return record;
  if (!event) return { ...record, trip };
  const events = inTimelineOrder([...record.events.filter(({ id }) => id !== event.id), event]);
  return { ...record, trip, events, billing: liveBilling(events) };
};

/** Keeps every cached copy of a trip at the newest revision received. */
export const createTripCache = (queries: QueryClient, api: YardApi) => {
  const readsUnderWay = new Set<Trip[]>();
  // Trips that have left Board, remembered so that a late reply cannot put one back.
  const cancelled = new Set<string>();

  /** A query's reply, with the changes received while it was in flight, which it may lack. */
  const withNews = async <Reply>(read: Promise<Reply>) => {
    const news: Trip[] = [];
    readsUnderWay.add(news);
    return { reply: await read.finally(() => readsUnderWay.delete(news)), news };
  };

  const readRecord = async (tripId: string): Promise<TripRecord> => {
    const { reply, news } = await withNews(api.tripRecord(tripId));
    const outdated = news.some(
      ({ id, revision }) => id === tripId && revision > reply.trip.revision,
    );
    if (outdated) return readRecord(tripId);
    putOnBoard(reply.trip.center_id, [reply.trip]);
    return reply;
  };

  const putOnBoard = (centerId: string, heard: Trip[]) => {
    for (const trip of heard) if (trip.status === 'cancelled') cancelled.add(trip.id);
    const trips = heard.filter((trip) => trip.status === 'cancelled' || !cancelled.has(trip.id));
    for (const news of readsUnderWay) news.push(...trips);
    const key = yardKeys.board(centerId);
    // An update to some trips does not change when the whole Board was last fetched.
    const updatedAt = queries.getQueryState(key)?.dataUpdatedAt;
    queries.setQueryData<Trip[]>(key, (board) => board && nextBoard(board, [...board, ...trips]), {
      updatedAt,
    });
  };

  const putInRecord = (trip: Trip, event?: TripEvent) => {
    const queryKey = yardKeys.record(trip.id);
    const record = queries.getQueryData<TripRecord>(queryKey);
    if (!record) return;
    queries.setQueryData(queryKey, recordWith(record, trip, event));
    if (trip.revision > record.trip.revision) void queries.invalidateQueries({ queryKey });
  };

  const refreshLists = (centerId: string) =>
    void queries.invalidateQueries({ queryKey: yardKeys.lists(centerId) });

  return {
    boardQuery: (centerId: string) =>
      queryOptions({
        queryKey: yardKeys.board(centerId),
        queryFn: async ({ queryKey }) => {
          const { reply, news } = await withNews(api.board(centerId));
          const here = news.filter((trip) => trip.center_id === centerId);
          return nextBoard(queries.getQueryData<Trip[]>(queryKey), [...reply, ...here]);
        },
        // React Query would match trips by their place in the list.
        structuralSharing: false,
      }),

    recordQuery: (tripId: string) =>
      queryOptions({ queryKey: yardKeys.record(tripId), queryFn: () => readRecord(tripId) }),

    /** Takes in the reply to a write, so that every screen shows it at once. */
    absorb: ({ trip, event }: { trip: Trip; event?: TripEvent }) => {
      putOnBoard(trip.center_id, [trip]);
      putInRecord(trip, event);
      refreshLists(trip.center_id);
    },

    absorbPushed: (centerId: string, trips: Trip[]) => {
      putOnBoard(centerId, trips);
      for (const trip of trips) putInRecord(trip);
    },

    refreshLists,
  };
};

export type TripCache = ReturnType<typeof createTripCache>;
