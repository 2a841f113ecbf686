import { STATUS_NAMES, isEditable, type Trip } from '@outgate/domain';
import { Banner } from '../../components/Banner';
import { useSaveAndLeave } from '../../components/form/useSaveAndLeave';
import { Screen } from '../../components/Screen';
import { toast } from '../../components/toasts';
import { useTripRecord } from '../../data/cache/useTripRecord';
import { ConflictDialog } from '../../features/common/ConflictDialog';
import { TripFallback } from '../../features/common/TripFallback';
import { TripFields } from '../../features/trips/form/TripFields';
import { useTripEdit } from '../../features/trips/form/useTripEdit';
import { useYardNavigation, type ScreenProps } from '../../routes';

/** Changes a trip's plan, until its loading starts. */
export const EditTripScreen = ({ route }: ScreenProps<'EditTrip'>) => {
  const { trip, ...read } = useTripRecord(route.params.tripId);
  return trip ? (
    <EditTrip key={trip.id} trip={trip} />
  ) : (
    <TripFallback title="Edit trip" {...read} />
  );
};

const EditTrip = ({ trip }: { trip: Trip }) => {
  const navigation = useYardNavigation();
  const { conflict, dismissConflict, ...editor } = useTripEdit(trip);
  const { save, footer } = useSaveAndLeave('Save changes', editor, () => {
    toast.good('Changes saved');
    navigation.popTo('TripDetail', { tripId: trip.id });
  });
  const locked = `This trip is ${STATUS_NAMES[trip.status]}, so it can no longer be edited.`;

  return (
    <Screen
      title="Edit trip"
      subtitle={trip.code}
      banner={!isEditable(trip.status) && <Banner message={locked} />}
      footer={footer}
    >
      <TripFields form={editor.form} onSave={save} />
      {conflict && (
        <ConflictDialog
          title="This trip has changed"
          conflict={conflict}
          onSave={save}
          onClose={dismissConflict}
        />
      )}
    </Screen>
  );
};
