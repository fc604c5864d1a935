import type { RecordChange } from '@daykeep/core/records';
import { getRecordPartition, type AnyRecord, type RecordType } from '@daykeep/domain/records';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';

/** `initial` holds what Home needs. Totals over other partitions must wait for `complete`. */
export type LoadStage = 'empty' | 'initial' | 'complete' | 'failed';

type Table = Readonly<Record<string, readonly AnyRecord[]>>;

export interface RecordsState {
  loadStage: LoadStage;
  /** Live records by type and partition, in no particular order. */
  tables: Partial<Record<RecordType, Table>>;
}

export const recordsChanged = createAction<RecordChange[]>('records/changed');
export const loadStageReached = createAction<LoadStage>('records/loadStageReached');

const initialState: RecordsState = { loadStage: 'empty', tables: {} };

// Written without Immer, whose drafts and freezing cost time in proportion to the table.
export function recordsReducer(state = initialState, action: UnknownAction): RecordsState {
  if (loadStageReached.match(action)) return { ...state, loadStage: action.payload };
  if (!recordsChanged.match(action)) return state;

  const tables = { ...state.tables };
  for (const [type, editsByPartition] of groupEdits(action.payload)) {
    const table = { ...tables[type] };
    for (const [partition, edits] of editsByPartition) {
      table[partition] = applyEdits(table[partition] ?? [], edits);
    }
    tables[type] = table;
  }
  return { ...state, tables };
}

interface PartitionEdits {
  removed: Set<AnyRecord>;
  added: AnyRecord[];
}

function applyEdits(
  records: readonly AnyRecord[],
  { removed, added }: PartitionEdits,
): AnyRecord[] {
  if (removed.size > 1) return records.filter((record) => !removed.has(record)).concat(added);
  // For one edit among 5,000 notes, this is six times faster on Hermes than a filter.
  const editedRecords = records.concat(added);
  for (const record of removed) {
    const index = records.indexOf(record);
    if (index >= 0) editedRecords.splice(index, 1);
  }
  return editedRecords;
}

function groupEdits(changes: RecordChange[]): Map<RecordType, Map<string, PartitionEdits>> {
  const editsByType = new Map<RecordType, Map<string, PartitionEdits>>();

  // Loading reports long runs of records of one partition.
  let latest: { type: RecordType; partition: string; edits: PartitionEdits } | undefined;

  function getEdits(type: RecordType, record: AnyRecord): PartitionEdits {
    const partition = getRecordPartition(type, record);
    if (latest?.type === type && latest.partition === partition) return latest.edits;
    const editsByPartition = editsByType.get(type) ?? new Map<string, PartitionEdits>();
    const edits = editsByPartition.get(partition) ?? { removed: new Set(), added: [] };
    editsByType.set(type, editsByPartition.set(partition, edits));
    latest = { type, partition, edits };
    return edits;
  }

  for (const { type, previous, next } of changes) {
    if (previous) getEdits(type, previous).removed.add(previous);
    if (next) getEdits(type, next).added.push(next);
  }
  return editsByType;
}
