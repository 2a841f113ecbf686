import { eventFit } from '@outgate/domain';
import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { toast } from '../../components/toasts';
import { useBoardTrip } from '../../data/cache/useBoard';
import { choicesFor } from '../../data/queue/choices';
import { forSubject, isArrival, type PendingOp } from '../../data/queue/pendingOp';
import { useHasSession, useQueue } from '../../data/queue/useQueue';
import { useSession } from '../../store/signedIn';
import { themedStyles } from '../../theme/themedStyles';
import { DECISION_DIALOGS } from './decisionDialogs';
import { NOT_STORED } from './useDecision';

type DialogName = keyof typeof DECISION_DIALOGS;

interface OpActionsProps {
  op: PendingOp;
}

/** The buttons for what the person signed in can do about an event. */
export const OpActions = ({ op }: OpActionsProps) => {
  const styles = useStyles();
  const may = choicesFor(op, useSession(), useHasSession());
  const [open, setOpen] = useState<DialogName>();
  if (!may.retry && !may.discard) return null;
  const Decision = open && DECISION_DIALOGS[open];

  return (
    <View style={styles.actions}>
      {may.retry && <SendButtons op={op} may={may} onOpen={setOpen} />}
      {may.discard && (
        <OpButton
          op={op}
          label="Discard"
          variant="outline"
          tone="bad"
          onPress={() => setOpen('discard')}
        />
      )}
      {Decision && <Decision op={op} onClose={() => setOpen(undefined)} />}
    </View>
  );
};

interface SendButtonsProps extends OpActionsProps {
  may: ReturnType<typeof choicesFor>;
  onOpen: (dialog: DialogName) => void;
}

/** The ways to get an event to the server. They read Board, so they need a person with a center. */
const SendButtons = ({ op, may, onOpen }: SendButtonsProps) => {
  const queue = useQueue();
  const isOwn = op.owner.id === useSession().user.id;
  const trip = useBoardTrip(op.payload.trip_id);
  const lacksSender = !isOwn && (op.state === 'pending' || op.remedy === 'owner');
  const isTooLate =
    op.remedy === 'version' && trip && eventFit(trip.status, op.payload.type_key) === 'passed';
  const isWorthSending = lacksSender || (op.remedy !== null && op.remedy !== 'trip' && !isTooLate);

  const retry = () => {
    if (op.remedy === 'version' || op.remedy === 'time') return onOpen(op.remedy);
    return isOwn ? queue.retry(op.id).catch(() => toast.bad(NOT_STORED)) : onOpen('takeOver');
  };

  return (
    <>
      <OpButton
        op={op}
        label={lacksSender ? 'Take over' : 'Retry'}
        variant={isWorthSending ? 'solid' : 'outline'}
        onPress={retry}
      />
      {may.keepAsNote && (
        <OpButton
          op={op}
          label="Keep as note"
          variant={isWorthSending ? 'outline' : 'solid'}
          onPress={() => onOpen('note')}
        />
      )}
      {may.keepWithNoTrip && (
        <OpButton
          op={op}
          label={isArrival(op) ? 'Keep as visitor' : 'Keep with no trip'}
          variant={op.remedy === 'trip' ? 'solid' : 'outline'}
          onPress={() => onOpen('noTrip')}
        />
      )}
    </>
  );
};

const OpButton = ({ op, ...button }: OpActionsProps & ComponentProps<typeof Button>) => (
  <Button
    {...button}
    aria-label={`${button.label}: ${op.type_label}${forSubject(op)}`}
    size="small"
    style={useStyles().action}
  />
);

const useStyles = themedStyles(({ space }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, columnGap: '3%' },
  action: { flexGrow: 1, minWidth: '48%' },
}));
