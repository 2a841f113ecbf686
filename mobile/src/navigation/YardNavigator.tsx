import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useYard } from '../data/cache/useYard';
import { useWideScreen } from '../hooks/useWideScreen';
import type { TabParams } from '../routes';
import { PreloadLazyScreens } from './LazyScreen';
import { linksFor } from './links';
import { NavigationFrame } from './NavigationFrame';
import { TabBar } from './TabBar';
import { tabsFor, WALL_SCREEN_TABS } from './tabs';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabParams>();

const AT_BOARD = { routes: [{ name: 'BoardTab' }] };

const showsWall = ({ state: { routes, index } }: BottomTabBarProps) =>
  routes[index] && getFocusedRouteNameFromRoute(routes[index]) === 'Wall';

interface YardNavigatorProps {
  /** Whether to start at the address that the app was opened by, rather than at Board. */
  followsAddress: boolean;
}

/** The tabs of a person's role, in one center. */
export const YardNavigator = ({ followsAddress }: YardNavigatorProps) => {
  const { user, center, isWall } = useYard();
  const tabs = useMemo(() => (isWall ? WALL_SCREEN_TABS : tabsFor(user.role)), [isWall, user.role]);
  const linking = useMemo(() => linksFor(tabs, center.code), [tabs, center.code]);
  const tabBarPosition = useWideScreen() ? 'left' : 'bottom';

  return (
    <NavigationFrame linking={linking} initialState={followsAddress ? undefined : AT_BOARD}>
      <Tabs.Navigator
        // A browser's Back must retrace every change of tab, or it would skip an open form.
        backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
        screenOptions={{ headerShown: false, tabBarPosition }}
        tabBar={(bar) => !isWall && !showsWall(bar) && <TabBar {...bar} tabs={tabs} />}
      >
        {tabs.map((tab) => (
          <Tabs.Screen key={tab.name} name={tab.name}>
            {() => <TabStack tab={tab} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      <PreloadLazyScreens />
    </NavigationFrame>
  );
};
