import { Card, Stack, Text } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { HeadlineAmount } from './HeadlineAmount';

interface BalanceCardProps {
  label: string;
  balanceCents: number;
  children?: ReactNode;
}

export function BalanceCard({ label, balanceCents, children }: BalanceCardProps): ReactNode {
  return (
    <Card aria-label={label}>
      <Stack>
        <Stack gap="none">
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <HeadlineAmount amountCents={balanceCents} color={balanceCents < 0 ? 'danger' : 'text'} />
        </Stack>
        {children}
      </Stack>
    </Card>
  );
}
