import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Logo } from '../components/Logo';
import { Tappable } from '../components/Tappable';
import { Txt } from '../components/Txt';
import { useFailedCount } from '../data/queue/useQueue';
import { useWideScreen } from '../hooks/useWideScreen';
import { themedStyles } from '../theme/themedStyles';
import type { Tab } from './tabs';

interface TabBarProps extends BottomTabBarProps {
  tabs: Tab[];
}

/** The tabs: along the foot of a phone, and a rail down the side of a wide screen. */
export const TabBar = ({ tabs, state, navigation, insets }: TabBarProps) => {
  const styles = useStyles();
  const rail = useWideScreen();
  const failed = useFailedCount();

  const open = ({ name }: Tab) => {
    // The tab's stack handles this event: if the tab was already open, it pops to its first screen.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (state.routes[state.index]?.name !== name) navigation.navigate(name);
  };

  return (
    <View
      role="navigation"
      style={[
        rail ? styles.rail : styles.bar,
        { paddingLeft: insets.left, paddingBottom: insets.bottom },
        rail ? { paddingTop: insets.top } : { paddingRight: insets.right },
      ]}
    >
      {rail && (
        <View style={styles.logo}>
          <Logo size={40} />
        </View>
      )}
      <View role="tablist" style={rail ? styles.column : styles.row}>
        {tabs.map((tab) => {
          const selected = state.routes[state.index]?.name === tab.name;
          const badge = tab.name === 'MoreTab' ? failed : 0;
          return (
            <Tappable
              key={tab.name}
              role="tab"
              aria-selected={selected}
              aria-label={badge ? `${tab.label}, ${badge} failed to sync` : tab.label}
              onPress={() => open(tab)}
              style={[
                styles.tab,
                rail ? styles.railTab : styles.barTab,
                rail && selected && styles.chosen,
              ]}
            >
              <TabFace tab={tab} selected={selected} badge={badge} />
            </Tappable>
          );
        })}
      </View>
    </View>
  );
};

interface TabFaceProps {
  tab: Tab;
  selected: boolean;
  badge: number;
}

/** Memoised, since the bar rerenders on every navigation, and most change no tab. */
const TabFace = memo(({ tab, selected, badge }: TabFaceProps) => {
  const styles = useStyles();
  const tone = selected ? 'accent' : 'faint';
  return (
    <>
      <View>
        <Icon name={selected ? tab.icon : `${tab.icon}-outline`} size={24} tone={tone} />
        {badge > 0 && (
          <View style={styles.badge}>
            <Txt variant="captionStrong" tone="onBad" allowFontScaling={false}>
              {badge}
            </Txt>
          </View>
        )}
      </View>
      <Txt
        variant="label"
        tone={tone}
        style={styles.label}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {tab.label}
      </Txt>
    </>
  );
});

TabFace.displayName = 'TabFace';

const useStyles = themedStyles(({ colors, radius, space, tones }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  rail: { borderRightWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  logo: { height: 68, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row' },
  column: { gap: space.xs, paddingHorizontal: space.sm },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radius.lg },
  barTab: { flex: 1, minHeight: 60 },
  railTab: { width: 72, minHeight: 64 },
  label: { textTransform: 'none', letterSpacing: 0 },
  chosen: { backgroundColor: tones.accent.wash },
  badge: {
    position: 'absolute',
    top: -space.xs,
    left: space.lg,
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: tones.bad.ink,
  },
}));
