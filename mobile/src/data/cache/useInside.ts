import { useMemo } from 'react';
import { useQueuedByTrip } from '../queue/useQueue';
import { projectYard } from '../queue/yardProjection';
import { useBoard } from './useBoard';
import { useYard } from './useYard';
import { useYardEvents } from './useYardEvents';

/**
 * Every unit in the yard with its driver and place, and Board's trips as Docks should count them.
 * Both take this device's queue into account.
 */
export const useInside = ({ subscribed = true } = {}) => {
  const { center, user } = useYard();
  const trips = useBoard(undefined, { subscribed }).data;
  const yardEvents = useYardEvents();
  const byTrip = useQueuedByTrip({ subscribed });
  return useMemo(
    () => projectYard({ centerId: center.id, trips: trips ?? [], yardEvents }, byTrip, user.id),
    [center.id, trips, yardEvents, byTrip, user.id],
  );
};
