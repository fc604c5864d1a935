import { toPlainText } from '@daykeep/domain/notes';
import { Checkbox, maxFontScale, sizes, spacing, Text, typography } from '@daykeep/ui';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MarkdownContext } from './MarkdownContext';

export function ListItem({ marker, children }: { marker: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.item}>
      <Text color="textMuted" align="center" isTabular style={styles.marker}>
        {marker}
      </Text>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

interface ChecklistItemProps {
  isChecked: boolean;
  lineIndex: number;
  /** The item's Markdown, which names the checkbox for screen readers. */
  source: string;
  children: ReactNode;
}

export function ChecklistItem(props: ChecklistItemProps): ReactNode {
  const { onChecklistChange } = useContext(MarkdownContext);
  // The box stays centred on the first line when the text is enlarged.
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScale);
  const paddingTop = (Math.max(0, fontScale - 1) * typography.body.lineHeight) / 2;
  return (
    <View style={styles.checklistItem}>
      <View style={{ paddingTop }}>
        <Checkbox
          label={toPlainText(props.source) || 'Empty item'}
          isChecked={props.isChecked}
          isDisabled={!onChecklistChange}
          onChange={(isChecked) => onChecklistChange?.(props.lineIndex, isChecked)}
        />
      </View>
      <View style={[styles.content, styles.checklistContent]}>{props.children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.sm },
  marker: { minWidth: sizes.checkbox },
  content: { flex: 1, gap: spacing.xs },
  // The margins cancel the touch target's padding and the list's gap.
  checklistItem: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginLeft: (sizes.checkbox - sizes.touchTarget) / 2,
    marginVertical: -spacing.xs / 2,
  },
  checklistContent: { paddingVertical: (sizes.touchTarget - typography.body.lineHeight) / 2 },
});
