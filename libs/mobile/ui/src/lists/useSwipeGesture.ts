import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  usePanGesture,
  type PanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationsMs, sizes } from '../theme/metrics';

const ACTIVATION_DISTANCE = 10;
const LEADING_THRESHOLD = sizes.swipeAction * 0.75;
/** A release is judged by where its velocity would carry the row in this time. */
const PROJECTION_SECONDS = 0.05;
const TIMING = { duration: durationsMs.leave, easing: Easing.out(Easing.cubic) };

interface SwipeOptions {
  /** A change closes the row without an animation. */
  itemKey: string;
  trailingWidth: number;
  /** Without it, the row does not move to the right. */
  onLeadingSwipe?: () => void;
}

interface Swipe {
  gesture: PanGesture;
  contentStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** True from the start of a drag until the row has closed again. */
  isRevealed: boolean;
  close: () => void;
}

/**
 * One gesture and one animated style per row. The library's `Swipeable` has two gestures, three
 * animated styles and six animated views, which is too costly to mount for every row of a list.
 */
export function useSwipeGesture({ itemKey, trailingWidth, onLeadingSwipe }: SwipeOptions): Swipe {
  const offset = useSharedValue(0);
  // Null makes the rest of a drag do nothing, so that it cannot act on a recycled row's new item.
  const startOffset = useSharedValue<number | null>(null);
  const contentStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  const [isRevealed, setRevealed] = useState(false);
  const [previousItemKey, setPreviousItemKey] = useState(itemKey);
  if (itemKey !== previousItemKey) {
    setPreviousItemKey(itemKey);
    setRevealed(false);
  }
  useLayoutEffect(() => {
    if (!isRevealed) return;
    return () => {
      startOffset.set(null);
      offset.set(0);
    };
  }, [isRevealed, offset, startOffset]);

  // A new configuration is sent to the UI thread, so it must not depend on the callback's identity.
  const leadingCallback = useRef(onLeadingSwipe);
  useLayoutEffect(() => {
    leadingCallback.current = onLeadingSwipe;
  });
  const runLeadingCallback = useCallback(() => leadingCallback.current?.(), []);
  const leadingWidth = onLeadingSwipe ? sizes.swipeAction : 0;

  const animateTo = useCallback(
    (targetOffset: number) => {
      'worklet';
      offset.set(
        withTiming(targetOffset, TIMING, (isFinished) => {
          if (isFinished && targetOffset === 0) scheduleOnRN(setRevealed, false);
        }),
      );
    },
    [offset],
  );

  const config = useMemo((): PanGestureConfig => {
    function getOffset(translation: number): number {
      'worklet';
      const start = startOffset.get();
      if (start === null) return 0;
      // A drag that closes the trailing actions stops at rest, so it cannot run the leading one.
      const maxOffset = start < 0 ? 0 : leadingWidth;
      return clamp(start + translation, -trailingWidth, maxOffset);
    }
    return {
      testID: 'row-swipe',
      activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
      onActivate: () => {
        'worklet';
        startOffset.set(offset.get());
        scheduleOnRN(setRevealed, true);
      },
      onUpdate: ({ translationX }) => {
        'worklet';
        offset.set(getOffset(translationX));
      },
      onDeactivate: ({ translationX, velocityX, canceled }) => {
        'worklet';
        const endOffset = canceled ? 0 : getOffset(translationX + velocityX * PROJECTION_SECONDS);
        if (endOffset > LEADING_THRESHOLD) scheduleOnRN(runLeadingCallback);
        animateTo(endOffset < -trailingWidth / 2 ? -trailingWidth : 0);
      },
    };
  }, [leadingWidth, trailingWidth, offset, startOffset, animateTo, runLeadingCallback]);

  return { gesture: usePanGesture(config), contentStyle, isRevealed, close: () => animateTo(0) };
}
