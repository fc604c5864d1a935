import { addLocalMonths } from '@daykeep/domain/dates';
import { useRuntime } from '@daykeep/state/app';
import { prepareMonthOccurrences } from '@daykeep/state/calendar';
import { durationsMs } from '@daykeep/ui';
import { useEffect } from 'react';

/** Expands the months before and after `month` once its slide has ended. */
export function useAdjacentMonthPrefetch(month: string): void {
  const { store } = useRuntime();
  useEffect(() => {
    const timeoutIds = [1, -1].map((monthCount, index) =>
      setTimeout(
        () => prepareMonthOccurrences(store.getState(), addLocalMonths(month, monthCount)),
        durationsMs.leave * (index + 1),
      ),
    );
    return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  }, [store, month]);
}
