import type { SignedInAccount } from '@daykeep/core/database';
import { useRuntime } from '@daykeep/state/app';
import { useStoredValue } from '@daykeep/state/device';

/** Returns null in offline-only mode. */
export function useAccount(): SignedInAccount | null {
  return useStoredValue(useRuntime().database.syncSettings).account;
}
