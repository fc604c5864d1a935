import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';

const thumbSize = 28;
const accessibilityActions = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps {
  /** Accessible name. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  color?: ColorName;
}

export function Slider({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  color = 'accent',
}: SliderProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(1);
  const thumbOffset = ((value - min) / (max - min)) * trackWidth;

  function changeValue(requestedValue: number): void {
    const steppedValue = min + Math.round((requestedValue - min) / step) * step;
    const nextValue = Math.min(max, Math.max(min, steppedValue));
    if (nextValue !== value) onChange(nextValue);
  }

  const moveThumb = ({ x }: { x: number }): void => {
    'worklet';
    scheduleOnRN(changeValue, min + ((x - thumbSize / 2) / trackWidth) * (max - min));
  };
  const gesture = useCompetingGestures(
    usePanGesture({ activeOffsetX: [-4, 4], onUpdate: moveThumb }),
    useTapGesture({ onActivate: moveThumb }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={String(value)}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={({ nativeEvent }) =>
          changeValue(value + (nativeEvent.actionName === 'increment' ? step : -step))
        }
        onLayout={({ nativeEvent }) =>
          setTrackWidth(Math.max(1, nativeEvent.layout.width - thumbSize))
        }
        style={styles.slider}
      >
        <View style={styles.track}>
          <View
            style={[
              styles.track,
              { width: thumbOffset + thumbSize / 2, backgroundColor: colors[color] },
            ]}
          />
        </View>
        <View style={[styles.thumb, { left: thumbOffset, borderColor: colors[color] }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  slider: { height: sizes.touchTarget, justifyContent: 'center' },
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.track },
  thumb: {
    position: 'absolute',
    width: thumbSize,
    height: thumbSize,
    borderRadius: radii.pill,
    borderWidth: 3,
    backgroundColor: colors.surface,
  },
}));
