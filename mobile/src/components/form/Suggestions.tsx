import { ScrollView, View } from 'react-native';
import { useTextScale } from '../../hooks/useTextScale';
import { useWideScreen } from '../../hooks/useWideScreen';
import { themedStyles } from '../../theme/themedStyles';
import { looselyIncludes } from '../../utils/looselyIncludes';
import { Tappable } from '../Tappable';
import { Txt } from '../Txt';

/** A mouse cannot scroll sideways, so a wide screen shows only as many as fit. */
const MOST_SHOWN = { phone: 6, desk: 3 };

interface SuggestionsProps {
  all: readonly string[];
  typed: string;
  onAccept: (suggestion: string) => void;
}

/** Values to tap instead of typing. They go once the field holds one of them. */
export const Suggestions = ({ all, typed, onAccept }: SuggestionsProps) => {
  const styles = useStyles();
  const desk = useWideScreen();
  const maxWidth = 240 * useTextScale();
  const matches = [...new Set(all)].filter((value) => looselyIncludes(value, typed));
  if (matches.length === 0 || matches.includes(typed)) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.values, desk && styles.fitted]}
    >
      {matches.slice(0, desk ? MOST_SHOWN.desk : MOST_SHOWN.phone).map((value) => (
        <Tappable
          key={value}
          // From an empty field, Tab goes straight on to the next one.
          tabIndex={desk && typed === '' ? -1 : 0}
          onPress={() => onAccept(value)}
          style={[styles.target, { maxWidth }]}
        >
          <View style={styles.value}>
            <Txt variant="smallBold" tone="accent" numberOfLines={1}>
              {value}
            </Txt>
          </View>
        </Tappable>
      ))}
    </ScrollView>
  );
};

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  row: { flexGrow: 0, marginHorizontal: -space.lg, marginTop: -6, marginBottom: -space.sm },
  values: { gap: 6, paddingHorizontal: space.lg, paddingVertical: space.xs },
  fitted: { width: '100%' },
  target: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: size.touch,
    borderRadius: radius.md,
  },
  value: {
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.panel,
  },
}));
