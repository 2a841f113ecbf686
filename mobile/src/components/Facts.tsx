import { View } from 'react-native';
import type { Ink } from '../theme/theme';
import { themedStyles } from '../theme/themedStyles';
import { Txt } from './Txt';

interface Fact {
  label: string;
  /** A fact with no value is left out. */
  value: string | number | null | undefined;
  /** A secondary line beneath the value. */
  detail?: string;
  /** Takes both columns, as any long value does. */
  wide?: boolean;
  tone?: Ink;
}

interface FactsProps {
  facts: readonly Fact[];
}

/** Labelled values in two columns. */
export const Facts = ({ facts }: FactsProps) => {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {facts
        .filter(({ value }) => (value ?? '') !== '')
        .map(({ label, value, detail, wide, tone }) => (
          <View key={label} accessible style={[styles.fact, wide && styles.wide]}>
            <Txt variant="label" tone="faint">
              {label}
            </Txt>
            <Txt variant="bodyBold" tone={tone} selectable>
              {value}
            </Txt>
            {detail ? (
              <Txt variant="small" tone="second">
                {detail}
              </Txt>
            ) : null}
          </View>
        ))}
    </View>
  );
};

const useStyles = themedStyles(({ space }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: '3.5%',
    rowGap: space.lg,
  },
  fact: { minWidth: '48%', maxWidth: '100%', gap: 2 },
  wide: { width: '100%' },
}));
