import { useSaveAndLeave } from '../../components/form/useSaveAndLeave';
import { Screen } from '../../components/Screen';
import { toast } from '../../components/toasts';
import { InCenter } from '../../data/cache/InCenter';
import { useTripRecord } from '../../data/cache/useTripRecord';
import { useYard } from '../../data/cache/useYard';
import { useYardEvent } from '../../data/cache/useYardEvent';
import { TripFallback } from '../../features/common/TripFallback';
import { TripFields } from '../../features/trips/form/TripFields';
import { copyOf, tripForVisitor, useNewTrip } from '../../features/trips/form/useNewTrip';
import type { TripStart } from '../../features/trips/form/useTripForm';
import { useYardNavigation, type ScreenProps } from '../../routes';

/** A new trip, from nothing, as a copy of another, or for a visitor. */
export const NewTripScreen = ({ route: { params } }: ScreenProps<'NewTrip'>) => {
  if (params?.entryId) return <ForVisitor entryId={params.entryId} />;
  return params?.copyOf ? <CopyOf tripId={params.copyOf} /> : <NewTrip />;
};

const CopyOf = ({ tripId }: { tripId: string }) => {
  const { trip, ...read } = useTripRecord(tripId);
  if (!trip) return <TripFallback title="New trip" {...read} />;
  return (
    <InCenter key={tripId} centerId={trip.center_id}>
      <NewTrip start={copyOf(trip)} subtitle={`Copy of ${trip.code}`} />
    </InCenter>
  );
};

const ForVisitor = ({ entryId }: { entryId: string }) => {
  const { event, op, ...read } = useYardEvent(entryId);
  const entry = event ?? op?.payload;
  if (!entry) return <TripFallback title="New trip" missingTitle="Visitor not found" {...read} />;
  const start = tripForVisitor(entry);
  return (
    <InCenter key={entryId} centerId={(event ?? op)?.center_id}>
      <NewTrip start={start} subtitle={`For the visitor ${start.unit_plate}`} />
    </InCenter>
  );
};

const NewTrip = ({ start, subtitle }: { start?: TripStart; subtitle?: string }) => {
  const navigation = useYardNavigation();
  const { center } = useYard();
  const editor = useNewTrip(start);
  const { save, footer } = useSaveAndLeave('Create trip', editor, ({ trip, caveat }) => {
    toast[caveat ? 'note' : 'good']('Trip created', caveat);
    navigation.replace('TripDetail', { tripId: trip.id });
  });

  return (
    <Screen title="New trip" subtitle={subtitle ?? center.name} footer={footer}>
      <TripFields form={editor.form} isNew onSave={save} />
    </Screen>
  );
};
