import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { clampProgress, getProgressAccessibilityProps } from './progress';

interface ProgressRingProps {
  /** Accessible name. */
  label: string;
  /** A fraction from 0 to 1. */
  progress: number;
  color?: ColorName;
  size?: number;
  centerLabel?: string;
}

export function ProgressRing({
  label,
  progress,
  color = 'accent',
  size = 52,
  centerLabel,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const strokeWidth = Math.max(4, Math.round(size / 11));
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const arcLength = circumference * clampProgress(progress);
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    stroke: colors[color],
    strokeWidth,
  };
  return (
    <View
      {...getProgressAccessibilityProps(label, progress)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} strokeOpacity={0.17} />
          {arcLength > 0 && (
            <Circle
              {...circleProps}
              strokeLinecap="round"
              strokeDasharray={[arcLength, circumference]}
            />
          )}
        </Svg>
      </View>
      {centerLabel ? (
        <Text variant={size >= 88 ? 'title' : 'caption'} weight="semibold" allowFontScaling={false}>
          {centerLabel}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
