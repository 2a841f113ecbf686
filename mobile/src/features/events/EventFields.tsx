import {
  EVENT_FIELDS,
  eventKind,
  isCommonField,
  requiresField,
  takesField,
  type EventFieldName,
  type YardSetup,
} from '@outgate/domain';
import { Fragment, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateTimeField } from '../../components/form/DateTimeField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useYard } from '../../data/cache/useYard';
import { ChecklistField } from './ChecklistField';
import { DockField } from './DockField';
import { demandsOf, isOnOtherForm, otherEventTypes, type EventValues } from './eventValues';
import { FlagField } from './FlagField';
import { SeenFields } from './SeenFields';
import { VisitorFields } from './VisitorFields';

interface EventFieldsProps {
  control: Control<EventValues>;
  tripId: string | null;
  typeKey: string;
  setup: YardSetup;
  photoField: ReactNode;
}

/** The fields of one type of event, with the first that has to be typed ready for typing. */
export const EventFields = ({ control, tripId, typeKey, setup, photoField }: EventFieldsProps) => {
  const { timezone } = useYard().center;
  const type = demandsOf(typeKey, setup.event_types, tripId);
  const isOther = isOnOtherForm(typeKey);
  const leadsWithNote = isOther || type.isVisitor;
  const { fields = {}, labels } = eventKind(typeKey);
  const own = (Object.keys(fields) as EventFieldName[]).filter((name) => !isCommonField(name));
  const typed = <Name extends EventFieldName>(name: Name) => ({
    control,
    name,
    label: labels?.[name] ?? EVENT_FIELDS[name].label,
    required: requiresField(type, name),
    autoFocus: !isOther && name === own[0],
  });
  const inputs: Record<EventFieldName, ReactNode> = {
    dock_id: tripId && <DockField control={control} docks={setup.docks} tripId={tripId} />,
    pallet_count: <TextField {...typed('pallet_count')} inputMode="numeric" />,
    // Enter does nothing, nor moves the focus: a handheld scanner sends one after a barcode.
    seal_no: (
      <TextField {...typed('seal_no')} autoCapitalize="characters" submitBehavior="submit" />
    ),
    seen: <SeenFields control={control} />,
    turned_away: (
      <SwitchField
        control={control}
        name="turned_away"
        label={EVENT_FIELDS.turned_away.label}
        hint="The unit or its driver is unfit. Its times then count from its return."
      />
    ),
    checks: type.checklist.length > 0 && (
      <ChecklistField control={control} checklist={type.checklist} />
    ),
    raises_flag: (
      <FlagField
        control={control}
        label={tripId ? EVENT_FIELDS.raises_flag.label : 'Flag this event'}
        type={type}
      />
    ),
    photo_paths: photoField,
    note: <TextField {...typed('note')} multiline />,
  };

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
      {type.isVisitor ? (
        <VisitorFields control={control} />
      ) : (
        own.map((name) => <Fragment key={name}>{inputs[name]}</Fragment>)
      )}
      {inputs.checks}
      {leadsWithNote && inputs.note}
      {takesField(typeKey, 'raises_flag') && inputs.raises_flag}
      {inputs.photo_paths}
      <DateTimeField control={control} name="occurred_at" label="Time" timezone={timezone} />
      {!leadsWithNote && inputs.note}
    </>
  );
};
