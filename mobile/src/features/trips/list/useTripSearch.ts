import { addDays, localDay, searchAmong, type Day, type Trip } from '@outgate/domain';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { Unreachable } from '../../../api/Unreachable';
import { useBoard } from '../../../data/cache/useBoard';
import { useInside } from '../../../data/cache/useInside';
import { useNow } from '../../../data/cache/useNow';
import { useYard } from '../../../data/cache/useYard';
import { yardKeys } from '../../../data/cache/yardKeys';
import { useConnectivity } from '../../../store/connectivity';
import type { TripFilters } from './tripFilters';

/** So few trips of later days leave today on the first screen, and need not be skipped. */
const FEW = 2;

interface PageStart {
  cursor?: string;
  /** Today, in a list that skips later days. */
  to?: Day;
}

const FIRST_PAGE: PageStart = {};

/**
 * The trips that match, a page at a time. With no signal, Board's trips are searched instead, with
 * their queued events. A list that is only browsed opens at today, and `skippedFrom` is the first of
 * the days that it leaves out.
 */
export const useTripSearch = (filters: TripFilters) => {
  const { api, center } = useYard();
  const { timezone } = center;
  const reachable = useConnectivity((signal) => signal.reachable);
  const inFront = useIsFocused();
  const hasBoard = useBoard(Boolean).data;
  const today = useNow((now) => localDay(now, timezone));
  const { q: text, ...others } = filters;
  const filter = { ...others, text };

  const isBrowsing = ![text, filter.flagged, filter.from, filter.to].some(Boolean);
  const isLater = (trip: Trip) => localDay(trip.planned_load_at, timezone) > today;
  const hidesToday = (trips: Trip[]) => isBrowsing && trips.slice(FEW, FEW + 1).some(isLater);

  const read = async (start: PageStart) => ({
    ...(await api.searchTrips({ center: center.id, ...filter, ...start })),
    start,
  });
  const search = useInfiniteQuery({
    queryKey: [...yardKeys.lists(center.id), 'trips', filter, today],
    queryFn: async ({ pageParam }) => {
      const page = await read(pageParam);
      if (pageParam.cursor || !hidesToday(page.items)) return page;
      const fromToday = await read({ to: today });
      return fromToday.items.length > 0 ? fromToday : page;
    },
    initialPageParam: FIRST_PAGE,
    getNextPageParam: ({ next_cursor: cursor, start }) => (cursor ? { ...start, cursor } : null),
    placeholderData: keepPreviousData,
    // Every change in the yard rereads the list, which is wasted on one that nobody is looking at.
    subscribed: inFront,
  });

  const searchBoard = (trips: Trip[]) => {
    const all = searchAmong(
      trips.map((trip) => ({ trip })),
      filter,
      timezone,
    );
    const fromToday = hidesToday(all) ? all.filter((trip) => !isLater(trip)) : [];
    return fromToday.length > 0 ? { items: fromToday, start: { to: today } } : { items: all };
  };

  const cutOff = !reachable || search.error instanceof Unreachable;
  const board = useInside({ subscribed: cutOff && inFront }).trips;
  const held = cutOff && hasBoard && searchBoard(board);
  const pages = held ? [held] : search.data?.pages;
  // A trip whose planned time is edited between two pages can be on both.
  const found = pages?.flatMap(({ items }) => items.map((trip) => [trip.id, trip] as const));
  const hasMore = !held && search.hasNextPage;

  return {
    trips: found && [...new Map(found).values()],
    skippedFrom: pages?.[0]?.start?.to && addDays(today, 1),
    heldOnly: Boolean(held),
    error: held ? null : search.error,
    hasMore,
    loadingMore: search.isFetchingNextPage,
    loadMore: () => hasMore && !search.isFetchingNextPage && search.fetchNextPage(),
    reload: () => search.refetch(),
  };
};
