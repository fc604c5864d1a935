import { toLocalDate, toLocalTime } from '@daykeep/domain/dates';
import {
  getSignedAmountCents,
  getTransactionKind,
  TRANSACTION_KIND_LABELS,
} from '@daykeep/domain/finance';
import { formatTags, getNotePreview } from '@daykeep/domain/notes';
import type { RecordOf } from '@daykeep/domain/records';
import { findMatchExcerpt, SEARCHABLE_FIELDS } from '@daykeep/domain/search';
import { formatDueAt } from '@daykeep/domain/tasks';
import type { AppState } from '@daykeep/state/app';
import { selectFormatter, selectToday } from '@daykeep/state/environment';
import { selectCategory } from '@daykeep/state/finance';
import type { SearchResult } from '@daykeep/state/search';

export interface ResultDescription {
  title: string;
  subtitle: string;
  amount?: string;
}

export function describeResult(
  result: SearchResult,
  terms: string[],
  state: AppState,
): ResultDescription {
  if (result.type === 'transaction') return describeTransaction(result.record, state);
  return { title: result.record.title, subtitle: joinDetails(listDetails(result, terms, state)) };
}

type Detail = string | false | null | undefined;

function joinDetails(details: Detail[]): string {
  return details.filter(Boolean).join(' · ');
}

function listDetails(
  { type, record }: Exclude<SearchResult, { type: 'transaction' }>,
  terms: string[],
  state: AppState,
): Detail[] {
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

function describeTransaction(
  transaction: RecordOf<'transaction'>,
  state: AppState,
): ResultDescription {
  const formatter = selectFormatter(state);
  const { note, date, type, amountCents, categoryId } = transaction;
  const categoryName =
    selectCategory(state, categoryId)?.name ??
    TRANSACTION_KIND_LABELS[getTransactionKind(transaction)];
  return {
    title: note || categoryName,
    subtitle: joinDetails([
      formatter.formatRelativeDate(date, selectToday(state)),
      note && categoryName,
    ]),
    amount:
      type === 'transfer'
        ? formatter.formatMoney(amountCents)
        : formatter.formatMoney(getSignedAmountCents(transaction), { showsPlusSign: true }),
  };
}
