import { Banner, ProgressBar, Stack, Text } from '@daykeep/ui';
import type { ReactNode } from 'react';
import type { CopyStatus } from './usePlaintextCopies';

interface CopyStatusViewProps {
  status: CopyStatus;
  onRetry?: () => void;
}

/** Shows a download's progress or an error, and nothing otherwise. */
export function CopyStatusView({ status, onRetry }: CopyStatusViewProps): ReactNode {
  if (status.stage === 'failed') {
    const action = onRetry && { label: 'Try again', onPress: onRetry };
    return <Banner tone="error" message={status.message} action={action} />;
  }
  if (status.stage !== 'downloading') return null;
  return (
    <Stack gap="xs">
      <Text variant="caption" color="textMuted" isTabular>
        {`Downloading ${Math.floor(status.progress * 100)}%`}
      </Text>
      <ProgressBar label="Download" progress={status.progress} color="secure" />
    </Stack>
  );
}
