import { Card, Inline, ProgressBar, Stack, Text } from '@daykeep/ui';
import type { ReactNode } from 'react';

export function ProgressCard({ label, percent }: { label: string; percent: number }): ReactNode {
  return (
    <Card>
      <Stack gap="md">
        <Inline>
          <Stack flex={1}>
            <Text weight="semibold">{label}</Text>
          </Stack>
          <Text color="textMuted" isTabular>{`${percent}%`}</Text>
        </Inline>
        <ProgressBar label={label} progress={percent / 100} />
      </Stack>
    </Card>
  );
}
