import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { Unreachable } from '../../../api/Unreachable';
import { useBoard } from '../../../data/cache/useBoard';
import { useYard } from '../../../data/cache/useYard';
import { yardKeys } from '../../../data/cache/yardKeys';
import { useConnectivity } from '../../../store/connectivity';
import { searchHeldTrips, type TripFilters } from './tripFilters';

/** The trips that match, a page at a time. With no signal, Board's trips are searched instead. */
export const useTripSearch = (filters: TripFilters) => {
  const { api, center } = useYard();
  const reachable = useConnectivity((signal) => signal.reachable);
  const board = useBoard().data;
  const search = useInfiniteQuery({
    queryKey: [...yardKeys.lists(center.id), 'trips', filters],
    queryFn: ({ pageParam }) =>
      api.searchTrips({ center: center.id, ...filters, cursor: pageParam || undefined }),
    initialPageParam: '',
    getNextPageParam: (page) => page.next_cursor,
    placeholderData: keepPreviousData,
    // Every change in the yard rereads the list, which is wasted on one that nobody is looking at.
    subscribed: useIsFocused(),
  });

  const cutOff = !reachable || search.error instanceof Unreachable;
  const held = cutOff && board && searchHeldTrips(board, filters, center.timezone);
  // A trip whose planned time is edited between two pages can be on both.
  const found = search.data?.pages.flatMap(({ items }) =>
    items.map((trip) => [trip.id, trip] as const),
  );
  const hasMore = !held && search.hasNextPage;

  return {
    trips: held || (found && [...new Map(found).values()]),
    heldOnly: Boolean(held),
    error: held ? null : search.error,
    hasMore,
    loadingMore: search.isFetchingNextPage,
    loadMore: () => hasMore && !search.isFetchingNextPage && search.fetchNextPage(),
    reload: () => search.refetch(),
  };
};
