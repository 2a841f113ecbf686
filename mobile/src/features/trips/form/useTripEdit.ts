import {
  Refusal,
  STATUS_NAMES,
  differences,
  newValues,
  planOf,
  type FieldChange,
  type Trip,
} from '@outgate/domain';
import { useState } from 'react';
import { useOnlineAction } from '../../../data/cache/useOnlineAction';
import { useYard } from '../../../data/cache/useYard';
import { useDraftState } from '../../../hooks/useDraft';
import type { EditConflict } from '../../common/ConflictDialog';
import { useTripForm, type TripEntry } from './useTripForm';

/**
 * Edits a trip. If someone else changed it meanwhile, nothing is saved: the form takes their values
 * wherever this person typed none, and `conflict` says what they did.
 */
export const useTripEdit = (trip: Trip) => {
  const { api, tripCache } = useYard();
  const [seen, setSeen] = useDraftState('seen', trip);
  const [conflict, setConflict] = useState<EditConflict | null>(null);
  const form = useTripForm(planOf(seen));

  const reconcile = async (mine: FieldChange[]) => {
    const latest = await api.tripRecord(trip.id);
    tripCache.absorb(latest);
    const merged = { ...planOf(latest.trip), ...newValues(mine) };
    // Nothing is left to save, as when the change was this very edit and its reply was lost.
    if (differences(latest.trip, merged).length === 0) return latest.trip;
    form.reset(merged, { keepDefaultValues: true });
    setSeen(latest.trip);
    const { status } = latest.trip;
    setConflict({
      changes: latest.changes.filter(({ revision }) => revision > seen.revision),
      news: status !== seen.status && `It is now ${STATUS_NAMES[status]}.`,
      theirs: differences(seen, planOf(latest.trip)),
      mine,
    });
    return null;
  };

  const saving = useOnlineAction(
    'Editing a trip',
    async ({ code, assigned_at, ...plan }: TripEntry) => {
      try {
        const receipt = await api.editTrip(trip.id, { ...plan, version: seen.version });
        tripCache.absorb(receipt);
        return receipt.trip;
      } catch (error) {
        if (!(error instanceof Refusal && error.code === 'version_mismatch')) throw error;
        return reconcile(differences(seen, plan));
      }
    },
  );

  return { form, saving, conflict, dismissConflict: () => setConflict(null) };
};
