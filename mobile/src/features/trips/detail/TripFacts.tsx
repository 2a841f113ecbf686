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
  const { destination, planned_load_at, carrier, driver_name, notes, ...others } = seenFacts(
    useProjectedTrip(trip),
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
            { label: 'Dock', value: trip.dock_label },
            { label: 'Pallets', value: trip.pallet_count && countText(trip.pallet_count) },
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
