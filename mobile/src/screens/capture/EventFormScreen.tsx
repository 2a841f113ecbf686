import {
  eventAction,
  isServerWritten,
  mayRecord,
  type EventType,
  type Role,
  type Trip,
} from '@outgate/domain';
import { instantField } from '@outgate/domain/schemas';
import type { ComponentProps } from 'react';
import { Blank } from '../../components/Blank';
import { Screen } from '../../components/Screen';
import { useTripRecord } from '../../data/cache/useTripRecord';
import { useYard } from '../../data/cache/useYard';
import { useYardSetup } from '../../data/cache/useYardSetup';
import { TripFallback } from '../../features/common/TripFallback';
import { useMomentText } from '../../features/common/useMomentText';
import { EventForm } from '../../features/events/EventForm';
import { useLoggedTime } from '../../features/events/useLoggedTime';
import type { ScreenProps } from '../../routes';

const timeParam = instantField('Time').nullable().catch(null);

const hasForm = (role: Role, typeKey: string, types: EventType[]) =>
  types.some(({ key }) => key === typeKey) && !isServerWritten(typeKey) && mayRecord(role, typeKey);

/** Records one event for a trip, with or without a signal. */
export const EventFormScreen = ({ route }: ScreenProps<'EventForm'>) => {
  const { tripId, typeKey = '', seal = '', time } = route.params;
  const { role } = useYard().user;
  const { trip, ...record } = useTripRecord(tripId);
  const setup = useYardSetup();
  const title = eventAction(typeKey);

  if (!trip || !setup.data) {
    const { error, refetch } = trip ? setup : record;
    return <TripFallback title={title} error={error} refetch={refetch} />;
  }
  if (typeKey && !hasForm(role, typeKey, setup.data.event_types)) {
    return (
      <Screen title={title}>
        <Blank
          icon="lock-closed-outline"
          title="You cannot record this event"
          message="Open the trip to see what you can record for it."
        />
      </Screen>
    );
  }
  const Form = typeKey === 'arrival' && !time ? ArrivalForm : EventForm;
  return (
    <Form
      key={`${tripId}/${typeKey}`}
      title={title}
      trip={trip}
      start={{ type_key: typeKey, seal_no: seal, occurred_at: timeParam.parse(time) }}
      setup={setup.data}
    />
  );
};

/** A unit that is inside as a visitor arrived when it was logged. */
const ArrivalForm = ({ start, ...form }: ComponentProps<typeof EventForm> & { trip: Trip }) => {
  const occurred_at = useLoggedTime(form.trip);
  const moment = useMomentText();
  const notice = occurred_at
    ? `Time is set to ${moment(occurred_at)}, when this unit was logged as a visitor.`
    : undefined;
  return <EventForm {...form} start={{ ...start, occurred_at }} notice={notice} />;
};
