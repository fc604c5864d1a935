import type { ReactNode } from 'react';
import { RouteTableContext } from './hooks';
import { MainTabs } from './MainTabs';
import { routes } from './routes';
import { NativeStack, rootStackScreens } from './stack';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function RootNavigator(): ReactNode {
  return (
    <RouteTableContext value={routes}>
      <ThemedNavigationContainer>
        <NativeStack.Navigator screenOptions={{ headerShown: false }}>
          <NativeStack.Screen name="Tabs" component={MainTabs} />
          {rootStackScreens}
        </NativeStack.Navigator>
      </ThemedNavigationContainer>
    </RouteTableContext>
  );
}
