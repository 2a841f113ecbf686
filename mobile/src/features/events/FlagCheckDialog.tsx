import { eventAction, type Trip } from '@outgate/domain';
import { Dialog } from '../../components/Dialog';
import { useProjectedTrip } from '../../data/queue/useQueue';
import { FlagNotice } from '../common/FlagNotice';

interface FlagCheckDialogProps {
  trip: Trip;
  typeKey: string;
  onGoOn: () => unknown;
  onClose: () => void;
}

/** Names a trip's flags before it is loaded or let out, and leaves the decision to the person. */
export const FlagCheckDialog = ({ trip, typeKey, onGoOn, onClose }: FlagCheckDialogProps) => (
  <Dialog
    title="This trip is flagged"
    message={`${eventAction(typeKey)} anyway? It stays flagged until Traffic or a supervisor clears it.`}
    cancelLabel="Not now"
    confirmLabel="Go on"
    danger
    onConfirm={onGoOn}
    onClose={onClose}
  >
    {useProjectedTrip(trip).flags.map((flag) => (
      <FlagNotice key={flag.event_id} flag={flag} />
    ))}
  </Dialog>
);
