import type { RecordType } from '@daykeep/domain/records';
import type { SearchableType } from '@daykeep/domain/search';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useRuntime } from '../app/hooks';
import type { IndexSnapshot, LiveIndex, RecordIndex } from './LiveIndex';
import { getRecordSearch, type SearchGroup } from './RecordSearch';

/** Starts the build once `isEnabled`, and returns null until it has finished. */
export function useLiveIndex<Type extends RecordType, Index extends RecordIndex<Type>>(
  liveIndex: LiveIndex<Type, Index>,
  isEnabled = true,
): IndexSnapshot<Index> | null {
  useEffect(() => {
    if (isEnabled) void liveIndex.build();
  }, [liveIndex, isEnabled]);
  return useSyncExternalStore(liveIndex.snapshot.subscribe, liveIndex.snapshot.get);
}

/** Searches every type, or lists all the matches of `type`. Groups appear as they are indexed. */
export function useSearchResults(
  query: string,
  type: SearchableType | null,
): { groups: SearchGroup[]; isComplete: boolean } {
  const recordSearch = getRecordSearch(useRuntime());
  const status = useSyncExternalStore(recordSearch.status.subscribe, recordSearch.status.get);
  useEffect(() => void recordSearch.build(), [recordSearch]);
  return useMemo(
    () => ({
      groups: recordSearch.search(query, type ? { types: [type], limit: Infinity } : {}),
      isComplete: status.isComplete,
    }),
    [recordSearch, query, type, status],
  );
}
