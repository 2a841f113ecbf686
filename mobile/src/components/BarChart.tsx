import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTextScale } from '../hooks/useTextScale';
import type { Tone } from '../theme/theme';
import { themedStyles } from '../theme/themedStyles';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

const THICKNESS = 8;

export interface Bar {
  label: string;
  value: number;
  /** The value in words. */
  text: string;
  /** Where a paler bar behind it ends. */
  reach?: number;
  detail?: string;
  tone?: Tone;
  /** Makes the bar a button. Its label is for screen readers. */
  action?: { label: string; icon: IconName; chosen?: boolean; onPress: () => void };
}

interface BarChartProps {
  bars: Bar[];
  /** The value that fills the width, where that is more than the longest bar's. */
  outOf?: number;
}

/** Bars on one scale, each under its label and value, which are real text and so wrap and grow. */
export const BarChart = ({ bars, outOf = 1 }: BarChartProps) => {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const flexBasis = 72 * useTextScale();
  const longest = Math.max(outOf, ...bars.flatMap(({ value, reach = 0 }) => [value, reach]));
  // A very small value still gets a visible bar.
  const widthOf = (value: number) => `${value > 0 ? Math.max(2, (100 * value) / longest) : 0}%`;
  const shape = { height: THICKNESS, rx: THICKNESS / 2 };

  return (
    <View role="list" style={bars[0]?.action ? styles.buttons : styles.chart}>
      {bars.map(({ label, value, text, reach, detail, tone = 'accent', action }, index) => {
        const fill = tone === 'late' ? colors.lateEdge : tones[tone].ink;
        const spoken = `${label}: ${text}${detail ? `. ${detail}` : ''}`;
        const drawn = (
          <View style={styles.bar}>
            <View style={styles.words}>
              <Txt
                variant="small"
                tone={detail || action?.chosen ? 'main' : 'second'}
                style={[styles.label, { flexBasis }]}
              >
                {label}
              </Txt>
              <Txt variant="smallStrong" tone={value ? 'main' : 'faint'} tabular>
                {text}
              </Txt>
            </View>
            <Svg aria-hidden width="100%" height={THICKNESS}>
              <Rect {...shape} width="100%" fill={tones.neutral.wash} />
              {reach ? <Rect {...shape} width={widthOf(reach)} fill={fill} opacity={0.3} /> : null}
              <Rect {...shape} width={widthOf(value)} fill={fill} />
            </Svg>
            {detail ? (
              <Txt variant="caption" tone="faint">
                {detail}
              </Txt>
            ) : null}
          </View>
        );
        return (
          // Two event types may share a label.
          <View key={index} accessible={!action} role="listitem" aria-label={spoken}>
            {action ? (
              <Tappable
                aria-label={`${spoken}. ${action.label}`}
                onPress={action.onPress}
                style={[styles.button, action.chosen && styles.chosen]}
              >
                <View style={styles.fill}>{drawn}</View>
                <Icon name={action.icon} tone={action.chosen ? 'accent' : 'faint'} size={16} />
              </Tappable>
            ) : (
              drawn
            )}
          </View>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  chart: { gap: space.md },
  buttons: { margin: -space.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.panel },
  bar: { gap: space.xs },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.md },
  label: { flexGrow: 1 },
  fill: { flex: 1 },
}));
