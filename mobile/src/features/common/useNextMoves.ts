import { eventAction, nextMoves, stepOf, type Trip } from '@outgate/domain';
import { useYard } from '../../data/cache/useYard';
import { useProjectedTrip } from '../../data/queue/useQueue';
import { useYardNavigation } from '../../routes';
import { eventLook } from './eventLook';

/**
 * The buttons for what this person can do next, as if this phone's queue had gone through: the
 * trip's next step, if that is theirs to take, and then any others.
 */
export const useNextMoves = (trip: Trip) => {
  const navigation = useYardNavigation();
  const { role } = useYard().user;
  const { id: tripId, status } = useProjectedTrip(trip);

  const buttonFor = (typeKey: string) => ({
    label: eventAction(typeKey),
    icon: eventLook(typeKey).icon,
    onPress: () =>
      typeKey === 'billing'
        ? navigation.navigate('Billing', { tripId })
        : navigation.navigate('EventForm', { tripId, typeKey }),
  });
  const moves = nextMoves(role, status);
  const step = moves.find(stepOf);
  return [step && buttonFor(step), ...moves.filter((key) => key !== step).map(buttonFor)] as const;
};
