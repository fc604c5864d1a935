import { useContext, useState, type ReactNode } from 'react';
import { Platform, View, type ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SnackbarOutlet } from '../overlays/SnackbarOutlet';
import { createStyles } from '../theme/createStyles';
import { HeaderBar } from './HeaderBar';
import { LargeTitle } from './LargeTitle';
import { BottomInsetConsumedContext, ScreenContext } from './ScreenContext';
import { getHeaderVariant, isTitleBesideActions, type ScreenHeader } from './ScreenHeader';
import { useIsScreenFocused } from './useIsScreenFocused';

interface ScreenProps {
  header?: ScreenHeader;
  /** Docked below the body, above the keyboard and the tab bar. */
  footer?: ReactNode;
  /** One body component, plus any sheets. */
  children: ReactNode;
}

/** The root of every screen. It owns the safe-area insets and keyboard avoidance. */
export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(BottomInsetConsumedContext) ? 0 : insets.bottom;
  const [isCollapsed, setCollapsed] = useState(false);
  const [actionsWidth, setActionsWidth] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  const isBesideActions = header !== undefined && isTitleBesideActions(header);
  const collapseOffset = isBesideActions ? 16 : 36;
  const largeTitle =
    header?.title && getHeaderVariant(header) === 'large' ? (
      <LargeTitle
        title={header.title}
        eyebrow={header.eyebrow}
        trailingInset={isBesideActions ? actionsWidth : 0}
      />
    ) : null;
  const scrollProps: ScrollViewProps = {
    onScroll: ({ nativeEvent }) => setCollapsed(nativeEvent.contentOffset.y > collapseOffset),
    scrollEventThrottle: 16,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: Platform.select({ ios: 'interactive', android: 'on-drag' } as const),
  };

  return (
    // The negative offset lets the keyboard cover the bottom inset instead of stacking on it.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingBottom: bottomInset,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {header && (
          <HeaderBar
            header={header}
            isCollapsed={isCollapsed}
            actionsWidth={actionsWidth}
            onActionsLayout={setActionsWidth}
          />
        )}
        <View style={styles.fill}>
          <ScreenContext
            value={{
              largeTitle,
              scrollProps,
              footerHeight: footer ? footerHeight : 0,
              isScrolled: isCollapsed,
            }}
          >
            {children}
          </ScreenContext>
          <FocusedSnackbarOutlet />
        </View>
        {footer ? (
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A component of its own, so that a change of focus does not render the whole screen again. */
function FocusedSnackbarOutlet(): ReactNode {
  return useIsScreenFocused() && <SnackbarOutlet />;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
}));
