import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { clampProgress, getProgressAccessibilityProps } from './progress';

interface ProgressBarProps {
  /** Accessible name. */
  label: string;
  /** A fraction from 0 to 1. */
  progress: number;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({
  label,
  progress,
  color = 'accent',
  height = 6,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const shape = { height, borderRadius: height / 2 };
  return (
    <View
      {...getProgressAccessibilityProps(label, progress)}
      style={[shape, { backgroundColor: colors.track, overflow: 'hidden' }]}
    >
      <View
        style={[
          shape,
          { width: `${clampProgress(progress) * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}
