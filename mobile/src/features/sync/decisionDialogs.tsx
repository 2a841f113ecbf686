import { countOf } from '@outgate/domain';
import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { leftOnCancelledTrip } from '../../data/queue/handOver';
import { needs } from '../../data/queue/order';
import { forSubject, isArrival, type PendingOp } from '../../data/queue/pendingOp';
import { useQueue, useQueuedEvents } from '../../data/queue/useQueue';
import { useSession } from '../../store/signedIn';
import { RetryAtAnotherTime } from './RetryAtAnotherTime';
import { RetryOnChangedTrip } from './RetryOnChangedTrip';
import { useDecision, useRetry, type DecisionProps } from './useDecision';

interface NeededByBannerProps {
  op: PendingOp;
}

/** Names the later events that need a step, before it is taken out of the queue. */
const NeededByBanner = ({ op }: NeededByBannerProps) => {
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

const Discard = ({ op, onClose }: DecisionProps) => {
  const queue = useQueue();
  return (
    <Dialog
      title="Discard this event?"
      message={`“${op.type_label}”${forSubject(op)} will be deleted from this device${op.photo_ids.length ? ', with its photos' : ''}. This cannot be undone.`}
      confirmLabel="Discard event"
      danger
      {...useDecision(() => queue.discard(op), onClose)}
    >
      <NeededByBanner op={op} />
    </Dialog>
  );
};

const KeepAsNote = ({ op, onClose }: DecisionProps) => {
  const queue = useQueue();
  const { user } = useSession();
  const outcome = leftOnCancelledTrip(op)
    ? 'The unit counts as having left the yard then.'
    : 'The trip’s status stays as it is.';
  return (
    <Dialog
      title="Keep it as a note?"
      message={`A note${forSubject(op)} will say what was captured, when and by whom, with its seal and photos. ${outcome}`}
      confirmLabel="Add the note"
      {...useDecision(() => queue.keepAsNote(op.id, user), onClose)}
    >
      <NeededByBanner op={op} />
    </Dialog>
  );
};

const KeepWithNoTrip = ({ op, onClose }: DecisionProps) => {
  const queue = useQueue();
  const { user } = useSession();
  const words = isArrival(op)
    ? {
        title: 'Keep it as a visitor’s entry?',
        message:
          'The unit counts as inside from that time, until its exit is logged. The photos are kept, and the trip stays as it is.',
        confirmLabel: 'Log the visitor',
      }
    : {
        title: 'Keep it with no trip?',
        message:
          'It goes in the yard’s log with its time and photos, and a note of the trip that it was for.',
        confirmLabel: 'Keep it',
      };
  return (
    <Dialog {...words} {...useDecision(() => queue.keepWithNoTrip(op.id, user), onClose)}>
      {op.remedy !== 'trip' && <NeededByBanner op={op} />}
    </Dialog>
  );
};

const TakeOver = (props: DecisionProps) => {
  const { op } = props;
  const retry = useRetry(props, `“${op.type_label}”${forSubject(op)} keeps its time and photos.`);
  return <Dialog title="Take this event over?" confirmLabel="Send it" {...retry} />;
};

/** The dialog that confirms each thing that can be done about a queued event. */
export const DECISION_DIALOGS = {
  version: RetryOnChangedTrip,
  time: RetryAtAnotherTime,
  takeOver: TakeOver,
  note: KeepAsNote,
  noTrip: KeepWithNoTrip,
  discard: Discard,
};
