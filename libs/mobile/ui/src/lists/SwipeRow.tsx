import { useCallback, useRef, useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Action } from '../primitives/Action';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { AccessibilityActionsContext, Touchable } from '../primitives/Touchable';
import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';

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
  const styles = useStyles();
  const { colors, sizes } = useTheme();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isRevealed, setRevealed] = useState(false);
  // Stable handlers keep the gestures from being configured again on each render.
  const revealActions = useCallback(() => setRevealed(true), []);
  const hideActions = useCallback(() => setRevealed(false), []);

  // Mounting the gestures is most of a row's cost, so only an open row remounts for another item.
  const [previousItemKey, setPreviousItemKey] = useState(itemKey);
  const [remountCount, setRemountCount] = useState(0);
  if (itemKey !== previousItemKey) {
    setPreviousItemKey(itemKey);
    if (isRevealed) setRemountCount(remountCount + 1);
    setRevealed(false);
  }

  const allActions = leadingAction ? [leadingAction, ...trailingActions] : trailingActions;

  const accessibilityProps = {
    accessibilityActions: allActions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) =>
      allActions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };

  function runAction(action: SwipeAction): void {
    swipeable.current?.close();
    action.onPress();
  }

  // Buttons mount only during a swipe, so a closed row exposes no hidden controls.
  function renderActions(actions: readonly SwipeAction[]): ReactNode {
    return (
      <View style={[styles.actions, { width: actions.length * sizes.swipeAction }]}>
        {isRevealed &&
          actions.map((action) => (
            <Touchable
              key={action.label}
              onPress={() => runAction(action)}
              style={[styles.action, { backgroundColor: colors[action.color] }]}
            >
              <Icon icon={action.icon} color="onPrimary" size={20} />
              <Text variant="micro" color="onPrimary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {action.label}
              </Text>
            </Touchable>
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      key={remountCount}
      ref={swipeable}
      overshootLeft={false}
      overshootRight={false}
      leftThreshold={sizes.swipeAction * 0.75}
      renderLeftActions={leadingAction && (() => renderActions([leadingAction]))}
      renderRightActions={
        trailingActions.length > 0 ? () => renderActions(trailingActions) : undefined
      }
      onSwipeableOpenStartDrag={revealActions}
      onSwipeableClose={hideActions}
      onSwipeableWillOpen={
        leadingAction &&
        ((direction) => {
          if (direction === SwipeDirection.RIGHT) runAction(leadingAction);
        })
      }
      childrenContainerStyle={styles.content}
    >
      <AccessibilityActionsContext value={accessibilityProps}>
        {children}
      </AccessibilityActionsContext>
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  content: { backgroundColor: colors.surface },
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
