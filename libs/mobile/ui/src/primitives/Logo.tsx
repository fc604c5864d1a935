import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { darkColors } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

export function Logo({ size = 64 }: { size?: number }): ReactNode {
  const tileColor = useTheme().colors.highlightSurface;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={tileColor} />
        <Path d="M24 56a24 24 0 0 1 48 0z" fill={darkColors.accent} />
        <Circle cx={48} cy={45} r={5} fill={tileColor} />
        <Path d="M45.5 47h5l1.5 9h-8z" fill={tileColor} />
        <Rect x={18} y={61} width={60} height={5} rx={2.5} fill={darkColors.primary} />
        <Rect
          x={32}
          y={71}
          width={32}
          height={5}
          rx={2.5}
          fill={darkColors.primary}
          opacity={0.5}
        />
      </Svg>
    </View>
  );
}
