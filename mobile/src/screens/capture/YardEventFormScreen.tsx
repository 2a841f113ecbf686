import { yardEventName } from '@outgate/domain';
import { useYardSetup } from '../../data/cache/useYardSetup';
import { TripFallback } from '../../features/common/TripFallback';
import { EventForm } from '../../features/events/EventForm';
import type { ScreenProps } from '../../routes';

/** Records a visitor's entry or exit, or an "other" event with no trip, with or without a signal. */
export const YardEventFormScreen = ({ route }: ScreenProps<'YardEventForm'>) => {
  const { visitor, plate = '', driver = '' } = route.params ?? {};
  const setup = useYardSetup();
  const typeKey = visitor ? `gate:${visitor === 'exit' ? 'exit' : 'entry'}` : '';
  const title = visitor ? yardEventName(typeKey) : 'Event with no trip';
  if (!setup.data) {
    return <TripFallback title={title} error={setup.error} refetch={setup.refetch} />;
  }

  const seen = { unit_plate: plate, trailer_no: '', driver_name: driver };
  return (
    <EventForm
      key={`${typeKey}/${plate}`}
      title={title}
      trip={null}
      start={{ type_key: typeKey, seal_no: '', occurred_at: null, seen }}
      setup={setup.data}
    />
  );
};
