import { Blank } from '../../components/Blank';
import { Screen } from '../../components/Screen';
import { BillingForm } from '../../features/billing/BillingForm';
import { TripUnread } from '../../features/trips/TripUnread';
import { useTripRecord } from '../../features/yard/useTripRecord';
import type { ScreenProps } from '../../navigation/routes';

/** Corrects the figures of a trip's billing. */
export const CorrectBillingScreen = ({ route }: ScreenProps<'CorrectBilling'>) => {
  const { data: record, error, refetch } = useTripRecord(route.params.tripId).record;
  if (!record) return <TripUnread title="Correct billing" error={error} refetch={refetch} />;

  const { trip, billing } = record;
  if (billing) {
    return (
      <BillingForm
        key={billing.id}
        trip={trip}
        billing={billing}
        startCurrency={billing.currency}
      />
    );
  }
  return (
    <Screen title="Correct billing" subtitle={trip.code}>
      <Blank
        icon="receipt-outline"
        title="There is no billing to correct"
        message="This trip has not been billed, or its billing was voided."
      />
    </Screen>
  );
};
