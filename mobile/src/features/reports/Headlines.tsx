import { clockText, localDay, type Report } from '@outgate/domain';
import { View } from 'react-native';
import { CountTile } from '../../components/CountTile';
import { Txt } from '../../components/Txt';
import { themedStyles } from '../../theme/themedStyles';
import { VISIT_MEASURES, measureText, type VisitMeasure } from './visitMeasures';
import { periodText } from './wording';

const comparison = ({ key, better, text }: VisitMeasure, report: Report) => {
  const [now, before] = [report.departed[key], report.departed_before[key]];
  if (now === null || before === null || report.departed_before.trips === 0) return {};
  if (now === before) return { detail: 'No change' };
  const rose = now > before;
  return {
    detail: `${rose ? 'Up' : 'Down'} from ${text(before)}`,
    detailTone: rose === (better === 'higher') ? 'good' : 'bad',
  } as const;
};

const comparedWith = ({ from, to, until, trips }: Report['departed_before'], timezone: string) => {
  const period = until
    ? `${periodText({ from, to: localDay(until, timezone) })}, up to ${clockText(until, timezone)}`
    : periodText({ from, to });
  return trips > 0
    ? `Departed trips, compared with ${period}`
    : `Departed trips. None to compare with in ${period}`;
};

interface HeadlinesProps {
  report: Report;
  timezone: string;
}

/** The departed trips' main figures, each against the period before. */
export const Headlines = ({ report, timezone }: HeadlinesProps) => {
  const styles = useStyles();
  return (
    <View style={styles.headlines}>
      <View style={styles.row}>
        {/* In pairs, so that a row never holds three and leaves one over. */}
        {[VISIT_MEASURES.slice(0, 2), VISIT_MEASURES.slice(2)].map((pair, place) => (
          <View key={place} style={[styles.row, styles.pair]}>
            {pair.map((measure) => (
              <CountTile
                key={measure.key}
                icon={measure.icon}
                caption={measure.caption}
                value={measureText(measure, report.departed)}
                {...comparison(measure, report)}
              />
            ))}
          </View>
        ))}
      </View>
      <Txt variant="caption" tone="faint">
        {comparedWith(report.departed_before, timezone)}.
      </Txt>
    </View>
  );
};

const useStyles = themedStyles(({ space }) => ({
  headlines: { gap: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  pair: { flexGrow: 1, flexShrink: 1, flexBasis: 284 },
}));
