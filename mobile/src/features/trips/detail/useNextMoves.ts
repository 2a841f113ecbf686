import { nextMoves, type Trip } from '@outgate/domain';
import { useYardNavigation } from '../../../navigation/routes';
import { MOVE_LABELS } from '../../events/moveLabels';
import { useProjectedTrip } from '../../sync/queuedEvents';
import { useYard } from '../../yard/useYard';
import { eventLook } from '../timeline/eventLook';

/** The buttons for what this person can do next, as if this phone's queue had gone through. */
export const useNextMoves = (trip: Trip) => {
  const navigation = useYardNavigation();
  const { role } = useYard().user;
  const { id: tripId, status } = useProjectedTrip(trip);

  return nextMoves(role, status).map((typeKey) => ({
    label: MOVE_LABELS[typeKey],
    icon: eventLook(typeKey).icon,
    onPress: () =>
      typeKey === 'billing'
        ? navigation.navigate('Billing', { tripId })
        : navigation.navigate('EventForm', { tripId, typeKey }),
  }));
};
