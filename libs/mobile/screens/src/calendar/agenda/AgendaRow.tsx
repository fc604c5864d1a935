import { getOccurrenceKey, type EventOccurrence } from '@daykeep/domain/calendar';
import { useRuntime } from '@daykeep/state/app';
import { selectOccurrenceTarget } from '@daykeep/state/calendar';
import { SwipeRow } from '@daykeep/ui';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { BillRow } from '../../bills/BillRow';
import { TaskRow } from '../../tasks/TaskRow';
import { useDeleteEvent } from '../useDeleteEvent';
import { EventRow } from './EventRow';
import type { AgendaItem } from './useMonthAgenda';

export function AgendaRow({ item, date }: { item: AgendaItem; date: string }): ReactNode {
  switch (item.kind) {
    case 'event':
      return <DeletableEventRow occurrence={item.occurrence} date={date} />;
    case 'task':
      return <TaskRow task={item.task} listDate={date} />;
    case 'bill':
      return <BillRow {...item.occurrence} isInAgenda />;
  }
}

const DeletableEventRow = memo(function DeletableEventRow({
  occurrence,
  date,
}: {
  occurrence: EventOccurrence;
  date: string;
}): ReactNode {
  const { store } = useRuntime();
  const deleteEvent = useDeleteEvent();
  const onPress = (): unknown => deleteEvent(selectOccurrenceTarget(store.getState(), occurrence));
  return (
    <SwipeRow
      itemKey={getOccurrenceKey(occurrence)}
      trailingActions={[{ label: 'Delete', icon: Trash, color: 'danger', onPress }]}
    >
      <EventRow occurrence={occurrence} date={date} />
    </SwipeRow>
  );
});
