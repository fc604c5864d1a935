import type { SecretKey } from '@daykeep/core/keys';
import {
  renewBiometricEnrollment,
  unlockWithBiometrics,
  type BiometricFailure,
  type VaultScope,
} from '@daykeep/core/vault';
import { useRuntime } from '@daykeep/state/app';
import { useReplacedKeyRecords, useVaultKeyId } from '@daykeep/state/vault';
import { useState } from 'react';

export interface VaultUnlock {
  /** Why the last biometric attempt released no key. */
  biometricFailure: BiometricFailure | null;
  tryBiometrics(): Promise<void>;
  /** Takes the key that the app password unwrapped. */
  acceptKey(vaultKey: SecretKey): Promise<void>;
}

/** The two ways to unlock `scope`, which the screen must retain through `useVaultKey`. */
export function useVaultUnlock(
  scope: VaultScope,
  onUnlocked?: (vaultKey: SecretKey) => void,
): VaultUnlock {
  const runtime = useRuntime();
  const vaultKeyId = useVaultKeyId();
  const replacedKeyRecords = useReplacedKeyRecords();
  const [biometricFailure, setBiometricFailure] = useState<BiometricFailure | null>(null);

  function unlockScope(vaultKey: SecretKey): boolean {
    const isUnlocked = runtime.vaultSession.unlock(scope, vaultKey);
    if (isUnlocked) onUnlocked?.(vaultKey);
    return isUnlocked;
  }

  async function tryBiometrics(): Promise<void> {
    const promptTitle = scope === 'passwords' ? 'Unlock your passwords' : 'Unlock this document';
    const result = await unlockWithBiometrics(runtime, vaultKeyId, promptTitle);
    if (result.outcome === 'succeeded') unlockScope(result.vaultKey);
    else setBiometricFailure(result.outcome);
  }

  async function acceptKey(vaultKey: SecretKey): Promise<void> {
    if (!unlockScope(vaultKey)) return;
    const keyIdsInUse = replacedKeyRecords.map((record) => record.vaultKeyId);
    // After a failure, the next unlock with the password enrols again.
    await renewBiometricEnrollment(runtime, vaultKey, keyIdsInUse).catch(() => undefined);
  }

  return { biometricFailure, tryBiometrics, acceptKey };
}
