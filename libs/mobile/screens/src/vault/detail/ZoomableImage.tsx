import { spacing } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;

/** Limits an offset so that the scaled image still covers a frame of `frameLength`. */
function clampOffset(offset: number, frameLength: number, scale: number): number {
  'worklet';
  const maxOffset = (frameLength * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Zooms with a pinch or a double tap, and pans with a drag. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactNode {
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const gesture = useSimultaneousGestures(
    usePinchGesture({
      onUpdate: ({ scaleChange }) => {
        'worklet';
        scale.value = clamp(scale.value * scaleChange, 1, MAX_SCALE);
      },
    }),
    usePanGesture({
      onUpdate: ({ changeX, changeY }) => {
        'worklet';
        offsetX.value = clampOffset(offsetX.value + changeX, frame.value.width, scale.value);
        offsetY.value = clampOffset(offsetY.value + changeY, frame.value.height, scale.value);
      },
    }),
    useTapGesture({
      numberOfTaps: 2,
      onActivate: () => {
        'worklet';
        scale.value = withTiming(scale.value > 1 ? 1 : DOUBLE_TAP_SCALE);
      },
    }),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.value, frame.value.width, scale.value) },
      { translateY: clampOffset(offsetY.value, frame.value.height, scale.value) },
      { scale: scale.value },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) => {
          frame.value = { width: layout.width, height: layout.height };
        }}
      >
        {/* By default Android decodes a local file at the view's size, which blurs a zoom. */}
        <Animated.Image
          source={{ uri }}
          resizeMode="contain"
          resizeMethod="scale"
          style={[styles.image, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', marginHorizontal: -spacing.gutter },
  image: { width: '100%', height: '100%' },
});
