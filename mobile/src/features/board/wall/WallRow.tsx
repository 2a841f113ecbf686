import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { themedStyles } from '../../../theme/themedStyles';
import type { WallLine } from './wallSections';
import { WallText } from './WallText';

const LOOKS = {
  plain: { ink: 'main', second: 'second', time: 'main', mark: null },
  quiet: { ink: 'second', second: 'faint', time: 'second', mark: null },
  late: { ink: 'main', second: 'second', time: 'late', mark: { icon: 'time', word: 'Late' } },
  overdue: {
    ink: 'onBad',
    second: 'onBad',
    time: 'onBad',
    mark: { icon: 'alert-circle', word: 'Overdue' },
  },
} as const;

interface WallRowProps {
  line: WallLine;
  scale: number;
}

/** A unit on one line: its place, its plate, its trip or else its flag, and its wait. */
export const WallRow = ({ line, scale }: WallRowProps) => {
  const styles = useStyles();
  const { place, plate, name, detail, flags, time, look } = line;
  const { mark, ...inks } = LOOKS[look];
  const flagged = flags.length > 0;
  const quiet = look === 'quiet';
  const flagInk = quiet ? 'bad' : 'onBad';
  const gap = 8 * scale;

  return (
    <View
      accessible
      role="group"
      aria-label={[plate, name, place, ...flags, mark?.word, time].filter(Boolean).join(', ')}
      style={[
        styles.row,
        styles[flagged && look === 'plain' ? 'flagged' : look],
        { gap, paddingHorizontal: gap },
      ]}
    >
      {place !== null && (
        <WallText
          size={(place.length > 4 ? 12 : 18) * scale}
          tone={inks.second}
          numberOfLines={2}
          style={{ width: 44 * scale }}
        >
          {place}
        </WallText>
      )}
      <WallText size={21 * scale} tone={inks.ink} style={[styles.whole, { minWidth: 130 * scale }]}>
        {plate}
      </WallText>
      <View style={styles.words}>
        {flagged ? (
          <View
            style={[
              styles.flag,
              !quiet && styles.solid,
              { gap: gap / 2, paddingHorizontal: gap * 0.75, minHeight: 26 * scale },
            ]}
          >
            <Icon name="flag" tone={flagInk} size={16 * scale} />
            <WallText size={13 * scale} numberOfLines={2} tone={flagInk} style={styles.fitted}>
              {flags.join(', ')}
            </WallText>
          </View>
        ) : (
          <>
            <WallText variant="smallBold" size={13 * scale} tone={inks.second}>
              {name}
            </WallText>
            {detail ? (
              <WallText variant="small" size={13 * scale} tone={inks.second}>
                {detail}
              </WallText>
            ) : null}
          </>
        )}
      </View>
      <View style={[styles.time, { gap: gap / 2 }]}>
        {mark && <Icon name={mark.icon} tone={inks.time} size={18 * scale} />}
        <WallText variant={mark ? 'strong' : 'bodyBold'} size={18 * scale} tone={inks.time} tabular>
          {time}
        </WallText>
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ colors, radius, tones }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.sm,
    borderWidth: 1,
  },
  plain: { borderColor: colors.hairline, backgroundColor: colors.card },
  quiet: { borderColor: tones.neutral.wash, backgroundColor: colors.canvas },
  late: { borderColor: colors.lateEdge, backgroundColor: tones.late.wash },
  overdue: { borderColor: tones.bad.ink, backgroundColor: tones.bad.ink },
  flagged: { borderColor: tones.bad.ink, backgroundColor: tones.bad.wash },
  whole: { flexShrink: 0 },
  words: { flex: 1 },
  flag: { alignSelf: 'flex-start', maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  solid: { borderRadius: radius.sm, backgroundColor: tones.bad.ink },
  fitted: { flexShrink: 1 },
  time: { flexDirection: 'row', alignItems: 'center' },
}));
