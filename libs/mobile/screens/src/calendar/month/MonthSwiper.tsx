import { durationsMs } from '@daykeep/ui';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SWIPE_DISTANCE = 56;
const SWIPE_VELOCITY = 500;
const ENTRY_OFFSET = 96;
const FADE_DISTANCE = 240;

interface MonthSwiperProps {
  month: string;
  /** `monthCount` is 1 for the next month and -1 for the previous. */
  onSwipe: (monthCount: number) => void;
  children: ReactNode;
}

/** Lets its children follow a horizontal drag, and slides them in when `month` changes. */
export function MonthSwiper({ month, onSwipe, children }: MonthSwiperProps): ReactNode {
  const offset = useSharedValue(0);
  const previousMonth = useRef(month);
  const style = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));

  useLayoutEffect(() => {
    if (month === previousMonth.current) return;
    const entryOffset = month > previousMonth.current ? ENTRY_OFFSET : -ENTRY_OFFSET;
    previousMonth.current = month;
    offset.set(
      withSequence(
        withTiming(entryOffset, { duration: 0 }),
        withTiming(0, { duration: durationsMs.leave }),
      ),
    );
  }, [month, offset]);

  const gesture = usePanGesture({
    activeOffsetX: [-12, 12],
    failOffsetY: [-12, 12],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(translationX);
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const isSwipe =
        Math.abs(translationX) > SWIPE_DISTANCE || Math.abs(velocityX) > SWIPE_VELOCITY;
      if (isSwipe && !canceled) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      else offset.set(withTiming(0, { duration: durationsMs.fade }));
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}
