import { useMemo, useState, type ReactNode } from 'react';
import { LockContext } from './LockContext';

export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const [isLocked, setLocked] = useState(false);
  const controls = useMemo(() => ({ isLocked, lock: () => setLocked(true) }), [isLocked]);
  return <LockContext value={controls}>{children}</LockContext>;
}
