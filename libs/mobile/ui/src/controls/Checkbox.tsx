import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import type { ColorName } from '../theme/colors';
import { durationsMs, radii, sizes } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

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
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const pressScale = useSharedValue(1);
  // Most boxes in a list are never checked, so the mark's SVG mounts at the first check.
  const [hasMark, setHasMark] = useState(isChecked);
  if (isChecked && !hasMark) setHasMark(true);
  const shape = { borderRadius: (radii.checkbox * size) / sizes.checkbox };

  const boxStyle = useAnimatedStyle(() => ({ transform: [{ scale: pressScale.get() }] }));
  const markStyle = useAnimatedStyle(() => {
    const timing = {
      duration: isMotionReduced ? durationsMs.fade : durationsMs.check,
      reduceMotion: ReduceMotion.Never,
    };
    return {
      opacity: withTiming(isChecked ? 1 : 0, timing),
      transform: [{ scale: withTiming(isChecked || isMotionReduced ? 1 : 0.6, timing) }],
    };
  });

  function animatePress(scale: number): void {
    pressScale.set(withTiming(scale, { duration: durationsMs.press }));
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      onPressIn={() => animatePress(isMotionReduced ? 1 : 0.88)}
      onPressOut={() => animatePress(1)}
      style={styles.centered}
    >
      <Animated.View style={[{ width: size, height: size }, boxStyle]}>
        <View
          style={[
            styles.outline,
            shape,
            { borderColor: colors[isChecked ? color : 'controlBorder'] },
          ]}
        />
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.centered,
            shape,
            { backgroundColor: colors[color] },
            markStyle,
          ]}
        >
          {hasMark && (
            <Icon icon={Check} color="onPrimary" size={Math.min(size * 0.66, 24)} strokeWidth={3} />
          )}
        </Animated.View>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  outline: { flex: 1, borderWidth: 2 },
});
