import {
  afterSightings,
  inTimelineOrder,
  isBoardEvent,
  isBoardTrip,
  liveBilling,
  sightingsBy,
  tripsOf,
  yardEventsOf,
  type Instant,
  type Sighting,
  type Trip,
  type TripEvent,
  type TripRecord,
  type YardEvent,
} from '@outgate/domain';
import { queryOptions, replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import type { YardApi, YardEventReceipt } from '../../api/Api';
import { now } from '../../services/clock';
import { yardKeys } from './yardKeys';

type BoardItem = Trip | YardEvent;

/** The two parts of Board that are cached: its trips, and its events with no trip. */
interface BoardPart<Item extends BoardItem> {
  keyOf: (centerId: string) => string[];
  isItem: (item: BoardItem) => item is Item;
  belongs: (item: Item, time: Instant) => boolean;
}

const TRIPS: BoardPart<Trip> = {
  keyOf: yardKeys.board,
  isItem: (item) => 'status' in item,
  belongs: isBoardTrip,
};

const YARD_EVENTS: BoardPart<YardEvent> = {
  keyOf: yardKeys.yardEvents,
  isItem: (item) => 'type_key' in item,
  belongs: isBoardEvent,
};

/**
 * Merges copies of records into Board. Replies and pushes arrive in any order, so the highest
 * revision wins. An unchanged record stays the same object, so that its card is not redrawn.
 */
const nextBoard = <Item extends BoardItem>(
  { belongs }: BoardPart<Item>,
  before: Item[] | undefined,
  copies: Item[],
) => {
  const newest = new Map<string, Item>();
  for (const item of copies) {
    if (item.revision > (newest.get(item.id)?.revision ?? 0)) newest.set(item.id, item);
  }
  const known = new Map(before?.map((item) => [item.id, item]));
  const time = now();
  const items = [...newest.values()]
    .filter((item) => belongs(item, time))
    .map((item) => replaceEqualDeep(known.get(item.id), item));
  const same = items.length === known.size && items.every((item) => item === known.get(item.id));
  return before && same ? before : items;
};

const recordWith = (record: TripRecord, trip: Trip, event?: TripEvent): TripRecord => {
  if (trip.revision < record.trip.revision) return record;
  if (!event) return { ...record, trip };
  const events = inTimelineOrder([...record.events.filter(({ id }) => id !== event.id), event]);
  return { ...record, trip, events, billing: liveBilling(events) };
};

/** Keeps every cached copy of a trip, or of an event with no trip, at the newest revision received. */
export const createTripCache = (queries: QueryClient, api: YardApi) => {
  const readsUnderWay = new Set<BoardItem[]>();
  // The revision at which each record left Board, so that a late reply cannot put one back.
  const leftAt = new Map<string, number>();

  /** A query's reply, with the changes received while it was in flight, which it may lack. */
  const withNews = async <Reply>(read: Promise<Reply>) => {
    const news: BoardItem[] = [];
    readsUnderWay.add(news);
    return { reply: await read.finally(() => readsUnderWay.delete(news)), news };
  };

  const readRecord = async (tripId: string): Promise<TripRecord> => {
    const { reply, news } = await withNews(api.tripRecord(tripId));
    const outdated = news.some(
      ({ id, revision }) => id === tripId && revision > reply.trip.revision,
    );
    if (outdated) return readRecord(tripId);
    putOnBoard(TRIPS, reply.trip.center_id, [reply.trip]);
    return reply;
  };

  /** An update to some records does not change when the whole Board was last fetched. */
  const updateBoard = <Item extends BoardItem>(
    part: BoardPart<Item>,
    centerId: string,
    copiesFrom: (board: Item[]) => Item[],
  ) => {
    const key = part.keyOf(centerId);
    const updatedAt = queries.getQueryState(key)?.dataUpdatedAt;
    const update = (board?: Item[]) => board && nextBoard(part, board, copiesFrom(board));
    queries.setQueryData<Item[]>(key, update, { updatedAt });
  };

  const putOnBoard = <Item extends BoardItem>(
    part: BoardPart<Item>,
    centerId: string,
    heard: Item[],
  ) => {
    const time = now();
    const items = heard.filter(({ id, revision }) => revision >= (leftAt.get(id) ?? 0));
    for (const item of items) if (!part.belongs(item, time)) leftAt.set(item.id, item.revision);
    for (const news of readsUnderWay) news.push(...items);
    updateBoard(part, centerId, (board) => [...board, ...items]);
  };

  /** The server tells of ended stays only after its reply, and by then the signal may be gone. */
  const endStays = (centerId: string, sightings: Sighting[]) => {
    const counted = <Item extends BoardItem>(board: Item[]) =>
      board.map((item) => afterSightings(item, sightings));
    updateBoard(TRIPS, centerId, counted);
    updateBoard(YARD_EVENTS, centerId, counted);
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
        queryFn: async (read) => {
          const { reply, news } = await withNews(api.board(centerId));
          const here = news.filter((item) => item.center_id === centerId);
          const merged = <Item extends BoardItem>(part: BoardPart<Item>, listed: Item[]) => {
            const before = queries.getQueryData<Item[]>(part.keyOf(centerId));
            return nextBoard(part, before, [...listed, ...here.filter(part.isItem)]);
          };
          if (!read.signal.aborted) {
            const events = merged(YARD_EVENTS, yardEventsOf(reply));
            queries.setQueryData(yardKeys.yardEvents(centerId), events);
          }
          return merged(TRIPS, tripsOf(reply));
        },
        // React Query would match trips by their place in the list.
        structuralSharing: false,
      }),

    recordQuery: (tripId: string) =>
      queryOptions({ queryKey: yardKeys.record(tripId), queryFn: () => readRecord(tripId) }),

    /** Takes in the reply to a write, so that every screen shows it at once. */
    absorb: ({ trip, event }: { trip: Trip; event?: TripEvent } | YardEventReceipt) => {
      const { center_id } = trip ?? event;
      if (trip) {
        putOnBoard(TRIPS, center_id, [trip]);
        putInRecord(trip, event);
      } else putOnBoard(YARD_EVENTS, center_id, [event]);
      if (event) endStays(center_id, sightingsBy(event, trip));
      refreshLists(center_id);
    },

    absorbPushed: (centerId: string, trips: Trip[]) => {
      putOnBoard(TRIPS, centerId, trips);
      for (const trip of trips) putInRecord(trip);
    },

    absorbYardEvents: (centerId: string, events: YardEvent[]) => {
      putOnBoard(YARD_EVENTS, centerId, events);
      refreshLists(centerId);
    },

    refreshLists,
  };
};

export type TripCache = ReturnType<typeof createTripCache>;
