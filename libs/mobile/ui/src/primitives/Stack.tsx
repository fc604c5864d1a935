import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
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
  const layout = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex,
  };
  return <View {...viewProps} style={[layout, style]} />;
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
      style={[{ flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
