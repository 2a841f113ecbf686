import { createContext, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';

const HEADROOM = 16;

/** Scrolls the screen or dialog to a part of it. */
export const RevealContext = createContext<((part: View | null) => void) | null>(null);

/** A scroll view whose children can scroll themselves into view, as an invalid field does. */
export const RevealingScroll = ({ contentContainerStyle, children, ...rest }: ScrollViewProps) => {
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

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
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      {...rest}
    >
      <View ref={content} collapsable={false} style={[styles.grow, contentContainerStyle]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
