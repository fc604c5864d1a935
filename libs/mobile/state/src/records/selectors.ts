import type { RecordOf, RecordType } from '@daykeep/domain/records';
import type { LoadStage, RecordsState } from './recordsSlice';

type State = { records: RecordsState };

export type RecordTable<Type extends RecordType> = Readonly<
  Record<string, readonly RecordOf<Type>[]>
>;

const EMPTY_TABLE = {};
const EMPTY_PARTITION: readonly never[] = [];

/**
 * Caches `compute` for as long as its argument exists. Records, partitions and tables are replaced
 * only when they change, so an aggregate over partitions recomputes just the edited one.
 */
export function memoizeByIdentity<Input extends object, Result>(
  compute: (input: Input) => Result,
): (input: Input) => Result {
  const resultsByInput = new WeakMap<Input, Result>();
  return (input) => {
    const cachedResult = resultsByInput.get(input);
    if (cachedResult !== undefined || resultsByInput.has(input)) return cachedResult as Result;
    const result = compute(input);
    resultsByInput.set(input, result);
    return result;
  };
}

export function selectLoadStage(state: State): LoadStage {
  return state.records.loadStage;
}

export function selectTable<Type extends RecordType>(state: State, type: Type): RecordTable<Type> {
  return (state.records.tables[type] ?? EMPTY_TABLE) as RecordTable<Type>;
}

export function selectPartition<Type extends RecordType>(
  state: State,
  type: Type,
  partition: string,
): readonly RecordOf<Type>[] {
  return selectTable(state, type)[partition] ?? EMPTY_PARTITION;
}

const flattenTable = memoizeByIdentity((table: Record<string, readonly unknown[]>) =>
  Object.values(table).flat(),
);

/** Every live record, unordered. An edit copies the whole list: read large tables by partition. */
export function selectRecords<Type extends RecordType>(
  state: State,
  type: Type,
): readonly RecordOf<Type>[] {
  return flattenTable(selectTable(state, type)) as RecordOf<Type>[];
}

export function selectRecordCount(state: State, type: RecordType): number {
  return Object.values(selectTable(state, type)).reduce((sum, { length }) => sum + length, 0);
}
