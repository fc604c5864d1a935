import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { RecordsLoadedGate } from './RecordsLoadedGate';
import type { RouteName, RouteParams } from './routeParams';
import { routes } from './routes';
import type { RouteDefinition } from './RouteTable';

export const NativeStack = createNativeStackNavigator<RouteParams>();

const routeEntries = Object.entries(routes) as [RouteName, RouteDefinition<RouteName>][];

function renderBehindGate({ children }: { children: ReactElement }): ReactElement {
  return <RecordsLoadedGate>{children}</RecordsLoadedGate>;
}

function renderScreen([name, route]: [RouteName, RouteDefinition<RouteName>]): ReactElement {
  return (
    <NativeStack.Screen
      key={name}
      name={name}
      component={route.component as ComponentType}
      layout={name === 'Home' ? undefined : renderBehindGate}
      options={{ animation: route.presentation === 'editor' ? 'slide_from_bottom' : 'default' }}
    />
  );
}

/** Every tab's stack has these, so a record opens in the tab where it was found. */
export const tabStackScreens = routeEntries
  .filter(([, route]) => !route.presentation)
  .map(renderScreen);

/** The root stack has every screen, so an editor or a notification can open any of them. */
export const rootStackScreens = routeEntries.map(renderScreen);
