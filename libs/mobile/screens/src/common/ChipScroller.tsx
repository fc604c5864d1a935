import { spacing } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** One row of controls that scrolls to the screen's edges, and leaves the keyboard open. */
export function ChipScroller({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
