import { useAppSelector } from '@daykeep/state/app';
import { selectLoadStage } from '@daykeep/state/records';
import { Screen, ScrollBody, SkeletonRows } from '@daykeep/ui';
import type { ReactNode } from 'react';

/** Holds a screen back until every record is loaded, so that it never shows a partial total. */
export function RecordsLoadedGate({ children }: { children: ReactNode }): ReactNode {
  const isLoaded = useAppSelector((state) => selectLoadStage(state) === 'complete');
  if (isLoaded) return children;
  return (
    <Screen>
      <ScrollBody>
        <SkeletonRows />
      </ScrollBody>
    </Screen>
  );
}
