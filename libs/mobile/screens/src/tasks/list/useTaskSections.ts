import {
  groupTasksByDoneDate,
  groupTasksByDue,
  type DueGroup,
  type Task,
} from '@daykeep/domain/tasks';
import { useFormatter, useToday } from '@daykeep/state/app';
import type { ListSection } from '@daykeep/ui';
import { useMemo, useState } from 'react';
import { useMoveTasksToToday } from './useMoveTasksToToday';

/** Rows are laid out a page at a time, so that an edit costs the same in a list of any length. */
const PAGE_ROW_COUNT = 200;

const GROUP_TITLES: [DueGroup, string][] = [
  ['overdue', 'Overdue'],
  ['today', 'Today'],
  ['upcoming', 'Upcoming'],
  ['noDate', 'No date'],
];

interface TaskSections {
  sections: ListSection<Task>[];
  loadNextPage: () => void;
}

export function useTaskSections(
  openTasks: readonly Task[],
  doneTasks: readonly Task[],
): TaskSections {
  const today = useToday();
  const { formatRelativeDate } = useFormatter();
  const moveTasksToToday = useMoveTasksToToday();
  const [maxRowCount, setMaxRowCount] = useState(PAGE_ROW_COUNT);

  const sections = useMemo(() => {
    const groups = groupTasksByDue(openTasks, today);
    const pageSections: ListSection<Task>[] = [];
    let remainingRowCount = maxRowCount;
    for (const [group, title] of GROUP_TITLES) {
      const tasks = groups[group];
      const items = tasks.slice(0, remainingRowCount);
      remainingRowCount -= items.length;
      pageSections.push({
        key: group,
        title: `${title} · ${tasks.length}`,
        items,
        ...(group === 'overdue' && {
          tone: 'warning',
          action: { label: 'Move to today', onPress: () => moveTasksToToday(tasks) },
        }),
      });
    }
    for (const [date, items] of groupTasksByDoneDate(doneTasks.slice(0, remainingRowCount))) {
      pageSections.push({ key: date, title: `Done · ${formatRelativeDate(date, today)}`, items });
    }
    return pageSections;
  }, [openTasks, doneTasks, today, maxRowCount, formatRelativeDate, moveTasksToToday]);

  function loadNextPage(): void {
    if (maxRowCount < openTasks.length + doneTasks.length)
      setMaxRowCount(maxRowCount + PAGE_ROW_COUNT);
  }

  return { sections, loadNextPage };
}
