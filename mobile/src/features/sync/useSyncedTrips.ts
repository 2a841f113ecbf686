import { useEffect } from 'react';
import type { EventReceipt } from '../../api/Api';
import { useYard } from '../yard/useYard';

const caches = new Set<(receipt: EventReceipt) => void>();

export const announceReceipt = (receipt: EventReceipt) =>
  caches.forEach((absorb) => absorb(receipt));

/** The queue outlives any one person's cache. This feeds it what syncs while they are signed in. */
export const useSyncedTrips = () => {
  const { absorb } = useYard().tripCache;
  useEffect(() => {
    caches.add(absorb);
    return () => void caches.delete(absorb);
  }, [absorb]);
};
