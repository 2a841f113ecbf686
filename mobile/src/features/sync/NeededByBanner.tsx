import { countOf } from '@outgate/domain';
import { Banner } from '../../components/Banner';
import { needs } from '../../data/queue/order';
import type { PendingOp } from '../../data/queue/pendingOp';
import { useQueuedEvents } from '../../data/queue/queuedEvents';

interface NeededByBannerProps {
  op: PendingOp;
}

/** Names the later events that need a step, before it is taken out of the queue. */
export const NeededByBanner = ({ op }: NeededByBannerProps) => {
  const names = useQueuedEvents(op.payload.trip_id)
    .filter((later) => later.created_at > op.created_at && needs(later, op))
    .map(({ type_label }) => `“${type_label}”`);
  if (names.length === 0) return null;
  return (
    <Banner
      tone="bad"
      title={`Needed by ${countOf(names.length, 'later event')}`}
      message={`Until this step is recorded, the server will refuse ${names.join(', ')}.`}
    />
  );
};
