import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { UserActivityView } from '../primitives/userActivity';
import { darkColors } from '../theme/colors';
import { durationsMs } from '../theme/metrics';
import { useIsContentCovered } from './ContentCoveredContext';

// iOS dismisses the native modal asynchronously after `onModalHide` and refuses to present
// another one (a dialog, a picker, the share sheet) until it has.
const nativeDismissalMs = 80;

interface ModalLayerProps {
  label: string;
  isVisible: boolean;
  /** Has the effect of covered content, for a modal whose screen is behind another. */
  isSuspended?: boolean;
  transition: 'slide' | 'fade';
  onClose: () => void;
  onHidden?: () => void;
  children: ReactNode;
}

/** The native modal behind sheets and dialogs. It unmounts at once while content is covered. */
export function ModalLayer({
  label,
  isVisible,
  isSuspended = false,
  transition,
  onClose,
  onHidden,
  children,
}: ModalLayerProps): ReactNode {
  const isCovered = useIsContentCovered() || isSuspended;
  const isSliding = !useReducedMotion() && transition === 'slide';
  const { width, height } = useWindowDimensions();
  const [phase, setPhase] = useState<'hidden' | 'presented' | 'dismissing'>('hidden');
  if (isVisible && phase !== 'presented') setPhase('presented');
  if (!isVisible && isCovered && phase === 'presented') setPhase('dismissing');

  const finishDismissal = useEffectEvent(() => {
    setPhase('hidden');
    onHidden?.();
  });
  useEffect(() => {
    if (phase !== 'dismissing') return;
    const timer = setTimeout(() => finishDismissal(), nativeDismissalMs);
    return () => clearTimeout(timer);
  }, [phase]);

  if (isCovered || phase !== 'presented') return null;

  const durationMs = isSliding ? durationsMs.leave : durationsMs.fade;
  return (
    <Modal
      aria-label={label}
      isVisible={isVisible}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={0.6}
      customBackdrop={<View style={styles.backdrop} />}
      deviceWidth={width}
      deviceHeight={height}
      statusBarTranslucent
      useNativeDriver
      onBackButtonPress={onClose}
      onAccessibilityEscape={onClose}
      onModalHide={() => setPhase('dismissing')}
      style={styles.modal}
    >
      {/* On Android a modal is a separate window, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <UserActivityView style={styles.root}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </UserActivityView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  root: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: darkColors.background },
});
