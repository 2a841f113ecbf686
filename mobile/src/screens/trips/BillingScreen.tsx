import { useTripRecord } from '../../data/cache/useTripRecord';
import { BillingForm } from '../../features/billing/BillingForm';
import { useLastCurrency } from '../../features/billing/lastCurrency';
import { TripFallback } from '../../features/common/TripFallback';
import type { ScreenProps } from '../../routes';

/** Bills a Loaded trip. */
export const BillingScreen = ({ route }: ScreenProps<'Billing'>) => {
  const { trip, ...read } = useTripRecord(route.params.tripId);
  const currency = useLastCurrency();
  if (!trip) return <TripFallback title="Record billing" {...read} />;
  return currency && <BillingForm key={trip.id} trip={trip} startCurrency={currency} />;
};
