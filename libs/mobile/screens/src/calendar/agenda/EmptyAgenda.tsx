import { useAppSelector } from '@daykeep/state/app';
import { selectRecordCount } from '@daykeep/state/records';
import { Button, EmptyRow } from '@daykeep/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Import from 'lucide-react-native/icons/import';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/hooks';

export function EmptyAgenda(): ReactNode {
  const navigation = useAppNavigation();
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
      <Button
        label="Import a calendar"
        icon={Import}
        variant="text"
        onPress={() => navigation.navigate('Import', { kind: 'calendar' })}
      />
    </>
  );
}
