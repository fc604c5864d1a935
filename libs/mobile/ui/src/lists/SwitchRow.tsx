import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { durationsMs, radii } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { ListRow } from './ListRow';

const thumbTravel = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch: one touch target and one screen-reader element. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={typeof rowProps.subtitle === 'string' ? rowProps.subtitle : undefined}
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator isOn={value} />}
    />
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? thumbTravel : 0, { duration: durationsMs.fade }) }],
  }));
  return (
    <View
      style={[
        styles.track,
        {
          backgroundColor: isOn ? colors.accent : colors.fill,
          borderColor: isOn ? colors.accent : colors.controlBorder,
        },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : colors.controlBorder },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, padding: 3, borderWidth: 1, borderRadius: radii.pill },
  thumb: { width: 22, height: 22, borderRadius: radii.pill },
});
