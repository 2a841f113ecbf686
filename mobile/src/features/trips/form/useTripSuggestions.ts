import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useYard } from '../../../data/cache/useYard';
import type { TripFormState } from './useTripForm';

/** What the center's recent trips offer each field. The form works just as well without them. */
export const useTripSuggestions = ({ control, getValues, setValue }: TripFormState) => {
  const { api, center } = useYard();
  const { data: recent = [] } = useQuery({
    queryKey: ['suggestions', center.id],
    queryFn: () => api.tripSuggestions(center.id),
  });
  const [destination, carrier] = useWatch({ control, name: ['destination', 'carrier'] });
  const onRoute = recent.filter((trip) => trip.destination === destination);
  const fleet = recent.filter((trip) => !carrier || trip.carrier === carrier);

  return {
    destinations: recent.map((trip) => trip.destination),
    carriers: [...onRoute, ...recent].map((trip) => trip.carrier),
    plates: fleet.map((trip) => trip.unit_plate),
    drivers: fleet.map((trip) => trip.driver_name),

    /** Choosing a unit fills its last carrier, trailer and driver into whichever are still empty. */
    fillFromUnit: (plate: string) => {
      const unit = fleet.find((trip) => trip.unit_plate === plate);
      for (const field of ['carrier', 'trailer_no', 'driver_name'] as const) {
        if (unit && !getValues(field)) setValue(field, unit[field], { shouldValidate: true });
      }
    },
  };
};
