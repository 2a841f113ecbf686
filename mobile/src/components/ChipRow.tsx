import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

export interface Chip<Value> {
  value: Value;
  label: string;
  count?: number;
  icon?: IconName;
}

interface ChipRowProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly Chip<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice from a sideways row of pills. Put it inside the gutters: it scrolls out over them. */
export const ChipRow = <Value,>({ label, options, value, onChange }: ChipRowProps<Value>) => {
  const styles = useStyles();
  const row = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const [middles, setMiddles] = useState<Record<number, number>>({});
  const chosenMiddle = middles[options.findIndex((chip) => chip.value === value)];

  useEffect(() => {
    if (chosenMiddle === undefined) return;
    row.current?.scrollTo({ x: Math.max(0, chosenMiddle - width / 2), animated: false });
  }, [chosenMiddle, width]);

  return (
    <ScrollView
      ref={row}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {options.map((chip, index) => {
        const chosen = chip.value === value;
        const tone = chosen ? 'onAccent' : 'second';
        return (
          <Tappable
            key={chip.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(chip.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setMiddles((known) => ({ ...known, [index]: layout.x + layout.width / 2 }))
            }
            style={[styles.chip, chosen && styles.chosen]}
          >
            {chip.icon && <Icon name={chip.icon} tone={tone} size={16} />}
            <Txt variant="smallBold" tone={tone}>
              {chip.label}
            </Txt>
            {chip.count !== undefined && (
              <Txt variant="smallStrong" tone={chosen ? 'onAccent' : 'main'} tabular>
                {chip.count}
              </Txt>
            )}
          </Tappable>
        );
      })}
    </ScrollView>
  );
};

const useStyles = themedStyles(({ colors, radius, size, space }) => ({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
