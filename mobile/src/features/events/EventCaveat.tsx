import { STATUS_NAMES, eventFit, stepOf, type Trip } from '@outgate/domain';
import { Banner } from '../../components/Banner';
import { useYard } from '../../data/cache/useYard';
import { blockerOf } from '../../data/queue/order';
import { authorOf } from '../../data/queue/pendingOp';
import { queuedStartId } from '../../data/queue/projection';
import { useHasSession, useProjectedTrip, useQueuedEvents } from '../../data/queue/useQueue';

interface EventCaveatProps {
  trip: Trip;
  typeKey: string;
}

/** Says before Save when an event is not going to go straight through. */
export const EventCaveat = ({ trip, typeKey }: EventCaveatProps) => {
  const hasSession = useHasSession();
  const event = { owner: useYard().user, trip, payload: { type_key: typeKey } };
  const queued = useQueuedEvents(trip.id);
  const queued_start_id = queuedStartId(event, queued);
  const stuck = blockerOf({ ...event, queued_start_id }, queued, hasSession);
  const projected = useProjectedTrip(trip).status;
  const status = STATUS_NAMES[projected];

  if (stuck) {
    const message = `“${stuck.type_label}” has not been sent for this trip. This event will wait behind it in the Sync queue.`;
    return <Banner tone="bad" message={message} />;
  }
  const failedTwin = queued.find(
    ({ state, payload }) => state === 'failed' && payload.type_key === typeKey,
  );
  if (failedTwin && stepOf(typeKey)?.from === projected) {
    const message = `${authorOf(failedTwin).name} has already saved this step. Retry it in the Sync queue to keep its time and photos.`;
    return <Banner message={message} />;
  }
  const fit = eventFit(projected, typeKey);
  if (fit === 'fits') return null;
  return fit === 'ahead' ? (
    <Banner
      message={`Last seen as ${status}. This is recorded only if the trip has moved on since.`}
    />
  ) : (
    <Banner tone="bad" message={`This trip is now ${status}, so this event would be refused.`} />
  );
};
