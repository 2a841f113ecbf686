import { isOpen, minutesTooEarly, plateOf, seenFacts, waitText, type Trip } from '@outgate/domain';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Facts } from '../../components/Facts';
import { ListGroup, ListRow } from '../../components/ListRow';
import { useNow } from '../../data/cache/useNow';
import { useYard } from '../../data/cache/useYard';
import { useProjectedTrip, useStuckEvent } from '../../data/queue/useQueue';
import { useOpenSyncQueue, useYardNavigation } from '../../routes';
import { FlagNotice } from '../common/FlagNotice';
import { StuckEventBanner } from '../common/StuckEventBanner';
import { TripMarks } from '../common/TripMarks';
import { useMomentText } from '../common/useMomentText';
import { useNextMoves } from '../common/useNextMoves';
import { StillHereBanner } from '../events/StillHereBanner';
import { UnitCard } from '../events/UnitCard';
import { LaterEventsRow, useLaterEvents } from './LaterEvents';

interface FoundTripProps {
  trip: Trip;
}

/** The trip at the gate and what can be recorded for it besides its next step. */
export const FoundTrip = ({ trip }: FoundTripProps) => {
  const navigation = useYardNavigation();
  const projected = useProjectedTrip(trip);
  const { status, at_dock, dock_label } = projected;
  const facts = seenFacts(projected, useYard().center.timezone);
  const { likely, others, detours } = useNextMoves(trip);
  const later = useLaterEvents(projected);
  const stuck = useStuckEvent(trip.id);
  const moment = useMomentText();
  const early = useNow((now) => minutesTooEarly(projected, now));
  const papers = [
    { label: 'Document', value: trip.billed_document_no },
    { label: 'Pallets', value: trip.pallet_count },
  ];
  const tripId = trip.id;
  const openQueue = useOpenSyncQueue();

  return (
    <>
      <UnitCard trip={trip}>
        {projected.flags.map((flag) => (
          <FlagNotice key={flag.event_id} flag={flag} large />
        ))}
        <TripMarks trip={trip} withoutFlags />
        {early > 0 && (
          <Banner
            icon="time"
            title="Far too early"
            message={`It is not due to load for another ${waitText(early)}.`}
          />
        )}
        <Facts
          facts={[
            ...(status === 'billed' ? papers : []),
            facts.driver_name,
            { ...facts.planned_load_at, value: moment(trip.planned_load_at) },
            facts.destination,
            facts.trailer_no,
            { label: 'Dock', value: at_dock ? dock_label : null },
          ]}
        />
      </UnitCard>
      {stuck && <StuckEventBanner op={stuck} />}
      {trip.notes ? (
        <Banner icon="chatbox-ellipses" title="From Traffic" message={trip.notes} />
      ) : null}
      {!likely && isOpen(status) && (!stuck || trip.status === status) && (
        <Banner
          title="Not billed yet"
          message="The unit can leave once Traffic has recorded billing."
        />
      )}
      {trip.status === 'cancelled' && (
        <Banner tone="bad" title="This trip is cancelled" message={trip.cancel_reason ?? ''} />
      )}
      {trip.status === 'cancelled' && <StillHereBanner unitId={tripId} />}
      {trip.status === 'departed' && (
        <Banner title="This trip has already departed" message="It has no further steps." />
      )}
      {status === 'departed' && isOpen(trip.status) && !stuck && (
        <Banner
          title="Its departure is on this device only"
          message="The server has not recorded it yet."
          action={{ label: 'Sync queue', onPress: openQueue }}
        />
      )}
      <ListGroup>
        {later.length > 0 && <LaterEventsRow trip={trip} typeKeys={later} />}
        {!isOpen(status) && !projected.inside && (
          <ListRow
            icon="person-outline"
            title="Log this unit"
            detail="If it is here again, with no trip"
            onPress={() =>
              navigation.navigate('YardEventForm', { visitor: 'entry', plate: plateOf(projected) })
            }
          />
        )}
        {[...others, ...detours].map(({ label, ...move }) => (
          <ListRow key={label} title={label} {...move} />
        ))}
        <ListRow
          icon="add-circle-outline"
          title="Other event"
          onPress={() => navigation.navigate('EventForm', { tripId })}
        />
        <ListRow
          icon="document-text-outline"
          title="Trip detail"
          onPress={() => navigation.navigate('TripDetail', { tripId })}
        />
      </ListGroup>
    </>
  );
};

interface LikelyMoveProps {
  trip: Trip;
}

/** The trip's next step. It goes in the footer, so that it is in the same place for every truck. */
export const LikelyMove = ({ trip }: LikelyMoveProps) => {
  const { likely } = useNextMoves(trip);
  return likely && <Button {...likely} />;
};
