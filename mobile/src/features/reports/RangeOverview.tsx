import { dayText, type Report } from '@outgate/domain';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Txt } from '../../components/Txt';
import { themedStyles } from '../../theme/themedStyles';
import { useTheme } from '../../theme/useTheme';

const HEIGHT = 44;
const HEADROOM = 6;

interface RangeOverviewProps {
  report: Report;
  peak: number;
  width: number;
  /** The place in the range of the first day shown in full, and how many are. */
  first: number;
  shown: number;
  onPick: (place: number) => void;
}

/** Every day of a long range in miniature, with the days shown in full marked. A touch moves them. */
export const RangeOverview = ({
  report,
  peak,
  width,
  first,
  shown,
  onPick,
}: RangeOverviewProps) => {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const step = width / report.departures.length;
  // Gaps under a pixel wide would only shimmer.
  const thickness = step > 4 ? 0.7 * step : step;
  const bars = report.departures.map(({ trips }, place) => {
    const left = place * step + (step - thickness) / 2;
    return `M${left} ${HEIGHT}v${(-(HEIGHT - HEADROOM) * trips) / peak}h${thickness}V${HEIGHT}z`;
  });
  const pick = ({ nativeEvent }: GestureResponderEvent) => onPick(nativeEvent.locationX / step);

  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderMove={pick}
      onResponderRelease={pick}
      style={styles.overview}
    >
      <Svg width={width} height={HEIGHT}>
        <Rect
          x={first * step}
          width={shown * step}
          height={HEIGHT}
          rx={3}
          fill={tones.accent.ink}
          opacity={0.14}
        />
        <Path d={bars.join('')} fill={colors.fieldEdge} opacity={0.55} />
        <Path d={bars.slice(first, first + shown).join('')} fill={tones.accent.ink} />
      </Svg>
      <View style={styles.ends}>
        {[report.from, report.to].map((day) => (
          <Txt key={day} variant="caption" tone="faint">
            {dayText(day)}
          </Txt>
        ))}
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ space }) => ({
  overview: { gap: space.xs, pointerEvents: 'box-only', cursor: 'pointer', userSelect: 'none' },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
}));
