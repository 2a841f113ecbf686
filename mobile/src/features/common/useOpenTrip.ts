import { useYard } from '../../data/cache/useYard';
import { useYardNavigation } from '../../routes';

/** A tap on a card opens its trip, or its event with no trip. A wall screen can open neither. */
export const useOpenTrip = (subject: { tripId: string } | { eventId: string }) => {
  const navigation = useYardNavigation();
  if (useYard().isWall) return undefined;
  return () =>
    'tripId' in subject
      ? navigation.navigate('TripDetail', subject)
      : navigation.navigate('YardEvent', subject);
};
