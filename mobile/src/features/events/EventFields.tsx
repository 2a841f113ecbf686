import { isOtherEvent, requiresField, type YardSetup } from '@outgate/domain';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { TextField } from '../../components/form/TextField';
import { useYard } from '../../data/cache/useYard';
import { DockField } from './DockField';
import { SEAL_LABELS, demandsOf, otherEventTypes, type EventValues } from './eventValues';

interface EventFieldsProps {
  control: Control<EventValues>;
  tripId: string;
  typeKey: string;
  setup: YardSetup;
  photoField: ReactNode;
}

/** The fields of one type of event, with the first that has to be typed ready for typing. */
export const EventFields = ({ control, tripId, typeKey, setup, photoField }: EventFieldsProps) => {
  const { timezone } = useYard().center;
  const type = demandsOf(typeKey, setup.event_types);
  const isOther = isOtherEvent(typeKey);
  const countsPallets = requiresField(type, 'pallet_count');
  const sealLabel = SEAL_LABELS.get(typeKey);
  const note = (
    <TextField
      control={control}
      name="note"
      label="Note"
      required={requiresField(type, 'note')}
      multiline
    />
  );

  return (
    <>
      {isOther && (
        <ChoiceField
          control={control}
          name="type_key"
          label="Event type"
          required
          options={otherEventTypes(setup.event_types).map(({ key, label }) => ({
            value: key,
            label,
          }))}
        />
      )}
      {requiresField(type, 'dock_id') && (
        <DockField control={control} docks={setup.docks} tripId={tripId} />
      )}
      {countsPallets && (
        <TextField
          control={control}
          name="pallet_count"
          label="Pallet count"
          required
          inputMode="numeric"
          autoFocus
        />
      )}
      {sealLabel && (
        // Enter does nothing, nor moves the focus: a handheld scanner sends one after a barcode.
        <TextField
          control={control}
          name="seal_no"
          label={sealLabel}
          required={requiresField(type, 'seal_no')}
          autoCapitalize="characters"
          submitBehavior="submit"
          autoFocus={!isOther && !countsPallets}
        />
      )}
      {isOther && note}
      {photoField}
      <DateTimeField control={control} name="occurred_at" label="Time" timezone={timezone} />
      {!isOther && note}
    </>
  );
};
