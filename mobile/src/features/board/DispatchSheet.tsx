import { dockText, plateOf, type DockState, type Trip, type YardSetup } from '@outgate/domain';
import { Banner } from '../../components/Banner';
import { Sheet } from '../../components/Sheet';
import { useQuickSave } from '../events/useQuickSave';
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
  const save = useQuickSave(yard);

  const send = (projected: Trip) => {
    // First, or the sheet would be redrawn to warn that this very unit has taken the dock.
    onClose();
    const trip = yard.trips.find(({ id }) => id === projected.id) ?? projected;
    void save(trip, 'dock_assigned', { dock_id: dock.id });
  };

  return (
    <Sheet title={`Send to ${dockText(dock.label)}`} onClose={onClose}>
      {trips.length > 0 && (
        <Banner tone="bad" message={`It is now taken by ${trips.map(plateOf).join(', ')}.`} />
      )}
      <WaitingUnits trips={waiting} first={6} onChoose={send} />
    </Sheet>
  );
};
