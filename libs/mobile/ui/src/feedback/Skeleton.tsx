import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RowGroup } from '../lists/RowGroup';
import { Inline, Stack } from '../primitives/Stack';
import { radii, sizes } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({ width = '100%', height = 14 }: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radii.checkbox, backgroundColor: colors.track },
        pulseStyle,
      ]}
    />
  );
}

export function SkeletonRows({
  rowCount = 3,
  label = 'Loading',
}: {
  rowCount?: number;
  label?: string;
}): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={label}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Inline key={index} gap="md" style={styles.row}>
            <Skeleton width={sizes.tile} height={sizes.tile} />
            <Stack gap="sm" flex={1}>
              <Skeleton width="60%" />
              <Skeleton width="35%" height={10} />
            </Stack>
          </Inline>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ row: { height: sizes.row, paddingHorizontal: 14 } });
