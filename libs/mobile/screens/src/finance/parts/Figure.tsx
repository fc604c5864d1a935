import { Stack, Text, type ColorName } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { MoneyText } from './MoneyText';

interface FigureProps {
  label: string;
  amountCents: number;
  color?: ColorName;
  showsPlusSign?: boolean;
}

/** A small labelled amount. */
export function Figure({ label, ...amountProps }: FigureProps): ReactNode {
  return (
    <Stack gap="none" role="group" aria-label={label}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <MoneyText variant="small" {...amountProps} />
    </Stack>
  );
}
