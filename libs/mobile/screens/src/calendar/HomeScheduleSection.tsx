import { getOccurrenceKey } from '@daykeep/domain/calendar';
import { useAppSelector, useNow, useToday } from '@daykeep/state/app';
import { selectEventOccurrences } from '@daykeep/state/calendar';
import { EmptyRow, RowGroup, Section } from '@daykeep/ui';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { MoreItemsRow } from '../common/MoreItemsRow';
import { openTab, useAppNavigation } from '../navigation/hooks';
import { EventRow } from './agenda/EventRow';

const MAX_ROW_COUNT = 6;

export function HomeScheduleSection(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const now = useNow();
  const occurrences = useAppSelector((state) => selectEventOccurrences(state, today, today));
  const openCalendar = (): void => openTab(navigation, 'CalendarTab');

  if (occurrences.length === 0) {
    return (
      <Section title="Schedule">
        <EmptyRow
          icon={CalendarDays}
          color="blue"
          title="No events today"
          message="Your day is open."
          action={{ label: 'Add event', onPress: () => navigation.navigate('EventEditor') }}
        />
      </Section>
    );
  }

  // On a full day, the events that have ended are the first to be left out.
  const hiddenCount = Math.max(0, occurrences.length - MAX_ROW_COUNT);
  const hiddenEnded = new Set(occurrences.filter(({ endMs }) => endMs < now).slice(0, hiddenCount));
  const visibleOccurrences = occurrences
    .filter((occurrence) => !hiddenEnded.has(occurrence))
    .slice(0, MAX_ROW_COUNT);
  return (
    <Section title="Schedule" action={{ label: 'Calendar', onPress: openCalendar }}>
      <RowGroup>
        {visibleOccurrences.map((occurrence) => (
          <EventRow key={getOccurrenceKey(occurrence)} occurrence={occurrence} date={today} />
        ))}
        {hiddenCount > 0 && (
          <MoreItemsRow count={hiddenCount} noun="event" onPress={openCalendar} />
        )}
      </RowGroup>
    </Section>
  );
}
