import { useEffect, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useNow, useRuntime } from '../app';
import { listDeletedItems, type DeletedItem } from './deletedItems';

/** `now` is on the server's clock, like the times of the records. */
export function useDeletedItems(): { items: DeletedItem[]; now: number } {
  const { store, checkpoint } = useRuntime().database;
  const now = useNow() + checkpoint.get().serverOffsetMs;
  const [entries, setEntries] = useState(() => store.listRestorableEntries());
  useEffect(
    () =>
      store.subscribe(() => {
        const latestEntries = store.listRestorableEntries();
        setEntries((previous) =>
          shallowEqual(previous, latestEntries) ? previous : latestEntries,
        );
      }),
    [store],
  );
  return useMemo(() => ({ items: listDeletedItems(entries, now), now }), [entries, now]);
}
