import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { toast } from '../../../components/toasts';
import { themedStyles } from '../../../theme/themedStyles';
import { useYard } from '../../yard/useYard';
import type { PendingOp } from '../pendingOp';
import { useQueue } from '../queueContext';
import { RetryAtAnotherTime } from './RetryAtAnotherTime';
import { RetryOnChangedTrip } from './RetryOnChangedTrip';
import { NOT_STORED, useDecision, type DecisionProps } from './useDecision';

const Discard = ({ op, onClose }: DecisionProps) => {
  const queue = useQueue();
  return (
    <Dialog
      title="Discard this event?"
      message={`“${op.type_label}” for ${op.trip.code} will be deleted from this device${op.photo_ids.length ? ', with its photos' : ''}. This cannot be undone.`}
      confirmLabel="Discard event"
      danger
      {...useDecision(() => queue.discard(op), onClose)}
    />
  );
};

const KeepAsNote = ({ op, onClose }: DecisionProps) => {
  const queue = useQueue();
  const { user } = useYard();
  return (
    <Dialog
      title="Keep it as a note?"
      message={`A note on ${op.trip.code} will say what was captured, when and by whom, with its seal and photos. The trip’s status stays as it is.`}
      confirmLabel="Add the note"
      {...useDecision(() => queue.keepAsNote(op.id, user), onClose)}
    />
  );
};

const DIALOGS = {
  version: RetryOnChangedTrip,
  time: RetryAtAnotherTime,
  note: KeepAsNote,
  discard: Discard,
};

interface OpActionsProps {
  op: PendingOp;
}

/** What an event's owner, or a supervisor, can do about it. Only its owner can send it as it is. */
export const OpActions = ({ op }: OpActionsProps) => {
  const styles = useStyles();
  const queue = useQueue();
  const isOwn = op.owner.id === useYard().user.id;
  const failed = op.state === 'failed';
  const [open, setOpen] = useState<keyof typeof DIALOGS>();
  const Decision = open && DIALOGS[open];

  const retry = () =>
    op.remedy === 'version' || op.remedy === 'time'
      ? setOpen(op.remedy)
      : queue.retry(op.id).catch(() => toast.bad(NOT_STORED));

  const named = (label: string) => ({
    label,
    'aria-label': `${label}: ${op.type_label} for ${op.trip.code}`,
    size: 'small' as const,
    style: styles.action,
  });

  return (
    <View style={styles.actions}>
      {isOwn && (
        <Button {...named('Retry')} variant={op.remedy ? 'solid' : 'outline'} onPress={retry} />
      )}
      {(failed || !isOwn) && (
        <Button
          {...named('Keep as note')}
          variant={failed && !op.remedy ? 'solid' : 'outline'}
          onPress={() => setOpen('note')}
        />
      )}
      <Button
        {...named('Discard')}
        variant="outline"
        tone="bad"
        onPress={() => setOpen('discard')}
      />
      {Decision && <Decision op={op} onClose={() => setOpen(undefined)} />}
    </View>
  );
};

const useStyles = themedStyles(({ space }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
}));
