import { hasReached, type Trip } from '@outgate/domain';
import { Banner } from '../../components/Banner';
import { useProjectedTrip } from '../../data/queue/useQueue';

interface UncheckedSealBannerProps {
  trip: Trip;
}

/** Says when there is no expected seal to compare with, so that nobody assumes a match. */
export const UncheckedSealBanner = ({ trip }: UncheckedSealBannerProps) => {
  if (useProjectedTrip(trip).expected_seal !== null) return null;
  const message = hasReached(trip.status, 'loaded')
    ? 'The loading end was voided, so no seal is on record. Compare it with the driver’s papers.'
    : 'This device has not seen the loading end. Compare the seal with the driver’s papers. A wrong one is flagged once this syncs.';
  return <Banner icon="lock-open" title="The seal could not be checked" message={message} />;
};
