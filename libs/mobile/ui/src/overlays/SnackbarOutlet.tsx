import { useContext, useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { Button } from '../controls/Button';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { createStyles } from '../theme/createStyles';
import { durationsMs } from '../theme/metrics';
import { useSnackbar, VisibleSnackbarContext, type SnackbarOptions } from './SnackbarProvider';

export function SnackbarOutlet(): ReactNode {
  const snackbar = useContext(VisibleSnackbarContext);
  return snackbar && <Snackbar {...snackbar} />;
}

function Snackbar({
  message,
  icon,
  onUndo,
  action = onUndo && { label: 'Undo', onPress: onUndo },
}: SnackbarOptions): ReactNode {
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  const offset = useSharedValue(12);
  useEffect(() => offset.set(withTiming(0, { duration: durationsMs.fade })), [offset]);
  const entranceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  function runAction(): void {
    showSnackbar(null);
    action?.onPress();
  }

  return (
    <Animated.View style={[styles.snackbar, entranceStyle]}>
      {icon && <Icon icon={icon} color="onPrimary" size={20} />}
      <Text
        role="status"
        variant="small"
        color="onPrimary"
        numberOfLines={4}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Button
          label={action.label}
          variant="text"
          size="small"
          color="accentOnPrimary"
          onPress={runAction}
        />
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  snackbar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.primary,
    boxShadow: '0 4px 12px rgba(3, 7, 17, 0.2)',
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
