import { useTheme } from '@daykeep/ui';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';

/** Keeps the page colour behind screen transitions. */
export function ThemedNavigationContainer({ children }: { children: ReactNode }): ReactNode {
  const { background } = useTheme().colors;
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
