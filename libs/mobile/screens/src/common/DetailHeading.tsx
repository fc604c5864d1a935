import { Inline, spacing, Stack, Text } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface DetailHeadingProps {
  icon: ReactNode;
  title: string;
  subtitle: string | null;
}

/** The heading of a screen whose header has the `detail` variant. */
export function DetailHeading({ icon, title, subtitle }: DetailHeadingProps): ReactNode {
  return (
    <Inline gap="md" style={styles.heading}>
      {icon}
      <Stack gap="none" flex={1}>
        <Text
          role="heading"
          variant={title.length > 40 ? 'title' : 'titleLarge'}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: spacing.xs } });
