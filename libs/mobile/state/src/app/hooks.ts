import { getLiveRecord, type RecordRepository } from '@daykeep/core/records';
import type { RecordOf, RecordType } from '@daykeep/domain/records';
import { createContext, useContext, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { selectFormatter, selectNow, selectToday, type Formatter } from '../environment';
import { selectRecords } from '../records';
import type { AppState } from './createAppStore';
import type { Runtime } from './Runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export const useAppSelector = useSelector.withTypes<AppState>();

export function useRecordRepository(): RecordRepository {
  return useRuntime().database.records;
}

/** Returns undefined for a record that is deleted, absent or not loaded yet. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string | null | undefined,
): RecordOf<Type> | undefined {
  const { store } = useRuntime().database;
  return useSyncExternalStore(store.subscribe, () => {
    const entry = id ? store.getLoadedEntry(id) : undefined;
    return entry?.type === type ? (getLiveRecord(entry) as RecordOf<Type>) : undefined;
  });
}

/** For small tables: see `selectRecords`. */
export function useRecords<Type extends RecordType>(type: Type): readonly RecordOf<Type>[] {
  return useAppSelector((state) => selectRecords(state, type));
}

export const useToday = (): string => useAppSelector(selectToday);
/** Changes once a minute. */
export const useNow = (): number => useAppSelector(selectNow);
export const useFormatter = (): Formatter => useAppSelector(selectFormatter);
