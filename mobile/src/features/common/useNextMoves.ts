import {
  can,
  eventAction,
  isUnitMove,
  nextMoves,
  stepOf,
  unitMoves,
  type Trip,
} from '@outgate/domain';
import { useYard } from '../../data/cache/useYard';
import { useProjectedTrip } from '../../data/queue/useQueue';
import { useYardNavigation } from '../../routes';
import { eventLook } from './eventLook';

/** The buttons for what this person can do next, as if this phone's queue had gone through. */
export const useNextMoves = (trip: Trip) => {
  const navigation = useYardNavigation();
  const { role } = useYard().user;
  const projected = useProjectedTrip(trip);
  const { id: tripId, status } = projected;

  const buttonFor = (typeKey: string) => ({
    label: eventAction(typeKey),
    icon: eventLook(typeKey).icon,
    onPress: () =>
      typeKey === 'billing'
        ? navigation.navigate('Billing', { tripId })
        : navigation.navigate('EventForm', { tripId, typeKey }),
  });
  const moves = [...nextMoves(role, status), ...unitMoves(projected)];
  // The gate waits for a cancelled trip's unit to leave, and for an open one's to come back.
  const awaited = can(role, 'workGate') && (status === 'cancelled' ? 'gate:exit' : 'gate:entry');
  const likely = moves.find((key) => key === awaited) ?? moves.find(stepOf);
  const rest = moves.filter((key) => key !== likely);
  return {
    likely: likely && buttonFor(likely),
    others: rest.filter((key) => !isUnitMove(key)).map(buttonFor),
    /** Comings and goings, which a trip that goes to plan never needs. */
    detours: rest.filter(isUnitMove).map(buttonFor),
  };
};
