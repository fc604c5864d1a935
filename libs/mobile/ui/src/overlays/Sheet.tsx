import { useEffect, useId, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsScreenFocused } from '../screen/useIsScreenFocused';
import { spacing } from '../theme/metrics';
import { ConfirmOutlet, useDialogControls } from './ConfirmProvider';
import { ModalLayer } from './ModalLayer';
import { SheetPanel } from './SheetPanel';

export interface SheetProps {
  title: string;
  isVisible: boolean;
  /** Requests closing: the Close button, a drag, the backdrop or Android's back button. */
  onClose: () => void;
  /** Called once the sheet has gone, when it is safe to present another modal. */
  onHidden?: () => void;
  /** `list` fills the screen and leaves scrolling and padding to the children. */
  layout?: 'scroll' | 'list';
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * The children unmount while the sheet is hidden, or covered by the lock screen or another screen.
 * Keep drafts in the component that renders the sheet, so that they survive a lock.
 */
export function Sheet({ onHidden, ...sheetProps }: SheetProps): ReactNode {
  const [isPresented, setPresented] = useState(sheetProps.isVisible);
  if (sheetProps.isVisible && !isPresented) setPresented(true);

  function handleHidden(): void {
    setPresented(false);
    onHidden?.();
  }

  // Screens and rows hold many closed sheets, which must not subscribe to anything.
  return isPresented && <PresentedSheet {...sheetProps} onHidden={handleHidden} />;
}

function PresentedSheet({
  title,
  isVisible,
  onClose,
  onHidden,
  layout = 'scroll',
  footer,
  children,
}: SheetProps): ReactNode {
  const hostId = useId();
  const { registerHost } = useDialogControls();
  const isScreenFocused = useIsScreenFocused();

  // iOS presents a second modal only from inside the first, so an open sheet hosts the dialogs.
  // One that is closing delays them until it has gone.
  useEffect(
    () => (isScreenFocused ? registerHost(hostId) : undefined),
    [isScreenFocused, registerHost, hostId],
  );

  return (
    <ModalLayer
      label={title}
      transition="slide"
      isVisible={isVisible}
      isSuspended={!isScreenFocused}
      onClose={onClose}
      onHidden={onHidden}
    >
      <SheetPanel title={title} isFullHeight={layout === 'list'} onClose={onClose}>
        {layout === 'list' ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.scroll}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </SheetPanel>
      {isVisible && <ConfirmOutlet hostId={hostId} />}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
