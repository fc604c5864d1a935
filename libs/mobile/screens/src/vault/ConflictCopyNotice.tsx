import { Banner, Button, Inline, Stack } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface ConflictCopyNoticeProps {
  onKeep: () => void;
  onRemove: () => void;
}

export function ConflictCopyNotice({ onKeep, onRemove }: ConflictCopyNoticeProps): ReactNode {
  return (
    <Stack gap="sm">
      <Banner
        tone="warning"
        title="Conflict copy"
        message="This was edited on two phones at once, so both versions are in your list."
      />
      <Inline gap="sm" isWrapping>
        <Button
          label="Keep this copy"
          variant="outline"
          size="small"
          style={styles.button}
          onPress={onKeep}
        />
        <Button
          label="Remove this copy"
          variant="outline"
          size="small"
          color="danger"
          style={styles.button}
          onPress={onRemove}
        />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
