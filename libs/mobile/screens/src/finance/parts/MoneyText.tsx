import { useFormatter } from '@daykeep/state/app';
import { Text, type TextProps } from '@daykeep/ui';
import type { ReactNode } from 'react';

interface MoneyTextProps extends TextProps {
  amountCents: number;
  showsPlusSign?: boolean;
}

export function MoneyText({ amountCents, showsPlusSign, ...textProps }: MoneyTextProps): ReactNode {
  const { formatMoney } = useFormatter();
  return (
    <Text isTabular weight="semibold" maxFontSizeMultiplier={1.4} {...textProps}>
      {formatMoney(amountCents, { showsPlusSign })}
    </Text>
  );
}
