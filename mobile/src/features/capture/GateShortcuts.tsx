import { tripLink } from '@outgate/domain';
import { memo } from 'react';
import { useStore } from 'zustand';
import { ListGroup, ListRow } from '../../components/ListRow';
import { useYard } from '../../data/cache/useYard';
import type { PendingOp } from '../../data/queue/pendingOp';
import { useQueue } from '../../data/queue/useQueue';
import { useYardNavigation } from '../../routes';
import { eventLook } from '../common/eventLook';
import { useMomentText } from '../common/useMomentText';

interface GateShortcutsProps {
  onLookUp: (text: string) => void;
}

/** What lies beneath the scanner: the last thing saved, and the form for an event with no trip. */
export const GateShortcuts = ({ onLookUp }: GateShortcutsProps) => {
  const { center } = useYard();
  const last = useStore(useQueue().lastSaved);
  return (
    <ListGroup>
      {last?.center_id === center.id && <LastSavedRow op={last} onLookUp={onLookUp} />}
      <NoTripRow />
    </ListGroup>
  );
};

const NoTripRow = memo(function NoTripRow() {
  const navigation = useYardNavigation();
  return (
    <ListRow
      icon="add-circle-outline"
      title="Event with no trip"
      onPress={() => navigation.navigate('YardEventForm')}
    />
  );
});

const LastSavedRow = ({ op, onLookUp }: GateShortcutsProps & { op: PendingOp }) => {
  const navigation = useYardNavigation();
  const { center } = useYard();
  const { id: eventId, trip, payload } = op;
  const plate = payload.seen?.unit_plate ?? trip?.unit_plate;
  return (
    <ListRow
      {...eventLook(payload.type_key)}
      title={plate ? `Last unit: ${plate}` : 'Last event'}
      detail={`${op.type_label} · ${useMomentText()(payload.occurred_at)}`}
      onPress={() =>
        trip
          ? onLookUp(tripLink(center.code, trip.code))
          : navigation.navigate('YardEvent', { eventId })
      }
    />
  );
};
