import { can, countOf, type Instant, type Trip } from '@outgate/domain';
import { create } from 'zustand';
import { Banner } from '../../components/Banner';
import { Dialog } from '../../components/Dialog';
import { toast } from '../../components/toasts';
import { useYard } from '../../data/cache/useYard';
import { useAdminAction } from './adminQueries';

const OFFER_FROM = 10;
const ACTION = 'Go by Overdue';

/** A center that plans ahead turns its Assigned threshold off. */
const useGoByOverdue = () => {
  const { api, center } = useYard();
  return useAdminAction(
    () => api.setThreshold({ center_id: center.id, status: 'assigned', max_minutes: null }),
    () => 'Assigned trips no longer turn late',
  );
};

/** The setup checklist's question. */
export const PlanAheadDialog = ({ onClose }: { onClose: () => void }) => {
  const { mutate, isPending, error } = useGoByOverdue();
  return (
    <Dialog
      title="Do you plan trips ahead?"
      message="A trip that is assigned hours before its loading turns late before it is due. Going by Overdue turns the Assigned threshold off, and marks only the units that miss their planned time. You can turn it on again under Thresholds."
      confirmLabel={ACTION}
      cancelLabel="Keep it as it is"
      busy={isPending}
      error={error?.message}
      onConfirm={() => mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
};

/** By center, until the app is next started. */
const useDeclined = create<Record<string, boolean>>(() => ({}));

interface PlanAheadOfferProps {
  lateTrips: readonly Trip[];
  now: Instant;
}

/** Board's offer to a supervisor, once ten trips are late though not yet due. */
export const PlanAheadOffer = ({ lateTrips, now }: PlanAheadOfferProps) => {
  const { user, center } = useYard();
  const { mutate, isPending } = useGoByOverdue();
  const declined = useDeclined((centers) => centers[center.id]);
  const notDue = lateTrips.filter(
    (trip) => trip.status === 'assigned' && trip.planned_load_at > now,
  );
  if (!can(user.role, 'administer') || declined || notDue.length < OFFER_FROM) return null;

  const accept = () => mutate(undefined, { onError: ({ message }) => toast.bad(message) });
  return (
    <Banner
      icon="calendar"
      title={`${countOf(notDue.length, 'trip')} are late but not yet due`}
      message="Planning ahead? Turn the Assigned threshold off."
      action={{ label: ACTION, onPress: () => isPending || accept() }}
      dismiss={{ label: 'Not now', onPress: () => useDeclined.setState({ [center.id]: true }) }}
    />
  );
};
