import type { Trip } from '@outgate/domain';
import { Screen } from '../../components/Screen';
import { toast } from '../../components/toasts';
import { TripFields } from '../../features/trips/form/TripFields';
import { useNewTrip } from '../../features/trips/form/useNewTrip';
import { TripUnread } from '../../features/trips/TripUnread';
import { useSaveAndLeave } from '../../components/form/useSaveAndLeave';
import { InTripsCenter } from '../../features/yard/InTripsCenter';
import { useTripRecord } from '../../features/yard/useTripRecord';
import { useYard } from '../../features/yard/useYard';
import { useYardNavigation, type ScreenProps } from '../../navigation/routes';

/** A new trip, from nothing or as a copy of another. */
export const NewTripScreen = ({ route: { params } }: ScreenProps<'NewTrip'>) =>
  params?.copyOf ? <CopyOf tripId={params.copyOf} /> : <NewTrip />;

const CopyOf = ({ tripId }: { tripId: string }) => {
  const { trip, ...read } = useTripRecord(tripId);
  if (!trip) return <TripUnread title="New trip" {...read} />;
  return (
    <InTripsCenter key={tripId} tripId={tripId}>
      <NewTrip original={trip} />
    </InTripsCenter>
  );
};

const NewTrip = ({ original }: { original?: Trip }) => {
  const navigation = useYardNavigation();
  const { center } = useYard();
  const draft = useNewTrip(original);
  const { save, footer } = useSaveAndLeave('Create trip', draft, ({ trip, caveat }) => {
    toast[caveat ? 'note' : 'good']('Trip created', caveat);
    navigation.replace('TripDetail', { tripId: trip.id });
  });

  return (
    <Screen
      title="New trip"
      subtitle={original ? `Copy of ${original.code}` : center.name}
      footer={footer}
    >
      <TripFields form={draft.form} isNew onSave={save} />
    </Screen>
  );
};
