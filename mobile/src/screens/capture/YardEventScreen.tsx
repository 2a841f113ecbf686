import { can, isUnitMove } from '@outgate/domain';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { InCenter } from '../../data/cache/InCenter';
import { useInside } from '../../data/cache/useInside';
import { useYard } from '../../data/cache/useYard';
import { useYardEvent } from '../../data/cache/useYardEvent';
import { VisitorCard, VisitorExitButton } from '../../features/capture/FoundVisitor';
import { TripFallback } from '../../features/common/TripFallback';
import { StillHereBanner } from '../../features/events/StillHereBanner';
import { ExpectedTripBanner } from '../../features/events/VisitorFields';
import { QueuedYardEvent, StoredYardEvent } from '../../features/timeline/YardEventRecord';
import { useYardNavigation, type ScreenProps } from '../../routes';

/** One event with no trip. For a visitor that is still inside, also what can be done about it. */
export const YardEventScreen = ({ route }: ScreenProps<'YardEvent'>) => {
  const { eventId } = route.params;
  const { event, op } = useYardEvent(eventId);
  return (
    <InCenter centerId={(event ?? op)?.center_id}>
      <YardEventPage eventId={eventId} />
    </InCenter>
  );
};

const YardEventPage = ({ eventId }: { eventId: string }) => {
  const navigation = useYardNavigation();
  const plansTrips = can(useYard().user.role, 'planTrips');
  const { event, op, ...read } = useYardEvent(eventId);
  const unit = useInside().units.find(({ id }) => id === eventId);
  const entered = event ?? op?.payload;
  if (!entered) return <TripFallback title="Event" missingTitle="Event not found" {...read} />;

  const footer = unit && (
    <>
      {plansTrips && (
        <Button
          label="Start a trip"
          icon="add"
          onPress={() => navigation.navigate('NewTrip', { entryId: eventId })}
        />
      )}
      <VisitorExitButton unit={unit} secondary={plansTrips} />
    </>
  );

  return (
    <Screen
      title={isUnitMove(entered.type_key) ? 'Visitor' : 'Event'}
      subtitle="With no trip"
      footer={footer}
    >
      {unit && (
        <>
          <VisitorCard unit={unit} />
          <StillHereBanner unitId={unit.id} />
          <ExpectedTripBanner plate={unit.unit_plate} />
        </>
      )}
      {event?.stay?.ended_by && (
        <Banner
          title="This visit is over"
          message="The unit has left, or has been recorded again since."
        />
      )}
      {event && <StoredYardEvent event={event} />}
      {op && <QueuedYardEvent op={op} />}
    </Screen>
  );
};
