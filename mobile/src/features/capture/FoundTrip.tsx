import { STATUS_NAMES, isOpen, nextMoves, stepOf, type MoveKey, type Trip } from '@outgate/domain';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { ListGroup, ListRow } from '../../components/ListRow';
import { STATUS_ICONS } from '../../components/StatusPill';
import { useYardNavigation } from '../../navigation/routes';
import { MOVE_LABELS } from '../events/moveLabels';
import { UnitCard } from '../events/UnitCard';
import { useProjectedTrip } from '../sync/queuedEvents';
import { useYard } from '../yard/useYard';
import { LaterSteps } from './LaterSteps';

interface FoundTripProps {
  trip: Trip;
}

const iconOf = (move: MoveKey) => {
  const step = stepOf(move);
  return step ? STATUS_ICONS[step.to] : 'navigate-outline';
};

/** The trip at the gate and what can be recorded for it, the likeliest first. */
export const FoundTrip = ({ trip }: FoundTripProps) => {
  const navigation = useYardNavigation();
  const { status, dock_label } = useProjectedTrip(trip);
  const [likely, ...others] = nextMoves(useYard().user.role, status);
  const tripId = trip.id;

  const open = (typeKey?: MoveKey) =>
    typeKey === 'billing'
      ? navigation.navigate('Billing', { tripId })
      : navigation.navigate('EventForm', { tripId, ...(typeKey && { typeKey }) });

  return (
    <>
      <UnitCard trip={trip}>
        <Facts
          facts={[
            { label: 'Driver', value: trip.driver_name },
            { label: 'Destination', value: trip.destination },
            { label: 'Trailer', value: trip.trailer_no },
            { label: 'Dock', value: dock_label },
          ]}
        />
      </UnitCard>
      {likely && (
        <Button label={MOVE_LABELS[likely]} icon={iconOf(likely)} onPress={() => open(likely)} />
      )}
      {!likely && isOpen(status) && (
        <Banner
          title="Not billed yet"
          message="The unit can leave once Traffic has recorded billing."
        />
      )}
      {!isOpen(status) && (
        <Banner
          tone={status === 'cancelled' ? 'bad' : 'note'}
          title={`This trip is ${STATUS_NAMES[status].toLowerCase()}`}
          message={trip.cancel_reason ?? 'It has no further steps.'}
        />
      )}
      {trip.notes ? (
        <Banner icon="chatbox-ellipses" title="From Traffic" message={trip.notes} />
      ) : null}
      <LaterSteps status={status} onChoose={open} />
      <ListGroup>
        {others.map((move) => (
          <ListRow
            key={move}
            icon={iconOf(move)}
            title={MOVE_LABELS[move]}
            onPress={() => open(move)}
          />
        ))}
        <ListRow icon="add-circle-outline" title="Other event" onPress={() => open()} />
        <ListRow
          icon="document-text-outline"
          title="Trip detail"
          onPress={() => navigation.navigate('TripDetail', { tripId })}
        />
      </ListGroup>
    </>
  );
};
