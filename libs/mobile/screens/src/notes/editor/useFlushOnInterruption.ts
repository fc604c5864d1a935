import { usePlatformServices } from '@daykeep/core/platform';
import { useEffect } from 'react';
import { useLock } from '../../lock/LockContext';

/** Calls `flush` when the app leaves the foreground or locks, and when the editor unmounts. */
export function useFlushOnInterruption(flush: () => unknown): void {
  const { appLifecycle } = usePlatformServices();
  const { isLocked } = useLock();

  useEffect(() => {
    const unsubscribe = appLifecycle.subscribe((status) => {
      if (status !== 'active') flush();
    });
    return () => {
      unsubscribe();
      flush();
    };
  }, [appLifecycle, flush]);

  useEffect(() => {
    if (isLocked) flush();
  }, [isLocked, flush]);
}
