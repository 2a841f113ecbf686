import { requiresField, type Trip, type YardSetup } from '@outgate/domain';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormProblem } from '../../components/form/FormProblem';
import { Screen } from '../../components/Screen';
import { OwnEventContext } from '../../data/queue/useQueue';
import { TripMarks } from '../common/TripMarks';
import { BusyDockWarning } from './DockField';
import { EventCaveat } from './EventCaveat';
import { EventFields } from './EventFields';
import { demandsOf, type EventStart } from './eventValues';
import { FlagCheckDialog } from './FlagCheckDialog';
import { PhotoField } from './PhotoField';
import { SealCheckDialog } from './SealCheckDialog';
import { UncheckedSealBanner } from './UncheckedSealBanner';
import { UnitCard } from './UnitCard';
import { useEventForm } from './useEventForm';

const NOT_SAVED =
  'Could not save: this device’s storage may be full. Free some space and save again. What you entered is still here.';

interface EventFormProps {
  title: string;
  trip: Trip | null;
  /** Says why the form starts as it does. */
  notice?: string;
  start: EventStart;
  setup: YardSetup;
}

/** The one form for every event that is captured in the yard. */
export const EventForm = ({ title, trip, notice, start, setup }: EventFormProps) => {
  const { control, stage, leaveDialog, ...form } = useEventForm(trip, start, setup);
  const [addingPhoto, setAddingPhoto] = useState(false);
  const typeKey = useWatch({ control, name: 'type_key' });
  const tripId = trip?.id ?? null;
  const type = demandsOf(typeKey, setup.event_types, tripId);
  const needsDock = requiresField(type, 'dock_id');
  const needsPhoto = requiresField(type, 'photo_paths');

  // Each field subscribes to the form itself, so saving need not rerender them.
  const fields = useMemo(
    () => (
      <EventFields
        control={control}
        tripId={tripId}
        typeKey={typeKey}
        setup={setup}
        photoField={
          <PhotoField
            control={control}
            required={needsPhoto}
            busy={addingPhoto}
            onBusy={setAddingPhoto}
          />
        }
      />
    ),
    [control, tripId, typeKey, setup, needsPhoto, addingPhoto],
  );

  return (
    <Screen
      title={title}
      footer={
        <>
          {trip && needsDock && (
            <BusyDockWarning control={control} docks={setup.docks} tripId={trip.id} />
          )}
          {stage === 'notSaved' && <FormProblem message={NOT_SAVED} />}
          <Button
            label="Save"
            icon="checkmark"
            busy={stage === 'saving' || addingPhoto}
            onPress={form.save}
          />
        </>
      }
    >
      {trip && (
        <OwnEventContext value={form.eventId}>
          <UnitCard trip={trip}>
            <TripMarks trip={trip} />
          </UnitCard>
          <EventCaveat trip={trip} typeKey={typeKey} />
          {typeKey === 'departure' && <UncheckedSealBanner trip={trip} />}
        </OwnEventContext>
      )}
      {notice ? <Banner icon="time" message={notice} /> : null}
      {fields}
      {trip && stage === 'checkingSeal' && (
        <SealCheckDialog
          control={control}
          trip={trip}
          onSaveAnyway={form.saveAnyway}
          onClose={form.keepEditing}
        />
      )}
      {trip && stage === 'checkingFlags' && (
        <FlagCheckDialog
          trip={trip}
          typeKey={typeKey}
          onGoOn={form.saveAnyway}
          onClose={form.keepEditing}
        />
      )}
      {leaveDialog}
    </Screen>
  );
};
