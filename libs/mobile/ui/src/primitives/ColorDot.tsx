import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useBackgroundStyles } from '../theme/colorStyles';
import { getSquareStyle } from '../theme/getSquareStyle';

export const ColorDot = memo(function ColorDot({
  color,
  size = 8,
}: {
  color: ColorName;
  size?: number;
}): ReactNode {
  return <View style={[getSquareStyle(size, size / 2), useBackgroundStyles()[color]]} />;
});
