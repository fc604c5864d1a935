import { useRuntime } from '@daykeep/state/app';
import { useState } from 'react';

/** Props for a scrolling body that syncs when it is pulled down. */
export function usePullToRefresh(): { isRefreshing: boolean; onRefresh: () => void } {
  const { synchronize } = useRuntime();
  const [isRefreshing, setRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    await synchronize();
    setRefreshing(false);
  }

  return { isRefreshing, onRefresh };
}
