import { useFormatter, useNow } from '@daykeep/state/app';
import { Text } from '@daykeep/ui';
import type { ReactNode } from 'react';

export function EditedTime({ updatedAt }: { updatedAt: string }): ReactNode {
  const timeAgo = useFormatter().formatTimeAgo(Date.parse(updatedAt), useNow());
  return (
    <Text variant="caption" color="textMuted">
      Edited {timeAgo}
    </Text>
  );
}
