import { StyleSheet } from 'react-native';
import { Pill } from '../../components/Pill';
import { Txt } from '../../components/Txt';
import type { PendingOp } from '../../data/queue/pendingOp';
import { eventLook } from '../common/eventLook';
import { QUEUE_MARKS } from '../common/TripMarks';
import { QueuedDetails } from './QueuedDetails';
import { TimelineRow } from './TimelineRow';

interface QueuedRowProps {
  op: PendingOp;
  last: boolean;
}

/** An event that is saved on this phone, and not yet on the server. */
export const QueuedRow = ({ op, last }: QueuedRowProps) => (
  <TimelineRow
    title={op.type_label}
    icon={eventLook(op.payload.type_key).icon}
    tone={QUEUE_MARKS[op.state].tone}
    at={op.payload.occurred_at}
    by={op.owner.name}
    last={last}
  >
    <QueuedDetails op={op} />
    <Pill {...QUEUE_MARKS[op.state]} style={styles.mark} />
    {op.state === 'failed' && (
      <Txt variant="smallBold" tone="bad">
        {op.last_error}
      </Txt>
    )}
  </TimelineRow>
);

const styles = StyleSheet.create({ mark: { alignSelf: 'flex-start' } });
