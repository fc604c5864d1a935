import type { SecretKey } from '@daykeep/core/keys';
import type { VaultScope } from '@daykeep/core/vault';
import { useRuntime } from '@daykeep/state/app';
import { useVaultKeyId } from '@daykeep/state/vault';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useLock } from '../lock/LockContext';

/** Returns the vault key once `scope` is unlocked. It is kept only while this screen is in view. */
export function useVaultKey(scope: VaultScope): SecretKey | null {
  const { vaultSession } = useRuntime();
  const { isLocked } = useLock();
  const vaultKeyId = useVaultKeyId();
  const vaultKey = useSyncExternalStore(vaultSession.subscribe, () => vaultSession.getKey(scope));

  useFocusEffect(
    useCallback(
      () => (isLocked ? undefined : vaultSession.retainScope(scope)),
      [vaultSession, scope, isLocked],
    ),
  );

  // A reset on another device can replace the key while it is in use here.
  return !isLocked && vaultKey?.id === vaultKeyId ? vaultKey : null;
}
