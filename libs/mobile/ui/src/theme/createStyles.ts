import { StyleSheet } from 'react-native';
import { useTheme, type Theme } from './ThemeProvider';

/** Returns a hook that calls `buildStyles` once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();

  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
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
