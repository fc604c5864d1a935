import { createStyles, Text, typography } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { Platform, Text as NativeText, ScrollView } from 'react-native';

const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

export function InlineCode({ code }: { code: string }): ReactNode {
  return <NativeText style={useStyles().inline}>{code}</NativeText>;
}

export function CodeBlock({ code }: { code: string }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView horizontal style={styles.block} contentContainerStyle={styles.blockContent}>
      <Text variant="small" selectable style={styles.blockText}>
        {code.trimEnd()}
      </Text>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  inline: {
    fontFamily: MONOSPACE_FONT,
    fontSize: typography.small.fontSize,
    color: colors.text,
    backgroundColor: colors.fill,
  },
  block: { flexGrow: 0, borderRadius: radii.control, backgroundColor: colors.fill },
  blockContent: { padding: spacing.md },
  blockText: { fontFamily: MONOSPACE_FONT },
}));
