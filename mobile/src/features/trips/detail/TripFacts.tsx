import { countText, sealHiddenFrom, seenFacts, type Trip } from '@outgate/domain';
import { Card } from '../../../components/Card';
import { Facts } from '../../../components/Facts';
import { Section } from '../../../components/Section';
import { useYard } from '../../../data/cache/useYard';
import { useProjectedTrip } from '../../../data/queue/useQueue';

interface TripFactsProps {
  trip: Trip;
}

/** What Traffic planned, and what the yard has added to it. */
export const TripFacts = ({ trip }: TripFactsProps) => {
  const { user, center } = useYard();
  const projected = useProjectedTrip(trip);
  const { dock_label, pallet_count } = projected;
  const { destination, planned_load_at, carrier, driver_name, notes, ...others } = seenFacts(
    projected,
    center.timezone,
  );
  return (
    <Card>
      <Section title="Details">
        <Facts
          facts={[
            destination,
            planned_load_at,
            carrier,
            driver_name,
            ...Object.values(others),
            { label: 'Dock', value: dock_label },
            { label: 'Pallets', value: pallet_count && countText(pallet_count) },
            // As stored, since a queued departure can be discarded once it has shown the seal.
            {
              label: trip.departed_at ? 'Outgoing seal' : 'Seal',
              value: sealHiddenFrom(user, trip) ? 'Hidden until departure' : trip.seal_no,
              tone: trip.seal_mismatch ? 'bad' : 'main',
            },
            { label: 'Expected seal', value: trip.seal_mismatch ? trip.expected_seal : null },
            { ...notes, wide: true },
          ]}
        />
      </Section>
    </Card>
  );
};
