import { STATUS_NAMES, isOtherEvent, statusesAccepting, type Trip } from '@outgate/domain';
import { Banner } from '../../components/Banner';
import { isStuck, stepsSkipped } from '../sync/order';
import { useHasSession, useQueuedEvents } from '../sync/queuedEvents';

interface EventCaveatProps {
  /** As projected. */
  trip: Trip;
  typeKey: string;
}

/** Says before Save when an event is not going to go straight through. */
export const EventCaveat = ({ trip, typeKey }: EventCaveatProps) => {
  const hasSession = useHasSession();
  const stuck = useQueuedEvents(trip.id).find((op) => isStuck(op, hasSession));
  const status = STATUS_NAMES[trip.status];

  if (isOtherEvent(typeKey)) return null;
  if (stuck) {
    const message = `“${stuck.type_label}” has not been sent for this trip. This event will wait behind it in the Sync queue.`;
    return <Banner tone="bad" message={message} />;
  }
  if (statusesAccepting(typeKey).includes(trip.status)) return null;
  return stepsSkipped(trip.status, typeKey) > 0 ? (
    <Banner
      message={`Last seen as ${status}. This is recorded only if the trip has moved on since.`}
    />
  ) : (
    <Banner tone="bad" message={`This trip is now ${status}, so this event would be refused.`} />
  );
};
