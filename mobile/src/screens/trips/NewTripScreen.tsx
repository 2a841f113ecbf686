import type { Trip } from '@outgate/domain';
import { useSaveAndLeave } from '../../components/form/useSaveAndLeave';
import { Screen } from '../../components/Screen';
import { toast } from '../../components/toasts';
import { InTripsCenter } from '../../data/cache/InTripsCenter';
import { useTripRecord } from '../../data/cache/useTripRecord';
import { useYard } from '../../data/cache/useYard';
import { TripFallback } from '../../features/common/TripFallback';
import { TripFields } from '../../features/trips/form/TripFields';
import { useNewTrip } from '../../features/trips/form/useNewTrip';
import { useYardNavigation, type ScreenProps } from '../../routes';

/** A new trip, from nothing or as a copy of another. */
export const NewTripScreen = ({ route: { params } }: ScreenProps<'NewTrip'>) =>
  params?.copyOf ? <CopyOf tripId={params.copyOf} /> : <NewTrip />;

const CopyOf = ({ tripId }: { tripId: string }) => {
  const { trip, ...read } = useTripRecord(tripId);
  if (!trip) return <TripFallback title="New trip" {...read} />;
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
