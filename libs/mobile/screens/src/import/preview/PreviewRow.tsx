import type { SkippedItem } from '@daykeep/domain/import';
import { useFormatter } from '@daykeep/state/app';
import type { PlannedWrite } from '@daykeep/state/import';
import { Badge, ListRow } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { MoneyText } from '../../finance/parts/MoneyText';

const BADGES_BY_ACTION = {
  add: null,
  update: <Badge label="Update" tone="accent" />,
  remove: <Badge label="Remove" tone="danger" />,
};

export function PreviewRow({ item }: { item: PlannedWrite | SkippedItem }): ReactNode {
  const { formatDate } = useFormatter();
  if ('reason' in item) return <ListRow title={item.title} subtitle={item.reason} />;
  const { title, date, detail, signedCents, action } = item;
  const amount = signedCents ? (
    <MoneyText
      amountCents={signedCents}
      showsPlusSign
      color={signedCents > 0 ? 'success' : 'text'}
    />
  ) : null;
  return (
    <ListRow
      title={title}
      subtitle={
        [date && formatDate(date, 'dayMonthYear'), detail].filter(Boolean).join(' · ') || undefined
      }
      trailing={amount ?? BADGES_BY_ACTION[action]}
    />
  );
}
