import { addLocalDays } from '@daykeep/domain/dates';
import {
  changeDraftDueAt,
  createDueAt,
  getDueDate,
  getDueTime,
  getRepeatStartDate,
  replaceDueDate,
  type Task,
  type TaskDraft,
} from '@daykeep/domain/tasks';
import { useToday } from '@daykeep/state/app';
import { Chip, ChipGroup, Field, RowGroup } from '@daykeep/ui';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { DateTimeRow } from '../../common/DateTimeRow';
import { RepeatRow } from '../../recurrence/RepeatRow';
import { ReminderOffsetsRow } from '../../reminders/ReminderOffsetsRow';

const DATE_SHORTCUTS = [
  { label: 'Today', dayOffset: 0 },
  { label: 'Tomorrow', dayOffset: 1 },
  { label: 'In a week', dayOffset: 7 },
];

/** The due date, and once there is one, the time, repeat and reminders. */
export function ScheduleFields({ loadedTask }: { loadedTask: Task | undefined }): ReactNode {
  const today = useToday();
  const { control, getValues } = useFormContext<TaskDraft>();
  const due = useController({ control, name: 'dueAt' }).field;
  const repeatRule = useController({ control, name: 'repeatRule' }).field;
  const reminders = useController({ control, name: 'reminderOffsetsMin' }).field;
  const dueAt = due.value;
  const dueDate = dueAt && getDueDate(dueAt);

  function setDueAt(nextDueAt: string | null): void {
    const changes = changeDraftDueAt(getValues(), nextDueAt);
    due.onChange(changes.dueAt);
    repeatRule.onChange(changes.repeatRule);
    reminders.onChange(changes.reminderOffsetsMin);
  }

  return (
    <Field label="When">
      <ChipGroup label="Due date shortcuts">
        {DATE_SHORTCUTS.map(({ label, dayOffset }) => {
          const date = addLocalDays(today, dayOffset);
          return (
            <Chip
              key={label}
              label={label}
              isSelected={date === dueDate}
              onPress={() => setDueAt(replaceDueDate(dueAt, date))}
            />
          );
        })}
      </ChipGroup>
      <RowGroup>
        <DateTimeRow
          title="Due date"
          mode="date"
          value={dueDate}
          onChange={(date) => setDueAt(replaceDueDate(dueAt, date))}
          onClear={() => setDueAt(null)}
        />
        {dueAt && (
          <DateTimeRow
            title="Time"
            mode="time"
            value={getDueTime(dueAt)}
            onChange={(time) => setDueAt(createDueAt(getDueDate(dueAt), time))}
            onClear={() => setDueAt(dueDate)}
          />
        )}
        {dueAt && (
          <RepeatRow
            value={repeatRule.value}
            startDate={getRepeatStartDate(loadedTask, dueAt)}
            onChange={repeatRule.onChange}
          />
        )}
        {dueAt && (
          <ReminderOffsetsRow
            value={reminders.value}
            isAllDay={!getDueTime(dueAt)}
            onChange={reminders.onChange}
          />
        )}
      </RowGroup>
    </Field>
  );
}
