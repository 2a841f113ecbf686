import { ScrollView } from 'react-native';
import { themedStyles } from '../../theme/themedStyles';
import { looselyIncludes } from '../../utils/looselyIncludes';
import { Tappable } from '../Tappable';
import { Txt } from '../Txt';

const MOST_SHOWN = 6;

interface SuggestionsProps {
  all: readonly string[];
  typed: string;
  onAccept: (suggestion: string) => void;
}

/** Values to tap instead of typing. They go once the field holds one of them. */
export const Suggestions = ({ all, typed, onAccept }: SuggestionsProps) => {
  const styles = useStyles();
  const matches = [...new Set(all)].filter((value) => looselyIncludes(value, typed));
  if (matches.length === 0 || matches.includes(typed)) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.values}
    >
      {matches.slice(0, MOST_SHOWN).map((value) => (
        <Tappable key={value} onPress={() => onAccept(value)} style={styles.value}>
          <Txt variant="smallBold" tone="accent" numberOfLines={1}>
            {value}
          </Txt>
        </Tappable>
      ))}
    </ScrollView>
  );
};

const useStyles = themedStyles(({ radius, size, space, tones }) => ({
  row: { flexGrow: 0, marginHorizontal: -space.lg, marginBottom: -space.xs },
  values: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  value: {
    justifyContent: 'center',
    maxWidth: 240,
    minHeight: size.touch,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: tones.accent.wash,
  },
}));
