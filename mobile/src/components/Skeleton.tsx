import { View } from 'react-native';
import { themedStyles } from '../theme/themedStyles';

interface SkeletonProps {
  rows?: number;
  columns?: number;
  /** Of each block: give the height of the card it stands for. */
  height?: number;
}

/** Placeholder blocks in the shape of what is loading. */
export const Skeleton = ({ rows = 3, columns = 1, height = 112 }: SkeletonProps) => {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label="Please wait" style={styles.stack}>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} style={[styles.row, { height }]}>
          {Array.from({ length: columns }, (_, column) => (
            <View key={column} style={styles.block}>
              <View style={[styles.line, styles.short]} />
              <View style={styles.line} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

const useStyles = themedStyles(({ colors, radius, space }) => ({
  stack: { gap: space.md },
  row: { flexDirection: 'row', gap: space.md },
  block: {
    flex: 1,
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
