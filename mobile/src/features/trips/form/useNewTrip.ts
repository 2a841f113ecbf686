import { differences, planOf, type Trip } from '@outgate/domain';
import { randomUUID } from 'expo-crypto';
import { useOnlineAction } from '../../../data/cache/useOnlineAction';
import { useYard } from '../../../data/cache/useYard';
import { useDraftState } from '../../../hooks/useDraft';
import { now } from '../../../services/clock';
import { useTripForm, type TripEntry } from './useTripForm';

const FIRST_TRY_STANDS = 'Your first try had gone through, so its code and assigned time stand.';

/** A copy keeps the planned time only while that is still ahead. */
const copyOf = (trip: Trip) => ({
  ...planOf(trip),
  planned_load_at: trip.planned_load_at > now() ? trip.planned_load_at : '',
});

/** Creates one trip, however many times Save has to be tried. */
export const useNewTrip = (original?: Trip) => {
  const { api, center, tripCache } = useYard();
  const form = useTripForm(original && copyOf(original));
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
