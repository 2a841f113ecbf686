import { countOf, statusesAccepting, stepsSkipped, type TripStatus } from '@outgate/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { toast } from '../../components/toasts';
import { useBoardTrip } from '../../data/cache/useBoard';
import { choicesFor } from '../../data/queue/choices';
import { leftOnCancelledTrip } from '../../data/queue/handOver';
import { needs } from '../../data/queue/order';
import { forSubject, type PendingOp } from '../../data/queue/pendingOp';
import { useHasSession, useQueue, useQueuedEvents } from '../../data/queue/useQueue';
import { useSession } from '../../store/signedIn';
import { themedStyles } from '../../theme/themedStyles';
import { RetryAtAnotherTime } from './RetryAtAnotherTime';
import { RetryOnChangedTrip } from './RetryOnChangedTrip';
import { NOT_STORED, useDecision, useRetry, type DecisionProps } from './useDecision';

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

const isArrival = (op: PendingOp) => op.payload.type_key === 'arrival';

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

const DIALOGS = {
  version: RetryOnChangedTrip,
  time: RetryAtAnotherTime,
  takeOver: TakeOver,
  note: KeepAsNote,
  noTrip: KeepWithNoTrip,
  discard: Discard,
};

/** Whether the trip has gone beyond this event, as when another person recorded it first. */
const hasPassed = (status: TripStatus, { payload: { type_key } }: PendingOp) =>
  !statusesAccepting(type_key).includes(status) && stepsSkipped(status, type_key) < 0;

interface OpActionsProps {
  op: PendingOp;
}

/** The buttons for what the person signed in can do about an event. */
export const OpActions = ({ op }: OpActionsProps) => {
  const styles = useStyles();
  const queue = useQueue();
  const session = useSession();
  const may = choicesFor(op, session, useHasSession());
  const trip = useBoardTrip(op.payload.trip_id);
  const [open, setOpen] = useState<keyof typeof DIALOGS>();
  if (!may.retry && !may.discard) return null;

  const isOwn = op.owner.id === session.user.id;
  const lacksSender = !isOwn && (op.state === 'pending' || op.remedy === 'owner');
  const isTooLate = op.remedy === 'version' && trip && hasPassed(trip.status, op);
  const isWorthSending = lacksSender || (op.remedy !== null && op.remedy !== 'trip' && !isTooLate);
  const Decision = open && DIALOGS[open];

  const retry = () => {
    if (op.remedy === 'version' || op.remedy === 'time') return setOpen(op.remedy);
    return isOwn ? queue.retry(op.id).catch(() => toast.bad(NOT_STORED)) : setOpen('takeOver');
  };

  const named = (label: string) => ({
    label,
    'aria-label': `${label}: ${op.type_label}${forSubject(op)}`,
    size: 'small' as const,
    style: styles.action,
  });

  return (
    <View style={styles.actions}>
      {may.retry && (
        <Button
          {...named(lacksSender ? 'Take over' : 'Retry')}
          variant={isWorthSending ? 'solid' : 'outline'}
          onPress={retry}
        />
      )}
      {may.keepAsNote && (
        <Button
          {...named('Keep as note')}
          variant={isWorthSending ? 'outline' : 'solid'}
          onPress={() => setOpen('note')}
        />
      )}
      {may.keepWithNoTrip && (
        <Button
          {...named(isArrival(op) ? 'Keep as visitor' : 'Keep with no trip')}
          variant={op.remedy === 'trip' ? 'solid' : 'outline'}
          onPress={() => setOpen('noTrip')}
        />
      )}
      {may.discard && (
        <Button
          {...named('Discard')}
          variant="outline"
          tone="bad"
          onPress={() => setOpen('discard')}
        />
      )}
      {Decision && <Decision op={op} onClose={() => setOpen(undefined)} />}
    </View>
  );
};

const useStyles = themedStyles(({ space }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, columnGap: '3%' },
  action: { flexGrow: 1, minWidth: '48%' },
}));
