import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import type { ColorName } from '../theme/colors';
import { useBackgroundStyles } from '../theme/colorStyles';
import { createStyles, mapToStyles } from '../theme/createStyles';
import { getSquareStyle } from '../theme/getSquareStyle';
import { durationsMs, radii, sizes } from '../theme/metrics';

interface CheckboxProps {
  /** Accessible name. */
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  color = 'primary',
  size = sizes.checkbox,
  isDisabled,
}: CheckboxProps): ReactNode {
  const borderStyles = useBorderStyles();
  const backgroundStyles = useBackgroundStyles();
  const isMotionReduced = useReducedMotion();
  const [wasCheckedAtMount] = useState(isChecked);
  // Most boxes in a list are never checked, so the mark mounts at the first check.
  const [hasMark, setHasMark] = useState(isChecked);
  if (isChecked && !hasMark) setHasMark(true);

  const shapeStyle = getSquareStyle(size, (radii.checkbox * size) / sizes.checkbox);
  const markDurationMs = isMotionReduced ? durationsMs.fade : durationsMs.check;
  const hiddenMarkStyle = { opacity: 0, transform: [{ scale: isMotionReduced ? 1 : 0.6 }] };
  const mark = hasMark && (
    <Animated.View
      style={[
        styles.centered,
        shapeStyle,
        backgroundStyles[color],
        isChecked ? styles.visibleMark : hiddenMarkStyle,
        { transitionProperty: ['opacity', 'transform'], transitionDuration: markDurationMs },
        !wasCheckedAtMount && {
          animationName: { from: hiddenMarkStyle },
          animationDuration: markDurationMs,
        },
      ]}
    >
      <Icon icon={Check} color="onPrimary" size={Math.min(size * 0.66, 24)} strokeWidth={3} />
    </Animated.View>
  );

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.centered}
    >
      {({ pressed }) => (
        <Animated.View
          style={[
            styles.centered,
            styles.outline,
            shapeStyle,
            borderStyles[isChecked ? color : 'controlBorder'],
            pressed && !isMotionReduced && styles.pressed,
            pressTransition,
          ]}
        >
          {mark}
        </Animated.View>
      )}
    </Touchable>
  );
}

// Unlike an animated style, a transition runs no worklet for a box that is never touched.
const pressTransition = {
  transitionProperty: 'transform',
  transitionDuration: durationsMs.press,
} as const;

const useBorderStyles = createStyles(({ colors }) =>
  mapToStyles(colors, (borderColor) => ({ borderColor })),
);

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  outline: { borderWidth: 2 },
  pressed: { transform: [{ scale: 0.88 }] },
  visibleMark: { opacity: 1, transform: [{ scale: 1 }] },
});
