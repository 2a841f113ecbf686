import type { Instant } from '@outgate/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Txt } from '../../components/Txt';
import { useTextScale } from '../../hooks/useTextScale';
import type { Tone } from '../../theme/theme';
import { themedStyles } from '../../theme/themedStyles';
import { useTheme } from '../../theme/useTheme';
import { useMomentText } from '../common/useMomentText';

export const STRUCK = { textDecorationLine: 'line-through' } as const;

interface TimelineRowProps {
  title: string;
  icon: IconName;
  tone: Tone;
  at: Instant;
  by: string;
  /** The rail ends at the last row's dot. */
  last: boolean;
  struck?: boolean;
  action?: ReactNode;
  children?: ReactNode;
}

/** One timeline entry: what, when and who, then its details. */
export const TimelineRow = ({
  title,
  icon,
  tone,
  at,
  by,
  last,
  struck,
  action,
  children,
}: TimelineRowProps) => {
  const styles = useStyles();
  const moment = useMomentText();
  const flexBasis = 80 * useTextScale();
  const backgroundColor = useTheme().tones[tone].ink;

  return (
    <View role="listitem" style={[styles.row, !last && styles.followed]}>
      {!last && <View style={styles.rail} />}
      <View style={[styles.dot, { backgroundColor }]} />
      <IconTile icon={icon} tone={tone} size={32} />
      <View style={styles.story}>
        <View style={styles.head}>
          <View accessible style={[styles.words, { flexBasis }]}>
            <Txt variant="smallStrong" tone={struck ? 'second' : 'main'} style={struck && STRUCK}>
              {title}
            </Txt>
            <Txt variant="caption" tone="faint" numberOfLines={3}>
              {moment(at)} · {by}
            </Txt>
          </View>
          <View style={styles.action}>{action}</View>
        </View>
        {children}
      </View>
    </View>
  );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
  row: { flexDirection: 'row', gap: 10 },
  followed: { paddingBottom: space.xl },
  rail: {
    position: 'absolute',
    top: 16,
    bottom: -16,
    left: 3,
    width: 2,
    backgroundColor: colors.hairline,
  },
  dot: { width: 8, height: 8, marginTop: 12, borderRadius: radius.pill },
  story: { flex: 1, gap: 6 },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: space.md },
  words: { flexGrow: 1, flexShrink: 1 },
  // The button is a thumb high, without making its row any taller than the others.
  action: { marginVertical: -6, marginHorizontal: -space.md },
}));
