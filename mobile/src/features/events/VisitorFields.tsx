import { PLAN_FIELDS, tidyPlate, unitNamedBy } from '@outgate/domain';
import { useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { Banner } from '../../components/Banner';
import { TextField } from '../../components/form/TextField';
import { useBoard } from '../../data/cache/useBoard';
import { useYardNavigation } from '../../routes';
import { useMomentText } from '../common/useMomentText';
import type { EventValues } from './eventValues';

interface VisitorFieldsProps {
  control: Control<EventValues>;
}

/** The plate and driver of a unit with no trip. On its way in, the first empty one has the focus. */
export const VisitorFields = ({ control }: VisitorFieldsProps) => {
  const [plate, typeKey] = useWatch({ control, name: ['seen.unit_plate', 'type_key'] });
  const [hadPlate] = useState(plate !== '');
  const isEntry = typeKey === 'gate:entry';
  return (
    <>
      <TextField
        control={control}
        name="seen.unit_plate"
        label={PLAN_FIELDS.unit_plate.label}
        required
        autoFocus={!hadPlate}
        autoCapitalize="characters"
        tidy={tidyPlate}
      />
      {isEntry && <ExpectedTripBanner plate={plate} />}
      <TextField
        control={control}
        name="seen.driver_name"
        label={PLAN_FIELDS.driver_name.label}
        autoFocus={hadPlate && isEntry}
        autoCapitalize="words"
      />
    </>
  );
};

interface ExpectedTripBannerProps {
  plate: string;
}

/** Leads to the trip that awaits a visitor's plate, if there is one. */
export const ExpectedTripBanner = ({ plate }: ExpectedTripBannerProps) => {
  const navigation = useYardNavigation();
  const moment = useMomentText();
  const { data: trip } = useBoard((trips) =>
    unitNamedBy(
      plate,
      trips.filter(({ status }) => status === 'assigned'),
    ),
  );
  if (!trip) return null;
  return (
    <Banner
      title="A trip awaits this plate"
      message={`${trip.code} is planned for ${moment(trip.planned_load_at)}.`}
      action={{
        label: 'Open trip',
        onPress: () => navigation.navigate('TripDetail', { tripId: trip.id }),
      }}
    />
  );
};
