import { useFormatter } from '@daykeep/state/app';
import { Text, type ColorName } from '@daykeep/ui';
import type { ReactNode } from 'react';

const MAX_DISPLAY_LENGTH = 12;

/** The large figure of a card. A long amount gets smaller type, so that it stays on one line. */
export function HeadlineAmount({
  amountCents,
  color,
}: {
  amountCents: number;
  color?: ColorName;
}): ReactNode {
  const text = useFormatter().formatMoney(amountCents);
  return (
    <Text
      variant={text.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
      color={color}
      maxFontSizeMultiplier={1.2}
      isTabular
    >
      {text}
    </Text>
  );
}
