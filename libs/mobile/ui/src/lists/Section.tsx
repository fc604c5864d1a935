import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from '../primitives/Action';
import { Inline, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { ColorName } from '../theme/colors';
import { sizes, spacing } from '../theme/metrics';
import { typography } from '../theme/typography';

interface SectionHeaderProps {
  title: string;
  tone?: ColorName;
  detail?: string;
  action?: Action;
}

export function SectionHeader({
  title,
  tone = 'textMuted',
  detail,
  action,
}: SectionHeaderProps): ReactNode {
  return (
    <Inline style={styles.header}>
      <Text role="heading" variant="label" color={tone} style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="textMuted" isTabular>
          {detail}
        </Text>
      ) : null}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="caption" weight="semibold" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Inline>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm">
      <SectionHeader {...headerProps} />
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingHorizontal: 2, zIndex: 1 },
  title: { flex: 1 },
  // The touch target overflows the header, so headers are equally tall with and without one.
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: (typography.label.lineHeight - sizes.touchTarget) / 2,
  },
});
