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
        {tabs.map((tab) => (
          <TabButton
            key={tab.name}
            tab={tab}
            navigation={navigation}
            routeKey={state.routes.find(({ name }) => name === tab.name)?.key}
            selected={state.routes[state.index]?.name === tab.name}
            badge={tab.name === 'MoreTab' ? failed : 0}
          />
        ))}
      </View>
    </View>
  );
};

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: Tab;
  routeKey: string | undefined;
  selected: boolean;
  badge: number;
}

/** Memoised, since the bar rerenders on every navigation, and most change no tab. */
const TabButton = memo(({ tab, navigation, routeKey, selected, badge }: TabButtonProps) => {
  const styles = useStyles();
  const rail = useWideScreen();
  const tone = selected ? 'accent' : 'faint';

  const open = () => {
    // The tab's stack handles this event: if the tab was already open, it pops to its first screen.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!selected) navigation.navigate(tab.name);
  };

  return (
    <Tappable
      role="tab"
      aria-selected={selected}
      aria-label={badge ? `${tab.label}, ${badge} failed to sync` : tab.label}
      onPress={open}
      style={[styles.tab, rail ? styles.railTab : styles.barTab, rail && selected && styles.chosen]}
    >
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
    </Tappable>
  );
});

TabButton.displayName = 'TabButton';

const useStyles = themedStyles(({ colors, radius, space, tones }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  rail: { borderRightWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  logo: { height: 68, alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row' },
  column: { gap: space.xs, paddingHorizontal: space.sm },
  tab: { alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radius.lg },
  barTab: { flex: 1, minHeight: 60, outlineOffset: -2 },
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
