import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { mapToStyles } from '../theme/createStyles';
import { spacing } from '../theme/metrics';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

/** Lays its children out in a column. */
export function Stack({
  gap = 'md',
  align,
  justify,
  flex,
  style,
  ...viewProps
}: StackProps): ReactNode {
  const layout = { alignItems: align, justifyContent: justify, flex };
  return <View {...viewProps} style={[gapStyles[gap], layout, style]} />;
}

/** Lays its children out in a row, centred vertically. */
export function Inline({
  gap = 'sm',
  align = 'center',
  isWrapping,
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Stack
      {...stackProps}
      gap={gap}
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const gapStyles = StyleSheet.create(mapToStyles({ ...spacing, none: 0 }, (gap) => ({ gap })));
const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrapping: { flexWrap: 'wrap' } });
