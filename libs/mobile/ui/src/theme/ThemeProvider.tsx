import { createContext, useContext, type ReactNode } from 'react';
import { darkColors, lightColors, type ColorName } from './colors';
import { radii, sizes, spacing } from './metrics';
import { fonts, typography } from './typography';

export type ColorScheme = 'light' | 'dark';

const tokens = { spacing, radii, sizes, fonts, typography };

export type Theme = typeof tokens & {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
};

export const themes: Record<ColorScheme, Theme> = {
  light: { ...tokens, colorScheme: 'light', colors: lightColors },
  dark: { ...tokens, colorScheme: 'dark', colors: darkColors },
};

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, children }: ThemeProviderProps): ReactNode {
  return <ThemeContext value={themes[colorScheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
