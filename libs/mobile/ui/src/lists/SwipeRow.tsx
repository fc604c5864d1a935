import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { Action } from '../primitives/Action';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { AccessibilityActionsContext, Touchable } from '../primitives/Touchable';
import type { ColorName } from '../theme/colors';
import { useBackgroundStyles } from '../theme/colorStyles';
import { sizes } from '../theme/metrics';
import { useSwipeGesture } from './useSwipeGesture';

export interface SwipeAction extends Action {
  icon: IconComponent;
  color: ColorName;
}

interface SwipeRowProps {
  /** Identifies the item shown, so that a recycled row does not inherit an open swipe. */
  itemKey: string;
  /** Runs as soon as the row is swiped to the right. */
  leadingAction?: SwipeAction;
  /** Revealed as buttons by a swipe to the left. */
  trailingActions?: readonly SwipeAction[];
  children: ReactNode;
}

export function SwipeRow({
  itemKey,
  leadingAction,
  trailingActions = [],
  children,
}: SwipeRowProps): ReactNode {
  const backgroundStyles = useBackgroundStyles();
  const { gesture, contentStyle, isRevealed, close } = useSwipeGesture({
    itemKey,
    trailingWidth: trailingActions.length * sizes.swipeAction,
    onLeadingSwipe: leadingAction?.onPress,
  });

  const allActions = leadingAction ? [leadingAction, ...trailingActions] : trailingActions;

  const accessibilityProps = {
    accessibilityActions: allActions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      allActions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };

  function renderAction({ label, icon, color, onPress }: SwipeAction): ReactNode {
    return (
      <Touchable
        key={label}
        onPress={() => {
          close();
          onPress();
        }}
        style={[styles.action, backgroundStyles[color]]}
      >
        <Icon icon={icon} color="onPrimary" size={20} />
        <Text variant="micro" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.row}>
        {/* Buttons mount only during a swipe, so a closed row exposes no hidden controls. */}
        {isRevealed && (
          <View style={styles.actions}>
            {leadingAction && renderAction(leadingAction)}
            <View style={styles.spacer} />
            {trailingActions.map(renderAction)}
          </View>
        )}
        <Animated.View style={[backgroundStyles.surface, contentStyle]}>
          <AccessibilityActionsContext value={accessibilityProps}>
            {children}
          </AccessibilityActionsContext>
          {/* A tap on an open row closes it and does not reach its controls. */}
          {isRevealed && (
            <Pressable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { overflow: 'hidden' },
  actions: { position: 'absolute', inset: 0, flexDirection: 'row' },
  spacer: { flex: 1 },
  action: { width: sizes.swipeAction, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
