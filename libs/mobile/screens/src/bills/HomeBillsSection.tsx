import { getBillOccurrenceKey, isDueSoon } from '@daykeep/domain/bills';
import { useToday } from '@daykeep/state/app';
import { useOpenBillOccurrences } from '@daykeep/state/bills';
import { RowGroup, Section } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { MoreItemsRow } from '../common/MoreItemsRow';
import { useAppNavigation } from '../navigation/hooks';
import { BillRow } from './BillRow';

const MAX_ROW_COUNT = 4;

export function HomeBillsSection(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const occurrences = useOpenBillOccurrences().filter(({ date }) => isDueSoon(date, today));
  if (occurrences.length === 0) return null;

  const hiddenCount = occurrences.length - MAX_ROW_COUNT;
  const openBills = (): void => navigation.navigate('Bills');
  return (
    <Section
      title={`Bills due · ${occurrences.length}`}
      action={{ label: 'All bills', onPress: openBills }}
    >
      <RowGroup>
        {occurrences.slice(0, MAX_ROW_COUNT).map((occurrence) => (
          <BillRow
            key={getBillOccurrenceKey(occurrence.bill.id, occurrence.date)}
            {...occurrence}
          />
        ))}
        {hiddenCount > 0 && <MoreItemsRow count={hiddenCount} noun="bill" onPress={openBills} />}
      </RowGroup>
    </Section>
  );
}
