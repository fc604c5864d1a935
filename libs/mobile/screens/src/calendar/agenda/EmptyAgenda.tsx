import { useAppSelector } from '@daykeep/state/app';
import { selectRecordCount } from '@daykeep/state/records';
import { EmptyRow } from '@daykeep/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { ImportLink } from '../../common/ImportLink';

export function EmptyAgenda(): ReactNode {
  const hasEvents = useAppSelector((state) => selectRecordCount(state, 'event') > 0);
  if (hasEvents) {
    return (
      <EmptyRow
        icon={CalendarDays}
        color="blue"
        title="Nothing planned"
        message="This day is open."
      />
    );
  }
  return (
    <>
      <EmptyRow
        icon={CalendarDays}
        color="blue"
        title="No events yet"
        message="Add one, or bring them in from another calendar."
      />
      <ImportLink kind="calendar" />
    </>
  );
}
