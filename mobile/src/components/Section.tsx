import type { ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { Txt } from './Txt';

interface SectionProps {
  title: string;
  /** Sits opposite the title: a count, or a small button. */
  aside?: ReactNode;
  children: ReactNode;
}

/** A part of a screen or card, under a title in capitals. */
export const Section = ({ title, aside, children }: SectionProps) => {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={styles.head}>
        <Txt role="heading" aria-level={2} variant="label" tone="second" style={styles.title}>
          {title}
        </Txt>
        {aside}
      </View>
      {children}
    </View>
  );
};

const useStyles = themedStyles(({ space }) => ({
  section: { gap: space.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
}));
