import { moneyText, type BilledTotal } from '@outgate/domain';
import { View } from 'react-native';
import { Txt } from '../../components/Txt';
import { ChartCard, NothingToChart } from './ChartCard';
import { tripsText } from './wording';

interface BilledTotalsProps {
  totals: BilledTotal[];
}

/** A total for each currency, and none across them. */
export const BilledTotals = ({ totals }: BilledTotalsProps) => (
  <ChartCard title="Amount billed" note="By currency, without cancelled trips">
    {totals.map(({ currency, trips, amount_minor }) => (
      <View key={currency} accessible>
        <Txt variant="title" tabular>
          {moneyText(amount_minor, currency)}
        </Txt>
        <Txt variant="small" tone="second">
          {tripsText(trips)}
        </Txt>
      </View>
    ))}
    {totals.length === 0 && (
      <NothingToChart icon="receipt-outline" message="None of these trips is billed" />
    )}
  </ChartCard>
);
