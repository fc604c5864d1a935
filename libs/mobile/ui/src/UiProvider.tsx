import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayProvider, type OverlayProviderProps } from './overlays/OverlayProvider';
import { ThemeProvider, themes, type ColorScheme } from './theme/ThemeProvider';

interface UiProviderProps extends OverlayProviderProps {
  colorScheme: ColorScheme;
}

/** Mount once, at the root. Nest `OverlayProvider` for a second overlay scope. */
export function UiProvider({ colorScheme, ...overlayProps }: UiProviderProps): ReactNode {
  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: themes[colorScheme].colors.background }}
    >
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider colorScheme={colorScheme}>
            <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
            <OverlayProvider {...overlayProps} />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
