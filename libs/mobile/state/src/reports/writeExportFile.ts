import { forEachInSlices } from '@daykeep/core/scheduling';
import {
  createFinanceRows,
  createNoteRow,
  createTaskRow,
  EXPORT_ENCODERS,
  isInRange,
  isNoteInRange,
  isTaskInRange,
  type ExportFormat,
  type ExportRange,
  type ExportScope,
  type FinanceNames,
} from '@daykeep/domain/exports';
import { getLocalMonth } from '@daykeep/domain/dates';
import type { Runtime } from '../app';
import { selectCurrencyCode, selectToday } from '../environment';
import { selectCategory, selectMonthTransactions } from '../finance';
import { selectRecords, selectTable } from '../records';
import { selectAllOpenTasks, selectDoneTasks } from '../tasks';

const ROWS_PER_WRITE = 250;

export interface ExportRequest {
  scope: ExportScope;
  range: ExportRange;
  format: ExportFormat;
}

export interface ExportFile {
  path: string;
  mimeType: string;
  rowCount: number;
}

/** Builds a few rows when called, so that the work can be done in slices. */
type RowFactory = () => Record<string, string>[];

const ROW_SOURCES: Record<ExportScope, (runtime: Runtime, range: ExportRange) => RowFactory[]> = {
  finance({ store, database }, range) {
    const state = store.getState();
    const names: FinanceNames = {
      currencyCode: selectCurrencyCode(state),
      getAccountName: (id) => id && database.records.get('account', id)?.name,
      getCategoryName: (id) => selectCategory(state, id)?.name,
    };
    return Object.keys(selectTable(state, 'transaction'))
      .filter((month) => month >= getLocalMonth(range.startDate) && month <= range.endDate)
      .sort()
      .map(
        (month) => () =>
          selectMonthTransactions(state, month)
            .filter(({ date }) => isInRange(date, range))
            .reverse()
            .flatMap((transaction) => createFinanceRows(transaction, names)),
      );
  },
  tasks({ store, database }, range) {
    const state = store.getState();
    return [...selectAllOpenTasks(state), ...selectDoneTasks(state)].map((task) => () => {
      const project = task.projectId ? database.records.get('project', task.projectId) : undefined;
      return isTaskInRange(task, range) ? [createTaskRow(task, project?.name)] : [];
    });
  },
  notes: ({ store }, range) =>
    selectRecords(store.getState(), 'note').map(
      (note) => () => (isNoteInRange(note, range) ? [createNoteRow(note)] : []),
    ),
};

/**
 * Writes the file to the temporary directory. It stays until the next export or start, because the
 * app that receives it may read it after the share sheet has closed.
 */
export async function writeExportFile(
  runtime: Runtime,
  { scope, range, format }: ExportRequest,
): Promise<ExportFile> {
  const { fileSystem, crypto } = runtime.services;
  const { mimeType, encodeStart, encodeRow, end } = EXPORT_ENCODERS[format];
  const directory = `${fileSystem.temporaryDirectory}/export`;
  const path = `${directory}/daykeep-${scope}-${selectToday(runtime.store.getState())}.${format}`;
  const appendText = (text: string): Promise<void> =>
    fileSystem.append(path, crypto.toBytes(text, 'utf8'));

  const rows: Record<string, string>[] = [];
  await forEachInSlices(ROW_SOURCES[scope](runtime, range), (createRows) =>
    rows.push(...createRows()),
  );
  await fileSystem.remove(directory);
  await fileSystem.createDirectory(directory);
  await appendText(encodeStart(scope));
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_WRITE) {
    const lines = rows
      .slice(offset, offset + ROWS_PER_WRITE)
      .map((row, index) => encodeRow(row, offset + index));
    await appendText(lines.join(''));
  }
  await appendText(end);
  return { path, mimeType, rowCount: rows.length };
}
