import {
  PLAN_KEYS,
  STATUS_NAMES,
  isOpen,
  mapPlanFields,
  matchKey,
  tidyCode,
  tidyPlate,
  type PlanField,
  type PlanKey,
} from '@outgate/domain';
import type { ComponentProps } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { TextField } from '../../../components/form/TextField';
import { useBoard } from '../../../data/cache/useBoard';
import { useYard } from '../../../data/cache/useYard';
import { useWideScreen } from '../../../hooks/useWideScreen';
import { themedStyles } from '../../../theme/themedStyles';
import { PlannedTimeField } from './PlannedTimeField';
import type { TripFormState } from './useTripForm';
import { useTripSuggestions } from './useTripSuggestions';

type InputProps = Partial<Omit<ComponentProps<typeof TextField>, 'control' | 'name'>>;

const INPUT_BY_TYPE = {
  name: { autoCapitalize: 'words' },
  plate: { autoCapitalize: 'characters', tidy: tidyPlate },
  reference: { autoCapitalize: 'characters' },
  phone: { inputMode: 'tel' },
  note: { multiline: true },
} as const;

interface TripFieldsProps {
  form: TripFormState;
  /** Adds the two fields that can never be changed afterwards. */
  isNew?: boolean;
  onSave: () => void;
}

/** The fields of a new or edited trip. Enter moves on to the next. */
export const TripFields = ({ form, isNew = false, onSave }: TripFieldsProps) => {
  const styles = useStyles();
  const { center } = useYard();
  const atDesk = useWideScreen();
  const recent = useTripSuggestions(form);
  const { control } = form;
  const typedPlate = matchKey(useWatch({ control, name: 'unit_plate' }));
  const sameUnit = useBoard().data?.find(
    (trip) => isOpen(trip.status) && matchKey(trip.unit_plate) === typedPlate,
  );

  // Enter skips the phone, so that a trip without one takes no extra key.
  const fieldAfter = (name: PlanKey) =>
    PLAN_KEYS.slice(PLAN_KEYS.indexOf(name) + 1).find((key) => key !== 'driver_phone') ?? 'code';
  // On a phone that would raise the keyboard over the next field's suggestions.
  const moveOnFrom = (name: PlanKey) => atDesk && form.setFocus(fieldAfter(name));

  const ownProps: Partial<Record<PlanKey, InputProps>> = {
    destination: { suggestions: recent.destinations, autoFocus: atDesk && isNew },
    carrier: { suggestions: recent.carriers },
    unit_plate: {
      label: 'Unit plate',
      style: atDesk && styles.plate,
      suggestions: recent.plates,
      onSuggestion: (plate) => {
        recent.fillFromUnit(plate);
        moveOnFrom('unit_plate');
      },
      hint:
        isNew && sameUnit
          ? `This unit is also on ${sameUnit.code}, which is ${STATUS_NAMES[sameUnit.status]}.`
          : undefined,
    },
    trailer_no: { style: atDesk && styles.trailer },
    driver_name: { suggestions: recent.drivers },
  };

  const renderField = ({ type, label, required }: PlanField, name: PlanKey) => {
    const moveOn = () => moveOnFrom(name);
    if (type === 'time') return <PlannedTimeField key={name} form={form} onSuggestion={moveOn} />;
    const next = fieldAfter(name);
    // On a phone the time is picked, not typed.
    const enterMovesOn = type !== 'note' && (atDesk || next !== 'planned_load_at');
    return (
      <TextField
        key={name}
        control={control}
        name={name}
        label={label}
        required={required}
        onSuggestion={moveOn}
        {...(enterMovesOn && {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => form.setFocus(next),
        })}
        {...INPUT_BY_TYPE[type]}
        {...ownProps[name]}
      />
    );
  };

  const { destination, carrier, unit_plate, trailer_no, ...others } = mapPlanFields(renderField);

  return (
    <>
      {destination}
      {carrier}
      <View style={[styles.unit, atDesk && styles.abreast]}>
        {unit_plate}
        {trailer_no}
      </View>
      {Object.values(others)}
      {isNew && (
        <>
          <TextField
            control={control}
            name="code"
            label="Trip code"
            hint={`Leave it blank to get the next ${center.code} number.`}
            autoCapitalize="characters"
            tidy={tidyCode}
            onSubmitEditing={atDesk ? onSave : undefined}
          />
          <DateTimeField
            control={control}
            name="assigned_at"
            label="Assigned at"
            hint="Set it earlier if the unit is already here. Up to 24 hours back."
            timezone={center.timezone}
          />
        </>
      )}
    </>
  );
};

const useStyles = themedStyles(({ space }) => ({
  unit: { gap: space.lg },
  abreast: { flexDirection: 'row' },
  plate: { flex: 5 },
  trailer: { flex: 3 },
}));
