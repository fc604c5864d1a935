import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

export const ColorDot = memo(function ColorDot({
  color,
  size = 8,
}: {
  color: ColorName;
  size?: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: colors[color] }}
    />
  );
});
