import { earliestTimeFor, type Instant, type Trip } from '@outgate/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useYard } from '../../data/cache/useYard';
import { useQueue } from '../../data/queue/useQueue';
import type { EventValues } from './eventValues';
import { useVisitorSince } from './useLoggedTime';

const crossesGate = ({ type_key }: { type_key: string }) =>
  type_key === 'gate:entry' || type_key === 'gate:exit';

/**
 * Gives the earliest time that a form takes. The server would store a return that is dated before
 * its exit, and the unit would stay outside, so a crossing must follow the last one known here.
 */
export const useEarliestTime = () => {
  const { tripCache } = useYard();
  const queries = useQueryClient();
  const { view } = useQueue();
  const visitorSince = useVisitorSince();

  const crossingsOf = ({ id }: Trip) => {
    const stored = queries.getQueryData(tripCache.recordQuery(id).queryKey)?.events ?? [];
    const queued = view.getState().byTrip.get(id) ?? [];
    return [...stored.filter(({ voided }) => !voided), ...queued.map(({ payload }) => payload)]
      .filter(crossesGate)
      .map(({ occurred_at }) => occurred_at);
  };

  return (trip: Trip | null, values: EventValues, latest: Instant) => {
    if (!trip) {
      return values.type_key === 'gate:exit' ? visitorSince(values.seen.unit_plate) : undefined;
    }
    const lastStep = earliestTimeFor(trip, values.type_key, latest);
    return crossesGate(values)
      ? crossingsOf(trip)
          .concat(lastStep ?? [])
          .sort()
          .at(-1)
      : lastStep;
  };
};
