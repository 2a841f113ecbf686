import type { Trip } from '@outgate/domain';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useBoard } from './useBoard';
import { useYard } from './useYard';

/**
 * A trip and its timeline. `trip` is there at once for anything on Board, even with no signal;
 * `record` only once it has been read on this phone.
 */
export const useTripRecord = (tripId: string) => {
  const { tripCache } = useYard();
  const { data: record, error, refetch } = useQuery(tripCache.recordQuery(tripId));
  const { data: listed } = useBoard(
    useCallback((trips: Trip[]) => trips.find(({ id }) => id === tripId), [tripId]),
  );
  const trip = listed && listed.revision > (record?.trip.revision ?? 0) ? listed : record?.trip;
  return { trip, record, error, refetch };
};
