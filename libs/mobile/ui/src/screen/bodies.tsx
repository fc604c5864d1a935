import type { ReactElement, ReactNode, Ref } from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type RefreshControlProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { useScreenLayout } from './ScreenContext';

interface BodyProps {
  /** Merged into the content container, which has the gutter and a gap between children. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export interface RefreshProps {
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

export function useRefreshControl({
  onRefresh,
  isRefreshing = false,
}: RefreshProps): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={onRefresh}
        tintColor={colors.textMuted}
        colors={[colors.accent]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}

export function ScrollBody({
  style,
  children,
  ref,
  ...refreshProps
}: BodyProps & RefreshProps & { ref?: Ref<ScrollView> }): ReactNode {
  const { largeTitle, scrollProps } = useScreenLayout();
  const refreshControl = useRefreshControl(refreshProps);
  return (
    <ScrollView
      ref={ref}
      {...scrollProps}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, !largeTitle && styles.untitled, style]}
    >
      {largeTitle}
      {children}
    </ScrollView>
  );
}

/** Scrolls the focused field, with room for its error, above the keyboard and the footer. */
export function FormBody({ style, children }: BodyProps): ReactNode {
  const { largeTitle, scrollProps, footerHeight } = useScreenLayout();
  return (
    <KeyboardAwareScrollView
      {...scrollProps}
      keyboardDismissMode="interactive"
      bottomOffset={footerHeight + 48}
      contentContainerStyle={[styles.content, styles.form, !largeTitle && styles.untitled, style]}
    >
      {largeTitle}
      {children}
    </KeyboardAwareScrollView>
  );
}

/** For content that manages its own scrolling, such as a chat. */
export function StaticBody({ style, children }: BodyProps): ReactNode {
  const { largeTitle } = useScreenLayout();
  return (
    <View style={[styles.static, style]}>
      {largeTitle}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  untitled: { paddingTop: spacing.sm },
  form: { gap: spacing.lg },
  static: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
});
