import { BottomInsetConsumedContext, TabBar, type TabItem } from '@daykeep/ui';
import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Sun from 'lucide-react-native/icons/sun';
import Wallet from 'lucide-react-native/icons/wallet';
import { useCallback, type ReactNode } from 'react';
import { NotificationResponseHandler } from '../notifications/NotificationResponseHandler';
import type { RouteName, TabParams } from './routeParams';
import { NativeStack, tabStackScreens } from './stack';

const Tabs = createBottomTabNavigator<TabParams>();

const TABS: (TabItem<keyof TabParams> & { firstRouteName: RouteName })[] = [
  { key: 'HomeTab', label: 'Home', icon: Sun, firstRouteName: 'Home' },
  { key: 'TasksTab', label: 'Tasks', icon: SquareCheckBig, firstRouteName: 'Tasks' },
  { key: 'CalendarTab', label: 'Calendar', icon: CalendarDays, firstRouteName: 'Calendar' },
  { key: 'FinanceTab', label: 'Finance', icon: Wallet, firstRouteName: 'Finance' },
  { key: 'MoreTab', label: 'More', icon: LayoutGrid, firstRouteName: 'More' },
];

function MainTabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const selectTab = useCallback(
    (name: keyof TabParams) => {
      const target = navigation.getState().routes.find((route) => route.name === name)?.key;
      // The active tab's stack returns to its first screen on this event.
      navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
      navigation.navigate(name);
    },
    [navigation],
  );
  const activeKey = state.routeNames[state.index] as keyof TabParams;
  return <TabBar tabs={TABS} activeKey={activeKey} onSelect={selectTab} />;
}

export function MainTabs(): ReactNode {
  return (
    <BottomInsetConsumedContext value>
      <NotificationResponseHandler />
      <Tabs.Navigator
        tabBar={(props) => <MainTabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        {TABS.map(({ key, firstRouteName }) => (
          <Tabs.Screen key={key} name={key}>
            {() => (
              <NativeStack.Navigator
                initialRouteName={firstRouteName}
                screenOptions={{ headerShown: false }}
              >
                {tabStackScreens}
              </NativeStack.Navigator>
            )}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </BottomInsetConsumedContext>
  );
}
