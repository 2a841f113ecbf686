import { useMemo, useSyncExternalStore } from 'react';
import { useQueue } from '../queue/useQueue';
import { projectYard } from '../queue/yardProjection';
import { useBoard } from './useBoard';
import { useYard } from './useYard';
import { useYardEvents } from './useYardEvents';

const noSubscription = () => () => undefined;

/**
 * Every unit in the yard with its driver and place, and Board's trips as Docks should count them.
 * Both take this device's queue into account. While not `subscribed`, a change in the queue causes
 * no redraw, and is counted at the next one.
 */
export const useInside = ({ subscribed = true } = {}) => {
  const { center, user } = useYard();
  const trips = useBoard().data;
  const yardEvents = useYardEvents();
  const { view } = useQueue();
  const byTrip = useSyncExternalStore(
    subscribed ? view.subscribe : noSubscription,
    () => view.getState().byTrip,
  );
  return useMemo(
    () => projectYard({ centerId: center.id, trips: trips ?? [], yardEvents }, byTrip, user.id),
    [center.id, trips, yardEvents, byTrip, user.id],
  );
};
