import { getRecordDefinition, type AnyRecord, type RecordType } from '@daykeep/domain/records';
import type { RecordEntry } from './recordEntry';

/** Keeps the reading of one page to about a millisecond on a phone's engine. */
export const MAX_PAGE_ENTRY_COUNT = 200;

const ABSENT_INDEX = -1;

type EntryState = Pick<RecordEntry, 'pending' | 'isPurged'>;

/**
 * Entries of one type. Each name and each distinct value is stored once, which takes less than half
 * the space of separate JSON objects, in storage and on the heap.
 */
interface Page {
  type: RecordType;
  fieldNames: string[];
  values: unknown[];
  states: EntryState[];
  /** For each entry: an index into `states`, then an index into `values` for each field name. */
  rows: number[][];
}

export function isPageable({ type, record }: RecordEntry): boolean {
  return !getRecordDefinition(type).isStoredUnpaged?.(record);
}

/** `entries` must have one type and must not be empty. */
export function encodePage(entries: readonly RecordEntry[]): string {
  const fieldNames = listFieldNames(entries);
  const indexesByValue = new Map<unknown, number>();
  const indexesByStateJson = new Map<string, number>();
  const rows = entries.map(({ record, pending, isPurged }) => {
    const row = [internValue(indexesByStateJson, JSON.stringify({ pending, isPurged }))];
    for (const name of fieldNames) {
      const value = record[name];
      row.push(value === undefined ? ABSENT_INDEX : internValue(indexesByValue, value));
    }
    return row;
  });
  return JSON.stringify({
    type: (entries[0] as RecordEntry).type,
    fieldNames,
    values: [...indexesByValue.keys()],
    states: Array.from(indexesByStateJson.keys(), (json) => JSON.parse(json)),
    rows,
  } satisfies Page);
}

export function decodePage(json: string): RecordEntry[] {
  const { type, fieldNames, values, states, rows }: Page = JSON.parse(json);
  return rows.map((row) => {
    const record = {} as AnyRecord;
    for (let fieldIndex = 0; fieldIndex < fieldNames.length; fieldIndex++) {
      const valueIndex = row[fieldIndex + 1] as number;
      if (valueIndex !== ABSENT_INDEX)
        record[fieldNames[fieldIndex] as string] = values[valueIndex];
    }
    const { pending, isPurged } = states[row[0] as number] as EntryState;
    return { type, record, pending, isPurged };
  });
}

function listFieldNames(entries: readonly RecordEntry[]): string[] {
  const template = {};
  for (const { record } of entries) Object.assign(template, record);
  return Object.keys(template);
}

/** Returns the index of `value`, and gives it the next one if it is new. */
function internValue<Value>(indexesByValue: Map<Value, number>, value: Value): number {
  const index = indexesByValue.get(value);
  if (index !== undefined) return index;
  indexesByValue.set(value, indexesByValue.size);
  return indexesByValue.size - 1;
}
