import { useEffect, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RowGroup } from '../lists/RowGroup';
import { Stack } from '../primitives/Stack';
import { createStyles } from '../theme/createStyles';

function usePulseStyle(): ReturnType<typeof useAnimatedStyle<ViewStyle>> {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  return useAnimatedStyle<ViewStyle>(() => ({ opacity: opacity.get() }));
}

export function Skeleton({ height }: { height: number }): ReactNode {
  return <Animated.View style={[useStyles().block, { height }, usePulseStyle()]} />;
}

export function SkeletonRows({
  rowCount = 3,
  label = 'Loading',
}: {
  rowCount?: number;
  label?: string;
}): ReactNode {
  const styles = useStyles();
  const pulseStyle = usePulseStyle();
  return (
    <View accessible role="progressbar" aria-label={label}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Animated.View key={index} style={[styles.row, pulseStyle]}>
            <View style={[styles.block, styles.tile]} />
            <Stack gap="sm" flex={1}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </Stack>
          </Animated.View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.row,
    paddingHorizontal: 14,
  },
  block: { width: '100%', borderRadius: radii.checkbox, backgroundColor: colors.track },
  tile: { width: sizes.tile, height: sizes.tile },
  title: { width: '60%', height: 14 },
  subtitle: { width: '35%', height: 10 },
}));
