import { useQuery } from '@tanstack/react-query';
import { useBoardTrip } from './useBoard';
import { useYard } from './useYard';

/**
 * A trip and its timeline. `trip` is there at once for anything on Board, even with no signal;
 * `record` has its data only once that has been read on this phone.
 */
export const useTripRecord = (tripId: string | null) => {
  const { tripCache } = useYard();
  const record = useQuery({ ...tripCache.recordQuery(tripId ?? ''), enabled: tripId !== null });
  const listed = useBoardTrip(tripId);
  const read = record.data?.trip;
  const trip = listed && listed.revision > (read?.revision ?? 0) ? listed : read;
  // React Query rerenders for the fields that are read. With a trip to show, `error` is not read,
  // so a failed poll does not redraw the form.
  return { trip, record, error: trip ? null : record.error, refetch: record.refetch };
};
