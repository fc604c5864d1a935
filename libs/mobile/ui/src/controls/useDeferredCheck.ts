import { useEffect, useRef, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { useReducedMotion, type CSSStyle } from 'react-native-reanimated';
import { durationsMs } from '../theme/metrics';

interface DeferredCheck {
  isChecked: boolean;
  setChecked: (isChecked: boolean) => void;
  /** Fades the row out. Apply it to a Reanimated `Animated.View`. */
  rowStyle: CSSStyle<ViewStyle>;
}

/**
 * Shows a row as checked and fades it out before `onCommit(true)` removes it from its list.
 * Unchecking in that interval cancels. Unmounting commits, and so does a change of `itemKey`,
 * which identifies the item that a recycled row shows.
 */
export function useDeferredCheck(
  itemKey: string,
  isCommitted: boolean,
  onCommit: (isChecked: boolean) => void,
): DeferredCheck {
  const [pendingKey, setPendingKey] = useState<string | null>(null);
  const isPending = pendingKey === itemKey;
  if (pendingKey !== null && !isPending) setPendingKey(null);
  const pendingCommit = useRef<(() => void) | null>(null);
  const fadeMs = useReducedMotion() ? durationsMs.fade : durationsMs.leave;
  const holdMs = durationsMs.check + durationsMs.hold;

  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setPendingKey(null), holdMs + fadeMs);
    return () => {
      clearTimeout(timer);
      pendingCommit.current?.();
      pendingCommit.current = null;
    };
  }, [isPending, holdMs, fadeMs]);

  const rowStyle: CSSStyle<ViewStyle> = {
    opacity: isPending ? 0 : 1,
    transitionProperty: 'opacity',
    transitionDuration: fadeMs,
    transitionDelay: isPending ? holdMs : 0,
  };

  function setChecked(isChecked: boolean): void {
    pendingCommit.current = isChecked ? () => onCommit(true) : null;
    setPendingKey(isChecked ? itemKey : null);
    if (!isChecked && isCommitted) onCommit(false);
  }

  return { isChecked: isCommitted || isPending, setChecked, rowStyle };
}
