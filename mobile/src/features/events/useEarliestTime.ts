import { earliestTimeFor, lastMoveLike, latestOf, type Instant, type Trip } from '@outgate/domain';
import type { EventValues } from './eventValues';
import { useVisitorSince } from './useLoggedTime';

/**
 * Gives the earliest time that a form takes. The server would store a return that is dated before
 * its exit, and the unit would stay outside, so a move must follow the last one known here.
 */
export const useEarliestTime = () => {
  const visitorSince = useVisitorSince();

  return (trip: Trip | null, { type_key, seen }: EventValues, latest: Instant) => {
    if (!trip) return type_key === 'gate:exit' ? visitorSince(seen.unit_plate) : undefined;
    return latestOf([earliestTimeFor(trip, type_key, latest), lastMoveLike(trip, type_key)]);
  };
};
