import { countText, dayText, weekdayOf, type Day, type Report } from '@outgate/domain';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Txt } from '../../components/Txt';
import { useTextScale } from '../../hooks/useTextScale';
import { themedStyles } from '../../theme/themedStyles';
import { useTheme } from '../../theme/useTheme';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const CORNER = 5;
const THICKEST = 56;

interface DayColumnsProps {
  days: Report['departures'];
  today: Day;
  /** The count that reaches the full height. */
  peak: number;
  height: number;
  columnWidth: number;
}

/** A column for each day, under its count. Days still to come have none. */
export const DayColumns = ({ days, today, peak, height, columnWidth }: DayColumnsProps) => {
  const styles = useStyles();
  const fill = useTheme().tones.accent.ink;
  const textScale = useTextScale();
  const thickness = Math.min(THICKEST, 0.66 * columnWidth);
  const weekdayLetters = columnWidth / textScale >= 34 ? 3 : 1;

  return (
    <View role="list" style={styles.columns}>
      {days.map(({ day, trips }) => {
        const weekday = WEEKDAYS[weekdayOf(day)];
        const count = day > today ? undefined : countText(trips);
        const rise = trips && Math.max(2, Math.round((height * trips) / peak));
        return (
          <View
            key={day}
            accessible
            role="listitem"
            aria-label={`${weekday} ${dayText(day)}: ${count ? `${count} departed` : 'still to come'}`}
            style={[styles.column, { paddingTop: height - rise }]}
          >
            <Txt
              variant="captionStrong"
              tone={trips ? 'main' : 'faint'}
              tabular
              style={styles.count}
            >
              {count}
            </Txt>
            {rise > 0 && (
              <Svg aria-hidden width={thickness} height={rise}>
                <Rect width={thickness} height={rise + CORNER} rx={CORNER} fill={fill} />
              </Svg>
            )}
            <View style={styles.foot}>
              <Txt variant="caption" tone={day === today ? 'accent' : 'faint'}>
                {weekday?.slice(0, weekdayLetters)}
              </Txt>
              <Txt
                variant={day === today ? 'captionStrong' : 'caption'}
                tone={day === today ? 'accent' : 'second'}
              >
                {Number(day.slice(8))}
              </Txt>
            </View>
          </View>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(({ colors, space }) => ({
  columns: { flexDirection: 'row', alignItems: 'flex-end', marginTop: 'auto' },
  column: { flex: 1, alignItems: 'center' },
  count: { marginBottom: space.xs },
  foot: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
