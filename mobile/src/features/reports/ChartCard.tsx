import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Txt } from '../../components/Txt';
import type { Tone } from '../../theme/theme';
import { themedStyles } from '../../theme/themedStyles';

const NARROWEST_COLUMN = 280;

interface ChartCardProps {
  title: string;
  /** How to read it. */
  note?: string;
  aside?: ReactNode;
  /** How many of the dashboard's columns it takes, where there is room for more than one. */
  columns?: 1 | 2;
  children: ReactNode;
}

/** One card of the dashboard. */
export const ChartCard = ({ title, note, aside, columns = 1, children }: ChartCardProps) => {
  const styles = useStyles();
  return (
    <Card role="group" aria-label={title} style={[styles.card, columns === 2 && styles.double]}>
      <View style={styles.head}>
        <View style={styles.titleLine}>
          <Txt role="heading" aria-level={2} variant="heading" style={styles.title}>
            {title}
          </Txt>
          {aside}
        </View>
        {note ? (
          <Txt variant="caption" tone="faint">
            {note}
          </Txt>
        ) : null}
      </View>
      {children}
    </Card>
  );
};

interface NothingToChartProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
}

/** Fills a card that has no figures. */
export const NothingToChart = ({
  message,
  icon = 'bar-chart-outline',
  tone,
}: NothingToChartProps) => (
  <View style={useStyles().nothing}>
    <IconTile icon={icon} tone={tone} />
    <Txt variant="small" tone="second" center>
      {message}
    </Txt>
  </View>
);

const useStyles = themedStyles(({ space }) => ({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: NARROWEST_COLUMN, gap: space.lg },
  double: { flexGrow: 2, flexBasis: 2 * NARROWEST_COLUMN + space.md },
  head: { gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    minHeight: space.xxl,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
  nothing: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingBottom: space.sm,
  },
}));
