import type { OwnerKeys } from '@daykeep/core/keys';
import { useState } from 'react';
import { useLock } from '../lock/LockContext';

/** Holds the keys that an app password opened, until the app locks. */
export function useVerifiedKeys(): [OwnerKeys | null, (keys: OwnerKeys | null) => void] {
  const [keys, setKeys] = useState<OwnerKeys | null>(null);
  if (useLock().isLocked && keys) setKeys(null);
  return [keys, setKeys];
}
