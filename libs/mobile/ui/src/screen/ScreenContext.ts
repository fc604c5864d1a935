import { createContext, useContext, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ScreenLayout {
  /** Bodies render this first, so that it scrolls away with their content. */
  largeTitle: ReactNode;
  footerHeight: number;
  /** True once the body has scrolled far enough to collapse the header. */
  isScrolled: boolean;
  scrollProps: ScrollViewProps;
}

export const ScreenContext = createContext<ScreenLayout>({
  largeTitle: null,
  footerHeight: 0,
  isScrolled: false,
  scrollProps: {},
});

export function useScreenLayout(): ScreenLayout {
  return useContext(ScreenContext);
}

/** True under a tab navigator, whose tab bar already covers the bottom safe-area inset. */
export const BottomInsetConsumedContext = createContext(false);
