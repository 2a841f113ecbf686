import { dockText, eventName, plateOf, type DockState, type Trip } from '@outgate/domain';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { Banner } from '../../components/Banner';
import { Sheet } from '../../components/Sheet';
import { toast } from '../../components/toasts';
import { useYard } from '../../data/cache/useYard';
import { asSeen, queuedFields } from '../../data/queue/pendingOp';
import { expectedVersion } from '../../data/queue/projection';
import { useQueue } from '../../data/queue/useQueue';
import { now } from '../../services/clock';
import { announceSaved } from '../events/announceSaved';
import { useBoardWithSetup } from './useBoardWithSetup';
import { WaitingUnits } from './WaitingUnits';

const SENT_TO_DOCK = 'dock_assigned';

interface DispatchSheetProps {
  state: DockState;
  waiting: Trip[];
  onClose: () => void;
}

/** Sends one of the waiting units to a dock, through the queue, with no form in between. */
export const DispatchSheet = ({ state: { dock, trips }, waiting, onClose }: DispatchSheetProps) => {
  const { user, center } = useYard();
  const { yard } = useBoardWithSetup();
  const queue = useQueue();
  // A second tap can land before the sheet has gone.
  const underWay = useRef(false);

  const send = async (projected: Trip) => {
    if (underWay.current) return;
    underWay.current = true;
    // First, or the sheet would be redrawn to warn that this very unit has taken the dock.
    onClose();
    const time = now();
    const capture = {
      id: randomUUID(),
      owner: { id: user.id, name: user.name },
      center_id: center.id,
      timezone: center.timezone,
      trip: asSeen(yard?.trips.find(({ id }) => id === projected.id) ?? projected),
      type_label: eventName(SENT_TO_DOCK, yard?.event_types ?? []),
      dock_label: dock.label,
      payload: {
        ...queuedFields(SENT_TO_DOCK, { dock_id: dock.id }),
        trip_id: projected.id,
        type_key: SENT_TO_DOCK,
        trip_version: expectedVersion(projected, SENT_TO_DOCK),
        occurred_at: time,
        captured_at: time,
      },
    };
    try {
      announceSaved(capture, await queue.save(capture, []));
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
