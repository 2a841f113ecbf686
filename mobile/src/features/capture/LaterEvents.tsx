import {
  STATUS_NAMES,
  STEPS,
  eventAction,
  eventFit,
  isServerWritten,
  stepOf,
  unitMoves,
  type SystemEventKey,
  type Trip,
} from '@outgate/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useBoard } from '../../data/cache/useBoard';
import { useYardNavigation } from '../../routes';
import { correctedTime } from '../../services/clock';
import { useConnectivity } from '../../store/connectivity';
import { themedStyles } from '../../theme/themedStyles';
import { eventLook } from '../common/eventLook';
import { useMomentText } from '../common/useMomentText';

const TITLE = 'If it has moved on since';

/** Offline, the phone may have missed a step or a gate crossing, so what would follow is offered too. */
export const useLaterEvents = (projected: Trip): SystemEventKey[] => {
  const reachable = useConnectivity((signal) => signal.reachable);
  const { isError } = useBoard();
  if (reachable && !isError) return [];
  const steps = STEPS.map(({ key }) => key).filter(
    (key) => eventFit(projected.status, key) === 'ahead' && !isServerWritten(key),
  );
  const crossing = unitMoves({ ...projected, inside: !projected.inside }).slice(0, 1);
  return [...steps, ...crossing];
};

interface LaterEventsProps {
  /** As it stood at the last update, without its queued events. */
  trip: Trip;
  typeKeys: SystemEventKey[];
}

/** One row for them all, so that they push nothing usual out of sight. */
export const LaterEventsRow = (later: LaterEventsProps) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="play-forward-outline"
        tone="neutral"
        title={TITLE}
        detail={later.typeKeys.map(eventAction).join(', ')}
        onPress={() => setOpen(true)}
      />
      {open && <LaterEventsSheet {...later} onClose={() => setOpen(false)} />}
    </>
  );
};

const LaterEventsSheet = ({
  trip,
  typeKeys,
  onClose,
}: LaterEventsProps & { onClose: () => void }) => {
  const styles = useStyles();
  const navigation = useYardNavigation();
  const moment = useMomentText();
  const lastUpdate = moment(correctedTime(useBoard().dataUpdatedAt));
  const choose = (typeKey: string) => {
    onClose();
    navigation.navigate('EventForm', { tripId: trip.id, typeKey });
  };

  return (
    <Sheet title={TITLE} onClose={onClose}>
      <View style={styles.body}>
        {/* A gate crossing is taken in any status, so only a step can fail. */}
        {typeKeys.some(stepOf) && (
          <Banner
            icon="cloud-offline"
            title={`${STATUS_NAMES[trip.status]} at the last update, ${lastUpdate}`}
            message="Choose a later step only if you know that the trip has got there. If it has not, the step will fail and wait in the Sync queue."
          />
        )}
        <ListGroup>
          {typeKeys.map((key) => (
            <ListRow
              key={key}
              {...eventLook(key)}
              title={eventAction(key)}
              onPress={() => choose(key)}
            />
          ))}
        </ListGroup>
      </View>
    </Sheet>
  );
};

const useStyles = themedStyles(({ space }) => ({ body: { gap: space.md } }));
