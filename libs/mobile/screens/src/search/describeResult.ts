import { toLocalDate, toLocalTime } from '@daykeep/domain/dates';
import { formatTags, getNotePreview } from '@daykeep/domain/notes';
import { findMatchExcerpt, SEARCHABLE_FIELDS } from '@daykeep/domain/search';
import { formatDueAt } from '@daykeep/domain/tasks';
import type { AppState } from '@daykeep/state/app';
import { selectFormatter, selectToday } from '@daykeep/state/environment';
import type { SearchResult } from '@daykeep/state/search';

/** Transactions are drawn by their own row. */
export type TitledResult = Exclude<SearchResult, { type: 'transaction' }>;

type Detail = string | false | null | undefined;

/** Returns the line below a result's title. */
export function describeResult(result: TitledResult, terms: string[], state: AppState): string {
  return listDetails(result, terms, state).filter(Boolean).join(' · ');
}

function listDetails({ type, record }: TitledResult, terms: string[], state: AppState): Detail[] {
  const formatter = selectFormatter(state);
  const today = selectToday(state);
  switch (type) {
    case 'task':
      return [
        record.status === 'done'
          ? 'Done'
          : record.dueAt && formatDueAt(record.dueAt, today, formatter),
        findMatchExcerpt(SEARCHABLE_FIELDS.task.getBody?.(record) ?? '', terms),
      ];
    case 'event': {
      const { allDay, startAt, repeatRule } = record;
      const date = formatter.formatRelativeDate(allDay ? startAt : toLocalDate(startAt), today);
      return [
        repeatRule ? 'Repeats' : date,
        allDay ? 'All day' : formatter.formatTime(toLocalTime(startAt)),
        findMatchExcerpt(SEARCHABLE_FIELDS.event.getBody?.(record) ?? '', terms),
      ];
    }
    case 'note':
      return [
        record.conflictOfId && 'Conflict copy',
        findMatchExcerpt(formatTags(record.tags), terms),
        getNotePreview(record.body, terms),
      ];
    case 'goal':
      return [`Target ${formatter.formatNumber(record.target)} ${record.unit}`.trim()];
    case 'habit':
      return [record.archived && 'Archived'];
    case 'document':
      return [record.locked && 'Locked'];
  }
}
