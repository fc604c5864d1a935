import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';
import { createStyles } from '../theme/createStyles';
import { durationsMs, spacing } from '../theme/metrics';

const dismissDistance = 96;
const dismissVelocity = 800;

interface SheetPanelProps {
  title: string;
  isFullHeight: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function SheetPanel({ title, isFullHeight, onClose, children }: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      const isDismissed = translationY > dismissDistance || velocityY > dismissVelocity;
      if (isDismissed) scheduleOnRN(onClose);
      // The owner may refuse to close, so the panel returns after the exit would have ended.
      dragOffset.set(withDelay(isDismissed ? durationsMs.leave * 2 : 0, withTiming(0)));
    },
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
    >
      <Animated.View
        style={[
          styles.panel,
          isFullHeight && styles.fullHeight,
          { paddingBottom: insets.bottom },
          dragStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
                {title}
              </Text>
              <IconButton icon={X} label="Close" color="textMuted" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
    opacity: 0.4,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
}));
