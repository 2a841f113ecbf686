import type { Trip } from '@outgate/domain';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useYard } from './useYard';

/**
 * The center's open and recently departed trips, unordered: cached, live, and available offline.
 * `data` outlasts a failed refresh, so show `error` only where there is none.
 */
export const useBoard = <Selected = Trip[]>(
  select?: (trips: Trip[]) => Selected,
  { subscribed = true } = {},
) => {
  const { center, tripCache } = useYard();
  return useQuery({
    ...tripCache.boardQuery(center.id),
    select,
    subscribed,
    refetchOnMount: false,
  });
};

/** A trip as Board has it, with no call of its own. Undefined if it is not on Board. */
export const useBoardTrip = (tripId?: string | null) =>
  useBoard(useCallback((trips: Trip[]) => trips.find(({ id }) => id === tripId), [tripId])).data;
