import { withSealHidden } from '@outgate/domain';
import { authorOf, type PendingOp } from '../../data/queue/pendingOp';
import { useSession } from '../../store/signedIn';
import { EventDetails } from './EventDetails';
import { PhotoStrip } from './PhotoStrip';

interface QueuedDetailsProps {
  op: PendingOp;
}

/** What was entered with an event that is still on this phone, and its photos. */
export const QueuedDetails = ({ op }: QueuedDetailsProps) => {
  const { user } = useSession();
  const { seal_no, type_key } = op.payload;
  // Until the queue has synced, any seal after arrival may turn out to be the expected one.
  const hidesSeal =
    user.role === 'operations' && authorOf(op).id !== user.id && type_key !== 'arrival';
  return (
    <>
      <EventDetails
        {...withSealHidden(op.payload, hidesSeal ? seal_no : null)}
        dock_label={op.dock_label}
      />
      <PhotoStrip of={op.type_label} photos={op.photo_ids.map((queuedId) => ({ queuedId }))} />
    </>
  );
};
