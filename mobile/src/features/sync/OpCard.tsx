import { momentText } from '@outgate/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { Tappable } from '../../components/Tappable';
import { Txt } from '../../components/Txt';
import { useNow } from '../../data/cache/useNow';
import type { PendingOp } from '../../data/queue/pendingOp';
import { useYardNavigation } from '../../routes';
import { useSession } from '../../store/signedIn';
import { themedStyles } from '../../theme/themedStyles';
import { eventLook } from '../common/eventLook';
import { QUEUE_MARKS } from '../common/TripMarks';
import { QueuedDetails } from '../timeline/QueuedDetails';
import { OpActions } from './OpActions';
import { OpStanding } from './OpStanding';

interface OpCardProps {
  op: PendingOp;
}

/** One unsent event. Anyone on the device sees whose it is; only its center sees what it holds. */
export const OpCard = memo(function OpCard({ op }: OpCardProps) {
  const styles = useStyles();
  const navigation = useYardNavigation();
  const { user, centers } = useSession();
  const when = useNow((time) => momentText(op.payload.occurred_at, op.timezone, time));
  const isOwn = op.owner.id === user.id;
  const inCenter = centers.some(({ id }) => id === op.center_id);
  const { trip_id: tripId } = op.payload;
  const subject = op.trip ? `${op.trip.code} · ${op.trip.unit_plate}` : 'No trip';
  const open = () =>
    tripId
      ? navigation.navigate('TripDetail', { tripId })
      : navigation.navigate('YardEvent', { eventId: op.id });

  return (
    <Card>
      <Tappable disabled={!inCenter} onPress={open} style={styles.head}>
        <IconTile {...eventLook(op.payload.type_key)} />
        <View style={styles.words}>
          <View style={styles.title}>
            <Txt variant="strong">{op.type_label}</Txt>
            <Pill {...QUEUE_MARKS[op.state]} label={op.state === 'failed' ? 'Failed' : 'Pending'} />
          </View>
          <Txt variant="small" tone="second">
            {isOwn || inCenter ? subject : 'In another center'}
          </Txt>
          <Txt variant="caption" tone="faint" numberOfLines={2}>
            {when} · {op.owner.name}
          </Txt>
        </View>
      </Tappable>
      {(isOwn || inCenter) && <QueuedDetails op={op} />}
      <OpStanding op={op} />
      <OpActions op={op} />
    </Card>
  );
});

const useStyles = themedStyles(({ space }) => ({
  head: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}));
