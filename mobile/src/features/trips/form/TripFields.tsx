import {
  FIELD_NAMES,
  STATUS_NAMES,
  isOpen,
  matchKey,
  tidyCode,
  tidyPlate,
  type TripPlan,
} from '@outgate/domain';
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

  const bound = (name: keyof TripPlan) => ({ control, name, label: FIELD_NAMES[name] });
  // On a phone that would raise the keyboard over the next field's suggestions.
  const moveOnTo = (next: keyof TripPlan) => atDesk && form.setFocus(next);
  const before = (next: keyof TripPlan) =>
    ({
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(next),
      onSuggestion: () => moveOnTo(next),
    }) as const;

  return (
    <>
      <TextField
        {...bound('destination')}
        {...before('carrier')}
        required
        autoFocus={atDesk && isNew}
        autoCapitalize="words"
        suggestions={recent.destinations}
      />
      <TextField
        {...bound('carrier')}
        {...before('unit_plate')}
        required
        autoCapitalize="words"
        suggestions={recent.carriers}
      />
      <View style={[styles.unit, atDesk && styles.abreast]}>
        <TextField
          {...bound('unit_plate')}
          style={atDesk && styles.plate}
          {...before('trailer_no')}
          label="Unit plate"
          required
          autoCapitalize="characters"
          tidy={tidyPlate}
          suggestions={recent.plates}
          onSuggestion={(plate) => {
            recent.fillFromUnit(plate);
            moveOnTo('trailer_no');
          }}
          hint={
            isNew && sameUnit
              ? `This unit is also on ${sameUnit.code}, which is ${STATUS_NAMES[sameUnit.status]}.`
              : undefined
          }
        />
        <TextField
          {...bound('trailer_no')}
          {...before('driver_name')}
          autoCapitalize="characters"
          style={atDesk && styles.trailer}
        />
      </View>
      <TextField
        {...bound('driver_name')}
        {...(atDesk && before('planned_load_at'))}
        required
        autoCapitalize="words"
        suggestions={recent.drivers}
      />
      <PlannedTimeField form={form} onSuggestion={() => moveOnTo('notes')} />
      <TextField {...bound('notes')} multiline />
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
