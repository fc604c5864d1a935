import { createContext, useContext, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../theme/metrics';
import { UserActivityContext } from './userActivity';

type AccessibilityActionProps = Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'>;

/** Screen readers offer actions only on the focused element, so a row passes them down. */
export const AccessibilityActionsContext = createContext<AccessibilityActionProps>({});

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming while pressed. */
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, a full touch target and a pressed state. */
export function Touchable({
  isDisabled,
  style,
  pressedStyle = styles.pressed,
  onPress,
  ...pressableProps
}: TouchableProps): ReactNode {
  const actionProps = useContext(AccessibilityActionsContext);
  const reportActivity = useContext(UserActivityContext);
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      {...actionProps}
      {...pressableProps}
      onPress={(event) => {
        // A screen reader presses a control without a touch event.
        reportActivity();
        onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        isDisabled && styles.disabled,
        style,
        pressed && pressedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
