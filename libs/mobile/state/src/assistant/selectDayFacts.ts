import type { DayFacts, TimeSlot } from '@daykeep/domain/assistant';
import type { EventOccurrence } from '@daykeep/domain/calendar';
import { getLocalMonth, toLocalDate, toLocalTime } from '@daykeep/domain/dates';
import type { Task } from '@daykeep/domain/tasks';
import type { AppState } from '../app';
import { selectEventOccurrences } from '../calendar';
import { selectFormatter, selectNow, selectToday } from '../environment';
import { selectMonthSummary } from '../finance';
import { selectHabitsDueOn, selectIsHabitChecked } from '../habits';
import { selectOpenTasks, selectTasksDueByToday } from '../tasks';

function getSlot({ event, startMs, endMs }: EventOccurrence, today: string): TimeSlot | null {
  if (event.allDay) return null;
  return {
    startTime: toLocalDate(startMs) < today ? '00:00' : toLocalTime(startMs),
    endTime: toLocalDate(endMs) > today ? '24:00' : toLocalTime(endMs),
  };
}

/** A renewal task is left out, because its title names a document in the vault. */
function listTaskFacts(tasks: readonly Task[]): DayFacts['dueTasks'] {
  return tasks
    .filter((task) => !task.sourceDocumentId)
    .map(({ title, dueAt }) => ({ title, dueAt }));
}

export function selectDayFacts(state: AppState): DayFacts {
  const today = selectToday(state);
  const dueTasks = selectTasksDueByToday(state);
  const { totalBudget } = selectMonthSummary(state, getLocalMonth(today));
  return {
    date: today,
    time: toLocalTime(selectNow(state)),
    events: selectEventOccurrences(state, today, today).map((occurrence) => ({
      title: occurrence.event.title,
      slot: getSlot(occurrence, today),
    })),
    dueTasks: listTaskFacts(dueTasks),
    otherTasks: listTaskFacts(selectOpenTasks(state).slice(dueTasks.length)),
    openHabitTitles: selectHabitsDueOn(state, today)
      .filter(({ id }) => !selectIsHabitChecked(state, id, today))
      .map(({ title }) => title),
    budgetRemainingText:
      totalBudget && selectFormatter(state).formatMoney(totalBudget.remainingCents),
  };
}
