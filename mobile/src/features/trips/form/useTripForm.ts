import { zodResolver } from '@hookform/resolvers/zod';
import {
  lettersAndDigits,
  mapPlanFields,
  pickedTimeProblem,
  type Instant,
  type TripPlan,
} from '@outgate/domain';
import { newTripSchema, rule } from '@outgate/domain/schemas';
import { useForm } from 'react-hook-form';
import type * as z from 'zod';
import { useYard } from '../../../data/cache/useYard';
import { now } from '../../../services/clock';

const tripFormSchema = (timezone: string) =>
  newTripSchema.omit({ id: true, center_id: true }).extend({
    unit_plate: newTripSchema.shape.unit_plate.refine(
      lettersAndDigits,
      'Plate must have a letter or a digit',
    ),
    assigned_at: newTripSchema.shape.assigned_at.superRefine(
      rule((time) =>
        time
          ? pickedTimeProblem(time, { earliest: undefined, latest: now(), timezone })
          : undefined,
      ),
    ),
  });

export type TripEntry = z.output<ReturnType<typeof tripFormSchema>>;

const BLANK = { ...mapPlanFields(() => ''), code: '', assigned_at: null };

export type TripStart = Partial<TripPlan> & { assigned_at?: Instant | null };

/** The state of the one form for new and edited trips, under the server's own rules. */
export const useTripForm = (start?: TripStart) =>
  useForm({
    resolver: zodResolver(tripFormSchema(useYard().center.timezone)),
    defaultValues: { ...BLANK, ...start },
  });

export type TripFormState = ReturnType<typeof useTripForm>;
