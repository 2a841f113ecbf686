import { dockText, plateOf, type DockState, type Trip, type YardSetup } from '@outgate/domain';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { Banner } from '../../components/Banner';
import { Sheet } from '../../components/Sheet';
import { toast } from '../../components/toasts';
import { queuedFields } from '../../data/queue/pendingOp';
import { useSaveEvent } from '../events/useSaveEvent';
import { WaitingUnits } from './WaitingUnits';

interface DispatchSheetProps {
  /** With its trips as the server last gave them. */
  yard: YardSetup & { trips: Trip[] };
  state: DockState;
  waiting: Trip[];
  onClose: () => void;
}

/** Sends one of the waiting units to a dock, through the queue, with no form in between. */
export const DispatchSheet = ({ yard, state, waiting, onClose }: DispatchSheetProps) => {
  const { dock, trips } = state;
  const saveEvent = useSaveEvent(yard);
  // A second tap can land before the sheet has gone.
  const underWay = useRef(false);

  const send = async (projected: Trip) => {
    if (underWay.current) return;
    underWay.current = true;
    // First, or the sheet would be redrawn to warn that this very unit has taken the dock.
    onClose();
    const trip = yard.trips.find(({ id }) => id === projected.id) ?? projected;
    const type_key = 'dock_assigned';
    const fields = queuedFields(type_key, { dock_id: dock.id });
    try {
      await saveEvent(trip, { ...fields, id: randomUUID(), type_key, occurred_at: null });
    } catch {
      toast.bad('Not saved', 'This device could not store it. Free some space, and try again.');
    }
  };

  return (
    <Sheet title={`Send to ${dockText(dock.label)}`} onClose={onClose}>
      {trips.length > 0 && (
        <Banner tone="bad" message={`It is now taken by ${trips.map(plateOf).join(', ')}.`} />
      )}
      <WaitingUnits trips={waiting} first={6} onChoose={(trip) => void send(trip)} />
    </Sheet>
  );
};
