import type { ImportSource } from '@daykeep/domain/import';
import { useFormatter } from '@daykeep/state/app';
import type { ImportPlan } from '@daykeep/state/import';
import { memoizeByIdentity } from '@daykeep/state/records';
import { IconTile, Inline, Stack, Text } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { getKindStyle } from '../importKinds';

const getDateRange = memoizeByIdentity(({ writes }: ImportPlan): string[] => {
  let firstDate: string | undefined;
  let lastDate = '';
  for (const { date } of writes) {
    if (date && (!firstDate || date < firstDate)) firstDate = date;
    if (date && date > lastDate) lastDate = date;
  }
  return firstDate ? [...new Set([firstDate, lastDate])] : [];
});

interface SourceSummaryProps {
  kind: ImportSource['kind'];
  sourceName: string;
  plan: ImportPlan | undefined;
}

export function SourceSummary({ kind, sourceName, plan }: SourceSummaryProps): ReactNode {
  const { formatDate } = useFormatter();
  const { icon, color, title } = getKindStyle(kind);
  const dates = plan ? getDateRange(plan) : [];
  return (
    <Inline gap="md" align="center">
      <IconTile icon={icon} color={color} size={48} />
      <Stack flex={1} gap="none">
        <Text variant="title" numberOfLines={2}>
          {sourceName}
        </Text>
        <Text variant="small" color="textMuted">
          {dates.map((date) => formatDate(date, 'dayMonthYear')).join(' – ') || title}
        </Text>
      </Stack>
    </Inline>
  );
}
