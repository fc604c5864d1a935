import { createContext, useContext } from 'react';

export interface LockControls {
  isLocked: boolean;
  lock(): void;
}

export const LockContext = createContext<LockControls | null>(null);

export function useLock(): LockControls {
  const controls = useContext(LockContext);
  if (!controls) throw new Error('useLock requires a LockGate');
  return controls;
}
