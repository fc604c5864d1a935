import { StyleSheet } from 'react-native';
import { themes, useTheme, type Theme } from './ThemeProvider';

/** Calls `buildStyles` for each theme, and returns a hook that selects the current theme's styles. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().colorScheme];
  };
}

/** Returns one style for each of `tokens`, under the token's name. */
export function mapToStyles<Name extends string, Value, Style>(
  tokens: Record<Name, Value>,
  createStyle: (value: Value) => Style,
): Record<Name, Style> {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, createStyle(value)]);
  return Object.fromEntries(entries);
}
