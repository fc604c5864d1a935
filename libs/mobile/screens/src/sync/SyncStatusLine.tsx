import { Button, Icon, Inline, spacing, Stack, Text } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from './useSyncStatus';

export function SyncStatusLine(): ReactNode {
  const { icon, color, text, problem } = useSyncStatus();
  return (
    <Stack gap="none" align="center">
      <Inline justify="center" style={styles.line}>
        <Icon icon={icon} color={color} size={16} />
        <Text variant="caption" color="textMuted" style={styles.text}>
          {text}
        </Text>
      </Inline>
      {problem && <Button {...problem.action} variant="text" size="small" />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { gap: 6, maxWidth: '100%', paddingHorizontal: spacing.xs },
  text: { flexShrink: 1 },
});
