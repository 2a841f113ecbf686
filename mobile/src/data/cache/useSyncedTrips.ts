import { useEffect } from 'react';
import type { EventReceipt } from '../../api/Api';
import { useQueue } from '../queue/queueContext';
import { useBoard } from './useBoard';
import { useYard } from './useYard';

const caches = new Set<(receipt: EventReceipt) => void>();

export const announceReceipt = (receipt: EventReceipt) =>
  caches.forEach((absorb) => absorb(receipt));

/** The queue outlives any one person's cache. This joins the two while they are signed in. */
export const useSyncedTrips = () => {
  const { absorb } = useYard().tripCache;
  useEffect(() => {
    caches.add(absorb);
    return () => void caches.delete(absorb);
  }, [absorb]);

  // A step taken elsewhere may free an event that is held here.
  const { view, wake } = useQueue();
  const { data: statuses } = useBoard((trips) =>
    trips.flatMap(({ id, status }) => (view.getState().byTrip.has(id) ? status : [])).join(),
  );
  useEffect(wake, [wake, statuses]);
};
