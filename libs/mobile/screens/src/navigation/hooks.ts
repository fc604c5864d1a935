import type { Action } from '@daykeep/ui';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { createContext, useContext } from 'react';
import type { RouteName, RouteParams, TabParams } from './routeParams';
import type { RouteTable } from './RouteTable';

export type AppNavigation = NativeStackNavigationProp<RouteParams>;

export const RouteTableContext = createContext<RouteTable>({});

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

interface NestedRoute {
  name: string;
  state?: { index?: number; routes: NestedRoute[] };
}

/** A navigator has no state until it first navigates, and shows its first screen until then. */
function getVisibleRouteName({ name, state }: NestedRoute): RouteName {
  const childRoute = state?.routes[state.index ?? 0];
  if (childRoute) return getVisibleRouteName(childRoute);
  return (name === 'Tabs' ? 'Home' : name.replace(/Tab$/, '')) as RouteName;
}

/** The `back` entry of a screen's header, labelled with the previous screen's title. */
export function useBackAction(): Action {
  const navigation = useAppNavigation();
  const routeTable = useContext(RouteTableContext);
  const { key } = useRoute();
  const { routes } = navigation.getState();
  const previousRoute = routes[routes.findIndex((route) => route.key === key) - 1];
  const label = (previousRoute && routeTable[getVisibleRouteName(previousRoute)]?.title) ?? 'Back';
  return { label, onPress: () => navigation.goBack() };
}

export function openTab(navigation: AppNavigation, tabName: keyof TabParams): void {
  navigation.navigate('Tabs', { screen: tabName }, { pop: true });
}
