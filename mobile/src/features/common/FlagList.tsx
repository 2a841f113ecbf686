import { countOf, flagRemarks, type Flag } from '@outgate/domain';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import { themedStyles } from '../../theme/themedStyles';

const MOST_SHOWN = 2;

interface FlagListProps {
  flags: readonly Flag[];
}

/** Flags in brief, for a card. `FlagNotice` shows one whole. */
export const FlagList = ({ flags }: FlagListProps) => {
  const styles = useStyles();
  if (flags.length === 0) return null;
  return (
    <View style={styles.list}>
      {flags.slice(0, MOST_SHOWN).map((flag) => (
        <View key={flag.event_id} style={styles.flag}>
          <Icon name="flag" tone="bad" size={14} />
          <Txt variant="caption" numberOfLines={3} style={styles.words}>
            <Txt variant="captionStrong" tone="bad">
              {flag.title}
            </Txt>{' '}
            {flagRemarks(flag)}
          </Txt>
        </View>
      ))}
      {flags.length > MOST_SHOWN && (
        <Txt variant="captionStrong" tone="bad">
          {countOf(flags.length - MOST_SHOWN, 'more flag')}
        </Txt>
      )}
    </View>
  );
};

const useStyles = themedStyles(({ radius, space, tones }) => ({
  list: {
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    backgroundColor: tones.bad.wash,
  },
  flag: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  words: { flexShrink: 1 },
}));
