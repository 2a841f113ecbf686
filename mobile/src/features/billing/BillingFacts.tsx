import { canCorrectBilling, dayText, moneyText, type TripRecord } from '@outgate/domain';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { Section } from '../../components/Section';
import { Txt } from '../../components/Txt';
import { useYard } from '../../data/cache/useYard';
import { useYardNavigation } from '../../routes';

interface BillingFactsProps {
  record: TripRecord;
}

/** A trip's live billing, if it has one, and the way to correct it. */
export const BillingFacts = ({ record }: BillingFactsProps) => {
  const navigation = useYardNavigation();
  const { role } = useYard().user;
  const { billing, trip } = record;
  if (!billing) return null;

  return (
    <Card>
      <Section title="Billed amount">
        <Txt variant="headline" selectable>
          {moneyText(billing.amount_minor, billing.currency)}
        </Txt>
        <Facts
          facts={[
            { label: 'Document', value: billing.document_no },
            { label: 'Dated', value: dayText(billing.document_date) },
          ]}
        />
        {canCorrectBilling(role, record) && (
          <Button
            label="Correct billing"
            icon="create-outline"
            variant="outline"
            size="small"
            onPress={() => navigation.navigate('CorrectBilling', { tripId: trip.id })}
          />
        )}
      </Section>
    </Card>
  );
};
