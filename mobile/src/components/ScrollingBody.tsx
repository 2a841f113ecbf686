import { useState } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { themedStyles } from '../theme/themedStyles';
import { RevealingScroll } from './RevealingScroll';

/** A screen's scrolling content. A line appears under the header once it has scrolled. */
export const ScrollingBody = ({ style, children, ...scrolling }: ScrollViewProps) => {
  const styles = useStyles();
  const [moved, setMoved] = useState(false);

  return (
    <View style={[styles.frame, moved && styles.moved]}>
      <RevealingScroll
        {...scrolling}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setMoved(nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={[styles.content, style]}
      >
        {children}
      </RevealingScroll>
    </View>
  );
};

const useStyles = themedStyles(({ colors, space }) => ({
  frame: { flex: 1, borderTopWidth: 1, borderColor: colors.canvas },
  moved: { borderColor: colors.hairline },
  content: {
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xxl,
  },
}));
