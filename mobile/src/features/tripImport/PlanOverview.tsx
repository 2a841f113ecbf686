import { countText, localDay, type ImportAnswers, type ImportRow } from '@outgate/domain';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Txt } from '../../components/Txt';
import { useYard } from '../../data/cache/useYard';
import { now } from '../../services/clock';
import { themedStyles } from '../../theme/themedStyles';
import { ROW_KINDS, rowsByKind } from './outcomes';
import { oddDayWarnings, planLines } from './planText';

interface PlanOverviewProps {
  rows: ImportRow[];
  answers: ImportAnswers;
}

/** What importing will do, how many rows there are of each kind, and any day that looks misread. */
export const PlanOverview = ({ rows, answers }: PlanOverviewProps) => {
  const styles = useStyles();
  const { timezone } = useYard().center;
  const today = localDay(now(), timezone);
  const [headline = 'No new trips', ...more] = planLines(rows, { timezone, today });
  // It finds the day of every row, which takes a phone a while.
  const warnings = useMemo(
    () => oddDayWarnings(rows, { timezone, today }),
    [rows, timezone, today],
  );
  const counts = rowsByKind(rows, answers).filter((group) => group.rows.length > 0);

  return (
    <View style={styles.parts}>
      <Card variant="quiet" role="status">
        <View>
          <Txt variant="title">{headline}</Txt>
          {more.map((line) => (
            <Txt key={line} variant="smallBold" tone="second">
              {line}
            </Txt>
          ))}
        </View>
        <View style={styles.counts}>
          {counts.map(({ kind, rows: { length } }) => (
            <View key={kind} accessible>
              <Txt variant="title" tone={ROW_KINDS[kind].tone} tabular>
                {countText(length)}
              </Txt>
              <Txt variant="small" tone="second">
                {ROW_KINDS[kind].label}
              </Txt>
            </View>
          ))}
        </View>
      </Card>
      {warnings.map((warning) => (
        <Banner
          key={warning}
          tone="bad"
          icon="calendar"
          title="Check the dates"
          message={warning}
        />
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ space }) => ({
  parts: { gap: space.md },
  counts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, columnGap: space.xl },
}));
