import { createContext, useCallback, useRef, useState } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { themedStyles } from '../theme/themedStyles';

/** Scrolls the screen to a part of it. */
export const RevealContext = createContext<((part: View | null) => void) | null>(null);

type ScrollingBodyProps = Pick<ScrollViewProps, 'refreshControl' | 'style' | 'children'>;

/** A screen's content, between the gutters. A hairline parts it from the header once it has moved. */
export const ScrollingBody = ({ refreshControl, style, children }: ScrollingBodyProps) => {
  const styles = useStyles();
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [moved, setMoved] = useState(false);

  const reveal = useCallback(
    (part: View | null) => {
      if (!content.current) return;
      part?.measureLayout(content.current, (_, top) =>
        scroller.current?.scrollTo({ y: Math.max(0, top - HEADROOM), animated }),
      );
    },
    [animated],
  );

  return (
    <View style={[styles.frame, moved && styles.moved]}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setMoved(nativeEvent.contentOffset.y > 0)}
        contentContainerStyle={styles.grow}
      >
        <View ref={content} collapsable={false} style={[styles.grow, styles.content, style]}>
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </ScrollView>
    </View>
  );
};

const HEADROOM = 16;

const useStyles = themedStyles(({ colors, space }) => ({
  frame: { flex: 1, borderTopWidth: 1, borderColor: colors.canvas },
  moved: { borderColor: colors.hairline },
  grow: { flexGrow: 1 },
  content: {
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xxl,
  },
}));
