import { countText, type ImportRow } from '@outgate/domain';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Txt } from '../../components/Txt';
import { themedStyles } from '../../theme/themedStyles';
import { OUTCOME_LOOKS, OUTCOMES, rowsWith } from './outcomes';

interface OutcomeCountsProps {
  rows: ImportRow[];
}

/** How many rows are new, already here, and to fix. */
export const OutcomeCounts = ({ rows }: OutcomeCountsProps) => {
  const styles = useStyles();
  return (
    <Card variant="quiet" role="status" style={styles.counts}>
      {OUTCOMES.map((outcome) => {
        const { label, tone } = OUTCOME_LOOKS[outcome];
        const count = rowsWith(outcome, rows).length;
        return (
          <View key={outcome} accessible style={styles.count}>
            <Txt variant="headline" tone={count > 0 ? tone : 'faint'} tabular center>
              {countText(count)}
            </Txt>
            <Txt variant="small" tone="second" center>
              {label}
            </Txt>
          </View>
        );
      })}
    </Card>
  );
};

const useStyles = themedStyles(({ space }) => ({
  counts: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.sm },
  count: { flex: 1 },
}));
