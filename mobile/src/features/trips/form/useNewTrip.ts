import { DAY, differences, msBetween, planOf, type Trip, type VisitorEntry } from '@outgate/domain';
import { randomUUID } from 'expo-crypto';
import { useOnlineAction } from '../../../data/cache/useOnlineAction';
import { useYard } from '../../../data/cache/useYard';
import { useDraftState } from '../../../hooks/useDraft';
import { now } from '../../../services/clock';
import { useTripForm, type TripEntry, type TripStart } from './useTripForm';

const FIRST_TRY_STANDS = 'Your first try had gone through, so its code and assigned time stand.';

/** A copy keeps the planned time only while that is still ahead. */
export const copyOf = (trip: Trip): TripStart => ({
  ...planOf(trip),
  planned_load_at: trip.planned_load_at > now() ? trip.planned_load_at : '',
});

/** It is assigned as the unit came in, unless that is further back than a time may be set. */
export const tripForVisitor = ({
  seen,
  occurred_at,
}: Pick<VisitorEntry, 'seen' | 'occurred_at'>): TripStart => ({
  unit_plate: seen?.unit_plate ?? '',
  trailer_no: seen?.trailer_no ?? '',
  driver_name: seen?.driver_name ?? '',
  assigned_at: msBetween(occurred_at, now()) < DAY ? occurred_at : null,
});

/** Creates one trip, however many times Save has to be tried. */
export const useNewTrip = (start?: TripStart) => {
  const { api, center, tripCache } = useYard();
  const form = useTripForm(start);
  const [id] = useDraftState('id', () => randomUUID());

  const saving = useOnlineAction('Creating a trip', async (entry: TripEntry) => {
    const { code, assigned_at, ...plan } = entry;
    let receipt = await api.createTrip({ ...entry, id, center_id: center.id });
    // An earlier try was stored but its reply was lost, and the form has been changed since.
    if (differences(receipt.trip, plan).length > 0) {
      receipt = await api.editTrip(id, { ...plan, version: receipt.trip.version });
    }
    tripCache.absorb(receipt);
    const { trip } = receipt;
    const asTyped =
      (code ?? trip.code) === trip.code && (assigned_at ?? trip.assigned_at) === trip.assigned_at;
    return { trip, caveat: asTyped ? undefined : FIRST_TRY_STANDS };
  });

  return { form, saving };
};
