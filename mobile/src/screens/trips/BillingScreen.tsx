import { BillingForm } from '../../features/billing/BillingForm';
import { useLastCurrency } from '../../features/billing/lastCurrency';
import { TripUnread } from '../../features/trips/TripUnread';
import { useTripRecord } from '../../features/yard/useTripRecord';
import type { ScreenProps } from '../../navigation/routes';

/** Bills a Loaded trip. */
export const BillingScreen = ({ route }: ScreenProps<'Billing'>) => {
  const { trip, ...read } = useTripRecord(route.params.tripId);
  const currency = useLastCurrency();
  if (!trip) return <TripUnread title="Record billing" {...read} />;
  return currency && <BillingForm key={trip.id} trip={trip} startCurrency={currency} />;
};
