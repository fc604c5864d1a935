import { getBillOccurrenceKey, type BillOccurrence } from '@daykeep/domain/bills';
import {
  compareOccurrences,
  getOccurrenceKey,
  type EventOccurrence,
} from '@daykeep/domain/calendar';
import { countDaysInMonth } from '@daykeep/domain/dates';
import type { Task } from '@daykeep/domain/tasks';
import { formatCount } from '@daykeep/domain/text';
import { useAppSelector, useRecords } from '@daykeep/state/app';
import { useMonthBillOccurrences } from '@daykeep/state/bills';
import { selectMonthOccurrences } from '@daykeep/state/calendar';
import { selectOpenTasksByDueDate } from '@daykeep/state/tasks';
import { paletteColors, type PaletteColor } from '@daykeep/ui';
import { useMemo } from 'react';
import { BILL_COLOR } from '../../bills/BillParts';

const MAX_DOT_COUNT = 4;

/** A row of the day list. A new kind needs a source in `useMonthAgenda` and a case in `AgendaRow`. */
export type AgendaItem =
  | { kind: 'event'; occurrence: EventOccurrence }
  | { kind: 'task'; task: Task }
  | { kind: 'bill'; occurrence: BillOccurrence };

/** What the month grid shows for a day that has items. */
export interface DayMarks {
  colors: PaletteColor[];
  /** For screen readers, such as "2 events, 1 task". */
  summary: string;
}

interface MonthAgenda {
  marksByDate: ReadonlyMap<string, DayMarks>;
  listItems: (date: string) => AgendaItem[];
}

interface AgendaSource {
  /** The singular, for `DayMarks.summary`. */
  noun: string;
  /** Returns one colour for each item on `date`. */
  listColors: (date: string) => PaletteColor[];
  listItems: (date: string) => AgendaItem[];
}

function useEventSource(month: string): AgendaSource {
  const occurrencesByDate = useAppSelector((state) => selectMonthOccurrences(state, month));
  return useMemo(
    () => ({
      noun: 'event',
      listColors: (date) => (occurrencesByDate.get(date) ?? []).map(({ event }) => event.color),
      listItems: (date) =>
        [...(occurrencesByDate.get(date) ?? [])]
          .sort(compareOccurrences)
          .map((occurrence) => ({ kind: 'event', occurrence })),
    }),
    [occurrencesByDate],
  );
}

function useTaskSource(): AgendaSource {
  const tasksByDate = useAppSelector(selectOpenTasksByDueDate);
  const projects = useRecords('project');
  return useMemo(() => {
    const colorsByProjectId = new Map<string | null, PaletteColor>(
      projects.map(({ id, color }) => [id, color]),
    );
    return {
      noun: 'task',
      listColors: (date) =>
        (tasksByDate.get(date) ?? []).map(
          ({ projectId }) => colorsByProjectId.get(projectId) ?? 'slate',
        ),
      listItems: (date) => (tasksByDate.get(date) ?? []).map((task) => ({ kind: 'task', task })),
    };
  }, [tasksByDate, projects]);
}

function useBillSource(month: string): AgendaSource {
  const occurrences = useMonthBillOccurrences(month);
  return useMemo(() => {
    const listOccurrences = (date: string): BillOccurrence[] =>
      occurrences.filter((occurrence) => occurrence.date === date);
    return {
      noun: 'bill',
      listColors: (date) => listOccurrences(date).map(() => BILL_COLOR),
      listItems: (date) =>
        listOccurrences(date).map((occurrence) => ({ kind: 'bill', occurrence })),
    };
  }, [occurrences]);
}

function createMarksByDate(month: string, sources: AgendaSource[]): Map<string, DayMarks> {
  const marksByDate = new Map<string, DayMarks>();
  for (let day = countDaysInMonth(month); day > 0; day--) {
    const date = `${month}-${String(day).padStart(2, '0')}`;
    const groups = sources
      .map(({ noun, listColors }) => ({ noun, colors: listColors(date) }))
      .filter(({ colors }) => colors.length > 0);
    if (groups.length === 0) continue;
    marksByDate.set(date, {
      colors: paletteColors
        .filter((color) => groups.some(({ colors }) => colors.includes(color)))
        .slice(0, MAX_DOT_COUNT),
      summary: groups.map(({ noun, colors }) => formatCount(colors.length, noun)).join(', '),
    });
  }
  return marksByDate;
}

/** Everything that the calendar shows for the days of a local month. */
export function useMonthAgenda(month: string): MonthAgenda {
  const eventSource = useEventSource(month);
  const taskSource = useTaskSource();
  const billSource = useBillSource(month);
  return useMemo(() => {
    const sources = [eventSource, taskSource, billSource];
    return {
      marksByDate: createMarksByDate(month, sources),
      listItems: (date) => sources.flatMap((source) => source.listItems(date)),
    };
  }, [month, eventSource, taskSource, billSource]);
}

export function getAgendaItemKey(item: AgendaItem): string {
  if (item.kind === 'bill')
    return getBillOccurrenceKey(item.occurrence.bill.id, item.occurrence.date);
  return item.kind === 'event' ? getOccurrenceKey(item.occurrence) : item.task.id;
}
