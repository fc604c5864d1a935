import type { RecordRepository } from '@daykeep/core/records';
import type { AssistantMessage, TaskSuggestion } from '@daykeep/domain/assistant';
import { getDueTime } from '@daykeep/domain/tasks';
import { compareText } from '@daykeep/domain/text';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecords, type RecordsState } from '../records';

/** Newest first. A reply stamped in the same millisecond as its question comes after it. */
export const selectChatMessages = createSelector(
  [(state: { records: RecordsState }) => selectRecords(state, 'assistantMessage')],
  (messages): readonly AssistantMessage[] =>
    [...messages].sort(
      (left, right) =>
        compareText(right.createdAt, left.createdAt) || compareText(left.role, right.role),
    ),
);

export function addSuggestedTask(
  records: RecordRepository,
  { taskId, title, dueAt }: TaskSuggestion,
): void {
  if (records.get('task', taskId)) return;
  const reminderOffsetsMin = dueAt && getDueTime(dueAt) ? [0] : undefined;
  records.put('task', taskId, { title, dueAt, reminderOffsetsMin });
}

export function clearChatHistory(
  records: RecordRepository,
  messages: readonly AssistantMessage[],
): Promise<void> {
  return records.store.forEachInBatches(messages, ({ id }) =>
    records.remove('assistantMessage', id),
  );
}
