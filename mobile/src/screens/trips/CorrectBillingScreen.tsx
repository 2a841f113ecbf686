import type { TripRecord } from '@outgate/domain';
import { useState } from 'react';
import { Blank } from '../../components/Blank';
import { Screen } from '../../components/Screen';
import { useTripRecord } from '../../data/cache/useTripRecord';
import { BillingForm } from '../../features/billing/BillingForm';
import { billingSeenIn } from '../../features/billing/useBillingForm';
import { TripFallback } from '../../features/common/TripFallback';
import type { ScreenProps } from '../../routes';

/** Corrects the figures of a trip's billing. */
export const CorrectBillingScreen = ({ route }: ScreenProps<'CorrectBilling'>) => {
  const { data: record, error, refetch } = useTripRecord(route.params.tripId).record;
  if (!record) return <TripFallback title="Correct billing" error={error} refetch={refetch} />;
  return <CorrectBilling key={record.trip.id} record={record} />;
};

const CorrectBilling = ({ record }: { record: TripRecord }) => {
  const { trip } = record;
  // Keeps the form, with what was typed, if the billing is voided while it is open.
  const [opened] = useState(() => billingSeenIn(record));
  const billing = billingSeenIn(record) ?? opened;
  if (billing) {
    return <BillingForm trip={trip} billing={billing} startCurrency={billing.figures.currency} />;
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
