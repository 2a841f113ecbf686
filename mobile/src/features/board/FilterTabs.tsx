import { View } from 'react-native';
import { Tappable } from '../../components/Tappable';
import { Txt } from '../../components/Txt';
import { useWideScreen } from '../../hooks/useWideScreen';
import { themedStyles } from '../../theme/themedStyles';
import { BOARD_FILTERS, type BoardFilter } from './boardLists';

/** All five must fit across the smallest phone, so their text grows only so far. */
const LARGEST_TEXT = 1.25;

/** A count that calls for a person has a fill, until it is 0. */
const LOOKS = {
  all: { label: 'All', ink: 'main', fill: null },
  overdue: { label: 'Overdue', ink: 'onBad', fill: 'solid' },
  late: { label: 'Late', ink: 'late', fill: 'amber' },
  flagged: { label: 'Flagged', ink: 'bad', fill: 'red' },
  inside: { label: 'Inside', ink: 'main', fill: null },
} as const;

interface FilterTabsProps {
  counts: Record<BoardFilter, number>;
  value: BoardFilter;
  onChange: (filter: BoardFilter) => void;
}

/** Board's filters with their counts, all in sight at once. */
export const FilterTabs = ({ counts, value, onChange }: FilterTabsProps) => {
  const styles = useStyles();
  const wide = useWideScreen();
  return (
    <View role="radiogroup" aria-label="Show" style={styles.tabs}>
      {BOARD_FILTERS.map((filter) => {
        const { label, ink, fill } = LOOKS[filter];
        const count = counts[filter];
        const chosen = filter === value;
        return (
          <Tappable
            key={filter}
            role="radio"
            aria-checked={chosen}
            aria-label={`${label} ${count}`}
            onPress={() => onChange(filter)}
            style={[styles.tab, wide ? styles.inline : styles.stacked, chosen && styles.chosen]}
          >
            <Txt
              variant={wide ? 'bodyBold' : 'smallBold'}
              tone={chosen ? 'accent' : 'second'}
              maxFontSizeMultiplier={LARGEST_TEXT}
            >
              {label}
            </Txt>
            <View style={[styles.count, count > 0 && fill && styles[fill]]}>
              <Txt
                variant="strong"
                tone={count > 0 ? ink : 'faint'}
                tabular
                maxFontSizeMultiplier={LARGEST_TEXT}
              >
                {count}
              </Txt>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(({ colors, radius, size, space, tones }) => ({
  tabs: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    borderBottomWidth: 3,
    borderColor: colors.canvas,
    outlineOffset: -2,
  },
  stacked: { flexGrow: 1, gap: 2, paddingBottom: 6 },
  inline: { flexDirection: 'row', gap: 6, paddingLeft: space.lg, paddingRight: space.md },
  chosen: { borderColor: colors.accent },
  count: { paddingHorizontal: space.sm, paddingVertical: 1, borderRadius: radius.pill },
  solid: { backgroundColor: tones.bad.ink },
  amber: { backgroundColor: tones.late.wash },
  red: { backgroundColor: tones.bad.wash },
}));
