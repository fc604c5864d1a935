import { useEffect, useRef, useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { durationsMs } from '../theme/metrics';

interface DeferredCheck {
  isChecked: boolean;
  setChecked: (isChecked: boolean) => void;
  /** Fades the row out. Apply it to a Reanimated `Animated.View`. */
  rowStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
}

/**
 * Shows a row as checked and fades it out before `onCommit(true)` removes it from its list.
 * Unchecking in that interval cancels; unmounting commits. In a recycled list, key the calling
 * component by its record id.
 */
export function useDeferredCheck(
  isCommitted: boolean,
  onCommit: (isChecked: boolean) => void,
): DeferredCheck {
  const [isPending, setPending] = useState(false);
  const pendingCommit = useRef<(() => void) | null>(null);
  const fadeMs = useReducedMotion() ? durationsMs.fade : durationsMs.leave;
  const holdMs = durationsMs.check + durationsMs.hold;

  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setPending(false), holdMs + fadeMs);
    return () => {
      clearTimeout(timer);
      pendingCommit.current?.();
      pendingCommit.current = null;
    };
  }, [isPending, holdMs, fadeMs]);

  const rowStyle = useAnimatedStyle<ViewStyle>(() => {
    const timing = { duration: fadeMs, reduceMotion: ReduceMotion.Never };
    return {
      opacity: isPending
        ? withDelay(holdMs, withTiming(0, timing), ReduceMotion.Never)
        : withTiming(1, timing),
    };
  });

  function setChecked(isChecked: boolean): void {
    pendingCommit.current = isChecked ? () => onCommit(true) : null;
    setPending(isChecked);
    if (!isChecked && isCommitted) onCommit(false);
  }

  return { isChecked: isCommitted || isPending, setChecked, rowStyle };
}
