import type { EventFields, Trip, YardSetup } from '@outgate/domain';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { toast } from '../../components/toasts';
import { queuedFields } from '../../data/queue/pendingOp';
import { useSaveEvent } from './useSaveEvent';

/** Puts an event in the queue at one tap, with no form. Give it the trip unprojected. */
export const useQuickSave = (setup: YardSetup) => {
  const saveEvent = useSaveEvent(setup);
  // A second tap can land before the button has gone.
  const underWay = useRef(false);

  return async (trip: Trip | null, type_key: string, fields: Partial<EventFields>) => {
    if (underWay.current) return;
    underWay.current = true;
    const blank = { ...queuedFields(type_key, {}), id: randomUUID(), occurred_at: null };
    try {
      await saveEvent(trip, { ...blank, ...fields, type_key });
    } catch {
      underWay.current = false;
      toast.bad('Not saved', 'This device could not store it. Free some space, and try again.');
    }
  };
};
