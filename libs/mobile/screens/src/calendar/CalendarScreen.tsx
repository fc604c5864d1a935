import { addLocalMonths, getLocalMonth } from '@daykeep/domain/dates';
import { useFormatter, useToday } from '@daykeep/state/app';
import { Button, IconButton, Inline, Screen, SectionHeader, SectionListBody } from '@daykeep/ui';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DateTimePrompt } from '../common/DateTimePrompt';
import { usePullToRefresh } from '../common/usePullToRefresh';
import { useAppNavigation } from '../navigation/hooks';
import { AgendaRow } from './agenda/AgendaRow';
import { EmptyAgenda } from './agenda/EmptyAgenda';
import { getAgendaItemKey, useMonthAgenda, type AgendaItem } from './agenda/useMonthAgenda';
import { MonthGrid } from './month/MonthGrid';
import { useAdjacentMonthPrefetch } from './month/useAdjacentMonthPrefetch';
import { useMonthTitle } from './month/useMonthTitle';

export function CalendarScreen(): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const { formatDate } = useFormatter();
  const refreshProps = usePullToRefresh();
  // Null follows the current day, so the selection rolls over at midnight.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [isDatePromptVisible, setDatePromptVisible] = useState(false);
  const date = chosenDate ?? today;
  const month = getLocalMonth(date);
  const title = useMonthTitle(month);
  const agenda = useMonthAgenda(month);
  const sections = useMemo(() => [{ key: 'day', items: agenda.listItems(date) }], [agenda, date]);
  const renderItem = useCallback(
    (item: AgendaItem) => <AgendaRow item={item} date={date} />,
    [date],
  );
  useAdjacentMonthPrefetch(month);

  function moveMonth(monthCount: number): void {
    setChosenDate((previousDate) => {
      const nextMonth = addLocalMonths(getLocalMonth(previousDate ?? today), monthCount);
      return nextMonth === getLocalMonth(today) ? null : `${nextMonth}-01`;
    });
  }

  const actions = (
    <>
      <IconButton icon={ChevronLeft} label="Previous month" onPress={() => moveMonth(-1)} />
      <IconButton icon={ChevronRight} label="Next month" onPress={() => moveMonth(1)} />
      <IconButton
        icon={AlarmClock}
        label="Reminders"
        onPress={() => navigation.navigate('Reminders')}
      />
    </>
  );
  const footer = (
    <Inline align="stretch">
      {date !== today && (
        <Button label="Today" variant="secondary" onPress={() => setChosenDate(null)} />
      )}
      <Button
        label="New event"
        icon={Plus}
        onPress={() => navigation.navigate('EventEditor', { date })}
        style={styles.mainAction}
      />
    </Inline>
  );
  const listHeader = (
    <>
      <MonthGrid
        month={month}
        selectedDate={date}
        marksByDate={agenda.marksByDate}
        onSelectDate={setChosenDate}
        onSwipe={moveMonth}
      />
      <SectionHeader
        title={`${date === today ? 'Today · ' : ''}${formatDate(date, 'full')}`}
        action={{ label: 'Go to date', onPress: () => setDatePromptVisible(true) }}
      />
    </>
  );

  return (
    <Screen header={{ title, eyebrow: month.slice(0, 4), actions }} footer={footer}>
      <SectionListBody
        {...refreshProps}
        header={listHeader}
        sections={sections}
        getKey={getAgendaItemKey}
        renderItem={renderItem}
        empty={<EmptyAgenda />}
      />
      <DateTimePrompt
        title="Go to date"
        mode="date"
        value={date}
        isVisible={isDatePromptVisible}
        onSelect={setChosenDate}
        onClose={() => setDatePromptVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ mainAction: { flex: 1 } });
