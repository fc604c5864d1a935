import {
  DUE_SOON_DAY_COUNT,
  getBillOccurrenceKey,
  isDueSoon,
  type Bill,
  type BillOccurrence,
} from '@daykeep/domain/bills';
import { getLocalMonth } from '@daykeep/domain/dates';
import { useRecords, useToday } from '@daykeep/state/app';
import { useMonthBillOccurrences, useOpenBillOccurrences } from '@daykeep/state/bills';
import {
  Button,
  EmptyState,
  ListRow,
  Screen,
  SectionListBody,
  type ListSection,
} from '@daykeep/ui';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt';
import type { ReactNode } from 'react';
import { usePullToRefresh } from '../common/usePullToRefresh';
import { useAppNavigation, useBackAction } from '../navigation/hooks';
import { openRecord } from '../navigation/openRecord';
import { BILL_COLOR, BillAmount, BillIcon } from './BillParts';
import { BillRow } from './BillRow';
import { BillsSummaryCard } from './BillsSummaryCard';

/** A bill that has ended has no occurrence to show. */
type BillItem = BillOccurrence | { bill: Bill; date: null };

function useBillSections(): ListSection<BillItem>[] {
  const today = useToday();
  const bills = useRecords('bill');
  const openOccurrences = useOpenBillOccurrences();
  const monthOccurrences = useMonthBillOccurrences(getLocalMonth(today));
  const activeIds = new Set(openOccurrences.map(({ bill }) => bill.id));
  const sections: ListSection<BillItem>[] = [
    {
      key: 'overdue',
      title: 'Overdue',
      tone: 'warning',
      items: openOccurrences.filter(({ date }) => date < today),
    },
    {
      key: 'dueSoon',
      title: `Next ${DUE_SOON_DAY_COUNT} days`,
      items: openOccurrences.filter(({ date }) => date >= today && isDueSoon(date, today)),
    },
    {
      key: 'later',
      title: 'Later',
      items: openOccurrences.filter(({ date }) => !isDueSoon(date, today)),
    },
    {
      key: 'settled',
      title: 'Done this month',
      items: monthOccurrences.filter(({ status }) => status !== 'open').reverse(),
    },
    {
      key: 'ended',
      title: 'Ended',
      items: bills.filter(({ id }) => !activeIds.has(id)).map((bill) => ({ bill, date: null })),
    },
  ];
  return sections.filter(({ items }) => items.length > 0);
}

export function BillsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const back = useBackAction();
  const refreshProps = usePullToRefresh();
  const sections = useBillSections();

  function renderItem(item: BillItem): ReactNode {
    if (item.date !== null) return <BillRow {...item} />;
    return (
      <ListRow
        title={item.bill.title}
        subtitle="Nothing more is due"
        leading={<BillIcon bill={item.bill} />}
        trailing={<BillAmount bill={item.bill} isMuted />}
        onPress={() => openRecord(navigation, 'bill', item.bill.id)}
      />
    );
  }

  return (
    <Screen
      header={{ title: 'Bills', back }}
      footer={
        <Button label="New bill" icon={Plus} onPress={() => navigation.navigate('BillEditor')} />
      }
    >
      <SectionListBody
        {...refreshProps}
        sections={sections}
        getKey={({ bill, date }) => (date ? getBillOccurrenceKey(bill.id, date) : bill.id)}
        renderItem={renderItem}
        header={sections.length > 0 && <BillsSummaryCard />}
        empty={
          <EmptyState
            icon={Receipt}
            color={BILL_COLOR}
            title="No bills yet"
            message="Add rent, subscriptions or your pay once, then record each one with a tap."
          />
        }
      />
    </Screen>
  );
}
