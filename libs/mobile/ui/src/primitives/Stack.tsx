import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { mapToStyles } from '../theme/createStyles';
import { spacing } from '../theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof gapStyles;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  flex?: 1;
}

/** Lays its children out in a column. */
export function Stack(props: StackProps): ReactNode {
  return renderLayout(props);
}

/** Lays its children out in a row, centred vertically. */
export function Inline({
  gap = 'sm',
  align = 'center',
  isWrapping,
  ...stackProps
}: StackProps & { isWrapping?: boolean }): ReactNode {
  return renderLayout({ ...stackProps, gap, align }, isWrapping ? styles.wrappingRow : styles.row);
}

function renderLayout(
  { gap = 'md', align, justify, flex, style, ...viewProps }: StackProps,
  directionStyle?: ViewStyle,
): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        directionStyle,
        gapStyles[gap],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        flex && styles.flexible,
        style,
      ]}
    />
  );
}

const gapStyles = StyleSheet.create(mapToStyles({ ...spacing, none: 0 }, (gap) => ({ gap })));
const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});
const justifyStyles = StyleSheet.create({
  'flex-start': { justifyContent: 'flex-start' },
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});
const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap' },
  flexible: { flex: 1 },
});
