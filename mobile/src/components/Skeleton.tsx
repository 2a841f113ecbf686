import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';

interface SkeletonProps {
  rows?: number;
  /** Of each block: give the height of the card it stands for. */
  height?: number;
}

/** Quiet blocks in the shape of what is loading. */
export const Skeleton = ({ rows = 3, height = 112 }: SkeletonProps) => {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Please wait" style={styles.stack}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.block, { height }]}>
          <View style={[styles.line, styles.short]} />
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
  stack: { gap: space.md },
  block: {
    gap: space.sm,
    padding: space.lg,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.panel,
  },
  line: {
    width: '70%',
    height: 10,
    opacity: 0.6,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  short: { width: '35%' },
}));
